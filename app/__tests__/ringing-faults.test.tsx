import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeCamera } from '@/dev/FakeCamera';
import { EMERGENCY_SENTENCE } from '@/domain/ringing/emergencyStop';
import { RECOVERY_DURATION_MS, RETRY_DELAY_MS } from '@/hooks/camera/useCamera';
import { CAMERA_START_TIMEOUT_MS } from '@/hooks/camera/useCaptureLoop';
import { CAPTURE_RETRY_DELAY_MS } from '@/services/captureLoop';
import type { PermissionStatus } from '@/services/Permissions';
import { listFiringTimes } from '@/test/alarmDevice';
import { getAlarmPlayback } from '@/test/alarms';
import { FRAME_INTERVAL_MS, holdVSign, showScene } from '@/test/camera';
import { createPendingPromise } from '@/test/faultInjection';
import { buildFace } from '@/test/observations';
import { advanceTime, changeDevice, pressControl } from '@/test/renderApp';
import { createEnrolledDevice, openRinging } from '@/test/ringing';

function openRingingWithFault(fault: FakeCamera['fault']) {
  const device = createEnrolledDevice();
  device.camera.fault = fault;
  return openRinging(device);
}

async function waitForRetries(retryCount: number) {
  for (let index = 0; index < retryCount; index += 1) {
    await advanceTime(RETRY_DELAY_MS);
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

describe('camera permission', () => {
  function openRingingWithPermission(status: PermissionStatus) {
    const device = createEnrolledDevice();
    device.permissions.statuses.camera = status;
    return openRinging(device);
  }

  it('keeps ringing with "Enable camera in Settings" when it is refused', async () => {
    const device = await openRingingWithPermission('blocked');

    await holdVSign(device);

    expect(screen.getByText('Enable camera in Settings')).toBeOnTheScreen();
    expect(getAlarmPlayback(device)).not.toBeNull();
  });

  it('opens system settings', async () => {
    const device = await openRingingWithPermission('blocked');

    await pressControl('Open Settings');

    expect(device.permissions.openedSettings).toEqual(['camera']);
  });

  it('starts the camera on return from system settings', async () => {
    const device = await openRingingWithPermission('blocked');
    device.permissions.statuses.camera = 'granted';

    await changeDevice(() => device.lifecycle.enterForeground());
    await advanceTime(FRAME_INTERVAL_MS);

    expect(screen.getByText('Make a V')).toBeOnTheScreen();
  });

  it('starts the camera once the user accepts the first prompt', async () => {
    await openRingingWithPermission('undetermined');

    await pressControl('Allow camera');
    await advanceTime(FRAME_INTERVAL_MS);

    expect(screen.getByText('Make a V')).toBeOnTheScreen();
  });

  it('never offers the emergency stop, even after three failed retries', async () => {
    const device = await openRingingWithFault('mountFails');
    await waitForRetries(3);
    device.permissions.statuses.camera = 'blocked';

    await changeDevice(() => device.lifecycle.enterForeground());

    expect(screen.queryByText('Emergency stop')).not.toBeOnTheScreen();
  });
});

describe('camera in use', () => {
  it('says so and keeps ringing', async () => {
    const device = await openRingingWithFault('busy');

    await advanceTime(CAMERA_START_TIMEOUT_MS);

    expect(screen.getByText('Camera in use')).toBeOnTheScreen();
    expect(getAlarmPlayback(device)).not.toBeNull();
  });

  it('recovers unaided when the other app releases it', async () => {
    const device = await openRingingWithFault('busy');
    await advanceTime(CAMERA_START_TIMEOUT_MS);

    device.camera.fault = null;
    await waitForRetries(1);

    expect(screen.getByText('Make a V')).toBeOnTheScreen();
  });
});

describe('camera failure', () => {
  it.each(['mountFails', 'captureFails'] as const)('shows an error for %s', async (fault) => {
    await openRingingWithFault(fault);

    await advanceTime(CAPTURE_RETRY_DELAY_MS + 2 * FRAME_INTERVAL_MS);

    expect(screen.getByText("The camera isn't working")).toBeOnTheScreen();
  });

  it('retries at once on "Try again"', async () => {
    const device = await openRingingWithFault('mountFails');
    device.camera.fault = null;

    await pressControl('Try again');
    await advanceTime(FRAME_INTERVAL_MS);

    expect(screen.getByText('Make a V')).toBeOnTheScreen();
  });
});

describe('models', () => {
  it('do not delay the screen or the sound while they load', async () => {
    const device = createEnrolledDevice({}, { platform: 'ios' });
    device.recognizer.loadModels = createPendingPromise;

    await openRinging(device);

    expect(screen.getByText('Waking the camera…')).toBeOnTheScreen();
    expect(device.ringtonePlayer.playback).not.toBeNull();
  });

  it('show an error, and the emergency stop, after three failed retries', async () => {
    const device = createEnrolledDevice();
    device.recognizer.isFailing = true;
    await openRinging(device);

    await waitForRetries(3);

    expect(screen.getByText("Your panda can't see you")).toBeOnTheScreen();
    expect(screen.getByText('Emergency stop')).toBeOnTheScreen();
  });
});

describe('emergency stop', () => {
  async function submitSentence(typedText: string) {
    const device = await openRingingWithFault('mountFails');
    await waitForRetries(3);
    await pressControl('Emergency stop');
    fireEvent.changeText(screen.getByLabelText('Type the sentence'), typedText);
    await pressControl('Stop alarm');
    return device;
  }

  it('is hidden after two failed retries', async () => {
    await openRingingWithFault('mountFails');

    await waitForRetries(2);

    expect(screen.queryByText('Emergency stop')).not.toBeOnTheScreen();
  });

  it('is withdrawn once the camera has recovered', async () => {
    const device = await openRingingWithFault('mountFails');
    await waitForRetries(3);

    device.camera.fault = null;
    await waitForRetries(1);
    await advanceTime(RECOVERY_DURATION_MS);

    expect(screen.queryByText('Emergency stop')).not.toBeOnTheScreen();
  });

  describe('with an unrecognised face in view', () => {
    /** Shows a V-sign and a face of similarity 0.79 until `durationMs` after the first frame. */
    async function showUnmatchedFace(durationMs: number) {
      const captureIntervalMs = 2500;
      const device = await openRinging();
      device.recognizer.overrides = { faces: [buildFace({ signature: [0.79, Math.sqrt(1 - 0.79 ** 2)] })] };
      jest.spyOn(performance, 'now').mockImplementation(() => device.camera.captureCount * captureIntervalMs);

      const frameCount = durationMs / captureIntervalMs + 1;
      await showScene(device, 'oneVSign', frameCount * FRAME_INTERVAL_MS);
    }

    it('is hidden one frame before five minutes', async () => {
      await showUnmatchedFace(297_500);

      expect(screen.queryByText('Emergency stop')).not.toBeOnTheScreen();
    });

    it('appears after five minutes', async () => {
      await showUnmatchedFace(300_000);

      expect(screen.getByText('Emergency stop')).toBeOnTheScreen();
    });
  });

  it('keeps ringing for another sentence', async () => {
    const device = await submitSentence('stop');

    expect(screen.getByText(/That's not quite it/)).toBeOnTheScreen();
    expect(getAlarmPlayback(device)).not.toBeNull();
  });

  it('stops the sound without a photo', async () => {
    const device = await submitSentence(EMERGENCY_SENTENCE);

    expect(getAlarmPlayback(device)).toBeNull();
    expect(device.camera.exports).toEqual([]);
  });

  it('records the alarm as missed', async () => {
    await submitSentence(EMERGENCY_SENTENCE);

    expect(screen.getByText(/missed/i)).toBeOnTheScreen();
  });

  it("leaves tomorrow's alarm scheduled", async () => {
    const device = await submitSentence(EMERGENCY_SENTENCE);

    expect(listFiringTimes(device)[0]).toBe('2027-01-12T06:00:00Z');
  });
});
