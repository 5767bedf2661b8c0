import { SIGNATURE_MODEL_ID } from '@/recognition/face/signature';
import { createDevice, launchStore } from '@/test/device';

import { selectStreak } from '../photos/selectors';
// Users' phones hold this format. When a test here fails, add a migration and leave the fixture as it is.
import { photoFiles, values } from './fixtures/storageVersion1.json';

async function openFixture() {
  const device = createDevice('2027-01-01T12:00');
  Object.entries(values).forEach(([key, value]) => device.storage.values.set(key, JSON.stringify(value)));
  photoFiles.forEach((path) => device.photoFiles.files.set(path, `file:///${path}`));
  Object.assign(device.recognizer, { modelId: SIGNATURE_MODEL_ID });
  device.billing.outcome = 'unreachable';

  const { getState } = await launchStore(device);
  await getState().loadPhotoMonths(['2026-12', '2027-01']);
  return getState();
}

test('reports no unreadable data', async () => {
  expect((await openFixture()).unreadableCollections).toEqual([]);
});

test('opens the alarms', async () => {
  // Trigger ids depend on the planner, not on the storage format.
  const expectedAlarms = values.alarms.records.map((alarm) => ({
    ...alarm,
    systemAlarmIds: expect.any(Array),
  }));

  expect((await openFixture()).alarms).toEqual(expectedAlarms);
});

test.each(['entitlement', 'faceProfile', 'settings'] as const)('opens the %s record', async (key) => {
  expect((await openFixture())[key]).toEqual(values[key].records[0]);
});

test('opens the photo records', async () => {
  expect((await openFixture()).photosByMonth).toEqual({
    '2026-12': values['photos/2026-12'].records,
    '2027-01': values['photos/2027-01'].records,
  });
});

test('keeps the streak', async () => {
  expect(selectStreak(await openFixture())).toBe(3);
});

test('opens the recent sessions', async () => {
  expect((await openFixture()).recentSessions).toEqual(values.recentSessions.records);
});

test('opens the archived sessions', async () => {
  const { readMissedDates } = await openFixture();

  expect(await readMissedDates('2026-12')).toEqual(['2026-12-30']);
});
