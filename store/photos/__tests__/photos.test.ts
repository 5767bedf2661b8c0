import { buildDailyPhotos } from '@/dev/drawnPhotos';
import { listFilePaths } from '@/domain/photos/wakePhoto';
import { launchAlarmApp } from '@/test/AlarmApp';
import { buildAlarm } from '@/test/alarms';
import { createDevice, launchStore } from '@/test/device';
import { buildNewPhoto, listStoredFilePaths, listStoredPhotos, seedPhotos } from '@/test/photos';

import { selectBestStreak, selectStreak } from '../selectors';

describe('addPhoto', () => {
  it('stores a record with the local date and relative paths', async () => {
    const device = createDevice('2027-02-01T00:30');
    const { getState } = await launchStore(device);

    await getState().addPhoto(buildNewPhoto('session-1'));

    expect(listStoredPhotos(device)).toEqual([
      {
        id: '2027-02-01T00.30.00p01.00_session-1',
        sessionId: 'session-1',
        date: '2027-02-01',
        filePath: '2027-02/2027-02-01T00.30.00p01.00_session-1.jpg',
        thumbnailPath: '2027-02/2027-02-01T00.30.00p01.00_session-1.thumbnail.jpg',
        frameId: null,
        takenAt: '2027-02-01T00:30:00+01:00',
        label: 'Gym',
      },
    ]);
  });

  it('writes the original and a small thumbnail', async () => {
    const device = createDevice();
    const { getState } = await launchStore(device);

    await getState().addPhoto(buildNewPhoto('session-1'));

    expect(Object.fromEntries(device.photoFiles.files)).toEqual({
      '2027-01/2027-01-11T06.00.00p01.00_session-1.jpg': 'file:///cache/capture-1440.jpg',
      '2027-01/2027-01-11T06.00.00p01.00_session-1.thumbnail.jpg': 'file:///cache/capture-240.jpg',
    });
  });

  it.each([
    ['on the same day', '2027-01-31T23:59'],
    ['in the next month', '2027-02-01T00:01'],
  ])('keeps only the first photo of a session that is repeated %s', async (_title, repeatTime) => {
    const device = createDevice('2027-01-31T23:58');
    const { getState } = await launchStore(device);
    const firstPhoto = await getState().addPhoto(buildNewPhoto());
    device.clock.setTime(new Date(repeatTime));

    await getState().addPhoto(buildNewPhoto());

    expect(listStoredPhotos(device)).toEqual([firstPhoto]);
  });

  it("keeps a day's first photo first", async () => {
    const { getState } = await launchStore(createDevice());
    const firstPhoto = await getState().addPhoto(buildNewPhoto('first'));

    const secondPhoto = await getState().addPhoto(buildNewPhoto('second'));

    expect(getState().photosByMonth['2027-01']).toEqual([firstPhoto, secondPhoto]);
  });

  it('keeps both photos of overlapping calls', async () => {
    const device = createDevice();
    const { getState } = await launchStore(device);

    await Promise.all([getState().addPhoto(buildNewPhoto('a')), getState().addPhoto(buildNewPhoto('b'))]);

    expect(listStoredFilePaths(device)).toHaveLength(4);
  });

  it('removes the files at once if there is no space for the record', async () => {
    const device = createDevice();
    const { getState } = await launchStore(device);
    device.storage.isFull = true;

    await getState().addPhoto(buildNewPhoto());

    expect(listStoredFilePaths(device)).toEqual([]);
  });
});

describe('deletePhoto', () => {
  const [keptPhoto, deletedPhoto] = buildDailyPhotos('2027-01-10', 2);

  it('removes only the files of that photo', async () => {
    const device = createDevice();
    seedPhotos(device, [keptPhoto, deletedPhoto]);
    const { getState } = await launchStore(device);

    await getState().deletePhoto(deletedPhoto);

    expect(listStoredFilePaths(device)).toEqual(listFilePaths(keptPhoto));
  });

  it('succeeds if the files are missing already', async () => {
    const device = createDevice();
    seedPhotos(device, [deletedPhoto]);
    device.photoFiles.files.clear();
    const { getState } = await launchStore(device);

    expect(await getState().deletePhoto(deletedPhoto)).toBe(true);
  });
});

describe('eraseAllPhotos', () => {
  it('removes every record and file, even with full storage', async () => {
    const device = createDevice();
    seedPhotos(device, buildDailyPhotos('2027-01-10', 70));
    const { getState } = await launchStore(device);
    device.storage.isFull = true;

    await getState().eraseAllPhotos();

    expect([...listStoredPhotos(device), ...listStoredFilePaths(device)]).toEqual([]);
  });

  it('resets the best streak', async () => {
    const device = createDevice();
    seedPhotos(device, buildDailyPhotos('2026-10-10', 70));
    const { getState } = await launchStore(device);

    await getState().eraseAllPhotos();

    expect(selectBestStreak(getState())).toBe(0);
  });
});

describe('a weekdays alarm with no photo on the days off', () => {
  async function completeWorkWeek() {
    const app = await launchAlarmApp({ alarms: [buildAlarm({ repeat: 'weekdays' })] });
    for (const day of [11, 12, 13, 14, 15]) {
      await app.setClock(`2027-01-${day}T07:00`);
      await app.completeHold();
    }
    return app;
  }

  it.each([
    ['Saturday', 5, '2027-01-16T12:00'],
    ['Sunday', 0, '2027-01-17T12:00'],
  ])('has on %s a streak of %i', async (_weekday, expectedStreak, time) => {
    const app = await completeWorkWeek();

    await app.setClock(time);

    expect(selectStreak(app.state)).toBe(expectedStreak);
  });

  it('starts a new streak on Monday', async () => {
    const app = await completeWorkWeek();

    await app.setClock('2027-01-18T07:00');
    await app.completeHold();

    expect(selectStreak(app.state)).toBe(1);
  });

  it('marks no day as missed', async () => {
    const app = await completeWorkWeek();

    await app.setClock('2027-01-18T06:00');

    expect(await app.state.readMissedDates('2027-01')).toEqual([]);
  });
});
