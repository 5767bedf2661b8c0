import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Circle } from 'react-native-svg';

import type { FrameObservation } from '@/recognition/FrameObservation';
import { FRAME_INTERVAL_MS, holdVSign, showScene } from '@/test/camera';
import { buildFace, buildHand } from '@/test/observations';
import { advanceTime, changeDevice, renderApp } from '@/test/renderApp';
import { createEnrolledDevice, openRinging } from '@/test/ringing';

jest.mock('expo-haptics');

/** Returns the filled fraction of the ring, from 0 to 1. */
function getRingProgress() {
  const { props } = screen.UNSAFE_getAllByType(Circle).find((circle) => circle.props.strokeDasharray)!;
  return 1 - props.jestAnimatedProps.value.strokeDashoffset / props.strokeDasharray[0];
}

describe('hold', () => {
  it('fills the ring over one second', async () => {
    const device = await openRinging();
    await showScene(device, 'oneVSign');

    await advanceTime(500);

    expect(getRingProgress()).toBeCloseTo(0.5, 1);
  });

  it('acceptance 5: a V-sign dropped after 0.5 s takes no photo and resets the ring', async () => {
    const device = await openRinging();
    await showScene(device, 'oneVSign');
    await advanceTime(500);

    await showScene(device, 'owner');
    await advanceTime(1000);

    expect(device.camera.exports).toEqual([]);
    expect(getRingProgress()).toBe(0);
  });

  it('restarts when another person replaces the owner for one frame', async () => {
    const device = await openRinging();
    await showScene(device, 'oneVSign', 750);

    await showScene(device, 'stranger');
    await showScene(device, 'oneVSign', 750);

    expect(screen.getByText('Hold…')).toBeOnTheScreen();
  });

  it('restarts after the app has been in the background', async () => {
    const device = await openRinging();
    await showScene(device, 'oneVSign', 750);

    await changeDevice(() => device.lifecycle.enterBackground());
    await changeDevice(() => device.lifecycle.enterForeground());
    await showScene(device, 'oneVSign', 750);

    expect(screen.getByText('Hold…')).toBeOnTheScreen();
  });

  it.each([
    { frameRate: 1, captureDurationMs: 975, expectedMs: 2000 },
    { frameRate: 30, captureDurationMs: 8, expectedMs: 1050 },
  ])('completes at $frameRate frames a second', async ({ captureDurationMs, expectedMs }) => {
    const device = createEnrolledDevice();
    device.camera.captureDurationMs = captureDurationMs;
    await openRinging(device);

    await showScene(device, 'oneVSign', expectedMs);

    expect(screen.getByText("You're up!")).toBeOnTheScreen();
  });
});

describe('photo', () => {
  it('is the last matching frame', async () => {
    const device = await openRinging();
    await showScene(device, 'oneVSign', 1000);

    await showScene(device, 'twoVSigns');

    expect(device.camera.exports).toMatchObject([{ sceneId: 'twoVSigns' }, { sceneId: 'twoVSigns' }]);
  });

  it.each([
    { rollDegrees: 0, quarterTurns: 0 },
    { rollDegrees: 45, quarterTurns: 3 },
    { rollDegrees: 90, quarterTurns: 3 },
    { rollDegrees: -90, quarterTurns: 1 },
  ])('is turned upright from a roll of $rollDegrees degrees', async ({ rollDegrees, quarterTurns }) => {
    const device = await openRinging();
    device.recognizer.overrides = { faces: [buildFace({ rollDegrees })] };

    await holdVSign(device);

    expect(device.camera.exports[0].quarterTurns).toBe(quarterTurns);
  });
});

describe('status and hint', () => {
  const unmatchedFace = buildFace({ signature: [0.79, Math.sqrt(1 - 0.79 ** 2)] });

  it.each<[string, string, Partial<FrameObservation>]>([
    ['Show your face', 'Hold the phone in front of you', { faces: [] }],
    ['Show your face', "It's too dark. Turn on a light", { faces: [], brightness: 10 }],
    ['Not recognised', 'Uncover your face, glasses too', { faces: [unmatchedFace] }],
    ['Not recognised', 'Move a little closer', { faces: [{ ...unmatchedFace, size: 0.1 }] }],
    ['Make a V', 'Bring your hand into the picture', { hands: [] }],
    ['Make a V', 'Spread your two fingers wider', { hands: [buildHand({ pose: 'fingersTogether' })] }],
  ])('shows "%s" with "%s"', async (status, hint, overrides) => {
    const device = await openRinging();
    device.recognizer.overrides = overrides;

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: status })).toBeOnTheScreen();
    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  it('keeps the hint through one frame that disagrees', async () => {
    const device = await openRinging();
    await advanceTime(1000);

    device.recognizer.overrides = { brightness: 10 };
    await advanceTime(FRAME_INTERVAL_MS);

    expect(screen.getByText('Bring your hand into the picture')).toBeOnTheScreen();
  });

  it('announces a change to screen readers', async () => {
    const device = await openRinging();

    await showScene(device, 'oneVSign');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Hold…/),
    );
  });

  it('gives a haptic at the start and at the end of a hold', async () => {
    const device = await openRinging();
    jest.mocked(impactAsync).mockClear();

    await holdVSign(device);

    expect(jest.mocked(impactAsync).mock.calls).toEqual([['light'], ['heavy']]);
  });

  it('renders nothing for frames that change nothing', async () => {
    const onRender = jest.fn();
    const device = createEnrolledDevice();
    await renderApp(device, { wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} /> });
    await changeDevice(() => device.scheduler.fireNextTrigger());
    await showScene(device, 'nobody', 1000);
    onRender.mockClear();

    await advanceTime(16 * FRAME_INTERVAL_MS);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('does not re-render the header when the status changes', async () => {
    const device = await openRinging();
    await showScene(device, 'owner');
    const { props } = screen.getByText('Monday 11 January');

    await showScene(device, 'stranger');

    expect(screen.getByText('Monday 11 January').props).toBe(props);
  });
});

describe('camera and fill light', () => {
  it('turns the fill light on', async () => {
    const device = await openRinging();

    expect(device.display.isFillLightOn).toBe(true);
  });

  it('stops both in the background', async () => {
    const device = await openRinging();

    await changeDevice(() => device.lifecycle.enterBackground());
    await advanceTime(1000);

    expect(device.camera).toMatchObject({ isOpen: false, captureCount: 1, openFrameCount: 0 });
    expect(device.display.isFillLightOn).toBe(false);
  });

  it('stops both after the dismissal', async () => {
    const device = await openRinging();

    await holdVSign(device);
    await advanceTime(FRAME_INTERVAL_MS);

    expect(device.camera).toMatchObject({ isOpen: false, openFrameCount: 0 });
    expect(device.display.isFillLightOn).toBe(false);
  });
});
