import type { FakeServices } from '@/dev/FakeServices';
import { createDevice, launchStore } from '@/test/device';

async function returnToForeground(device: FakeServices) {
  device.lifecycle.enterBackground();
  device.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
}

test('now advances at the start of each minute', async () => {
  const { getState } = await launchStore(createDevice('2027-01-11T23:59:40'));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(getState().now).toEqual(new Date('2027-01-12T00:00:00'));
});

test('returning to the foreground reads the permissions again', async () => {
  const device = createDevice();
  const { getState } = await launchStore(device);
  device.permissions.statuses.camera = 'blocked';

  await returnToForeground(device);

  expect(getState().permissions.camera).toBe('blocked');
});

test('returning to the foreground reads the device formats again', async () => {
  const device = createDevice();
  const { getState } = await launchStore(device);
  device.localization.formats = { uses24HourClock: false, firstWeekday: 7 };

  await returnToForeground(device);

  expect(getState().formats).toEqual({ uses24HourClock: false, firstWeekday: 7 });
});

test('returning to the foreground retries reads that failed', async () => {
  const device = createDevice();
  const getItem = jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  const { getState } = await launchStore(device);
  getItem.mockRestore();

  await returnToForeground(device);

  expect(getState().unreadableCollections).toEqual([]);
});
