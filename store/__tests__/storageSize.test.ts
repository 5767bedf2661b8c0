import { createDevice, launchStore } from '@/test/device';
import { seedHistory, TENFOLD_SIZE, USUAL_SIZE } from '@/test/history';

// AsyncStorage's limits on Android.
const VALUE_LIMIT_BYTES = 2_000_000;
const TOTAL_LIMIT_BYTES = 6_000_000;

async function launchWithHistory(size: typeof USUAL_SIZE) {
  const device = createDevice();
  seedHistory(device, size);
  const getItem = jest.spyOn(device.storage, 'getItem');
  await launchStore(device);
  return {
    readCount: getItem.mock.calls.length,
    valueSizes: [...device.storage.values.values()].map((value) => Buffer.byteLength(value)),
  };
}

test('after ten years no value reaches a tenth of the value limit', async () => {
  const { valueSizes } = await launchWithHistory(TENFOLD_SIZE);

  expect(Math.max(...valueSizes)).toBeLessThan(VALUE_LIMIT_BYTES / 10);
});

test('after ten years the values fill less than half of the total limit', async () => {
  const { valueSizes } = await launchWithHistory(TENFOLD_SIZE);

  expect(valueSizes.reduce((total, size) => total + size)).toBeLessThan(TOTAL_LIMIT_BYTES / 2);
});

test('a launch reads as many values after ten years as after one', async () => {
  const usual = await launchWithHistory(USUAL_SIZE);
  const tenfold = await launchWithHistory(TENFOLD_SIZE);

  expect(tenfold.readCount).toBe(usual.readCount);
});
