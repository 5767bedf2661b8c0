import { DeviceDisplay } from '../DeviceDisplay';

const INITIAL_STATE = { level: 0.3, isOverridden: false, isKeptAwake: false };

function createDisplay() {
  jest.useFakeTimers();
  const state = { ...INITIAL_STATE };
  const updateState = async (changes: Partial<typeof state>) => {
    Object.assign(state, changes);
  };
  const brightness = {
    getBrightnessAsync: jest.fn(async () => state.level),
    setBrightnessAsync: jest.fn((level: number) => updateState({ level, isOverridden: true })),
    restoreSystemBrightnessAsync: () => updateState({ isOverridden: false }),
  };
  const display = new DeviceDisplay(brightness, {
    activateKeepAwakeAsync: () => updateState({ isKeptAwake: true }),
    deactivateKeepAwake: () => updateState({ isKeptAwake: false }),
  });
  return { display, state, brightness };
}

async function runFillLight(display: DeviceDisplay, durationMs: number) {
  const stopFillLight = display.startFillLight();
  await jest.advanceTimersByTimeAsync(durationMs);
  stopFillLight();
}

it('keeps the screen awake', async () => {
  const { display, state } = createDisplay();

  display.startFillLight();
  await jest.advanceTimersByTimeAsync(0);

  expect(state.isKeptAwake).toBe(true);
});

it.each([
  { elapsedMs: 0, expectedLevel: 0.3 },
  { elapsedMs: 1000, expectedLevel: 0.55 },
  { elapsedMs: 5000, expectedLevel: 1 },
])('raises the brightness to $expectedLevel after $elapsedMs ms', async ({ elapsedMs, expectedLevel }) => {
  const { display, state } = createDisplay();

  display.startFillLight();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(state.level).toBeCloseTo(expectedLevel);
});

it('raises a brightness that it cannot read', async () => {
  const { display, state, brightness } = createDisplay();
  brightness.getBrightnessAsync.mockRejectedValue(new Error('SettingNotFoundException'));

  display.startFillLight();
  await jest.runAllTimersAsync();

  expect(state.level).toBe(1);
});

it('restores both settings when stopped during the ramp', async () => {
  const { display, state } = createDisplay();

  await runFillLight(display, 1000);
  await jest.runAllTimersAsync();

  expect(state).toEqual(INITIAL_STATE);
});

it('restores both settings when stopped before the brightness has been read', async () => {
  const { display, state } = createDisplay();
  const stopFillLight = display.startFillLight();

  stopFillLight();
  await jest.runAllTimersAsync();

  expect(state).toEqual(INITIAL_STATE);
});

it('restores the initial brightness after one fill light directly follows another', async () => {
  const { display, state } = createDisplay();

  await runFillLight(display, 5000);
  await runFillLight(display, 5000);
  await jest.runAllTimersAsync();

  expect(state).toEqual(INITIAL_STATE);
});

it('lets the screen sleep again when the brightness cannot be set', async () => {
  const { display, state, brightness } = createDisplay();
  brightness.setBrightnessAsync.mockRejectedValue(new Error('MissingActivity'));

  await runFillLight(display, 1000);
  await jest.runAllTimersAsync();

  expect(state.isKeptAwake).toBe(false);
});
