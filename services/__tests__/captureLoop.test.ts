import { FakeCamera } from '@/dev/FakeCamera';
import { FakeRecognizer } from '@/dev/FakeRecognizer';
import { ENROLMENT_SEARCH_TARGET } from '@/recognition/enrolment/enrolment';
import { createPendingPromise } from '@/test/faultInjection';

import { CAPTURE_TIMEOUT_MS, MODEL_TIMEOUT_MS, runCaptureLoop } from '../captureLoop';

let camera: FakeCamera;
let recognizer: FakeRecognizer;

beforeEach(() => {
  jest.useFakeTimers();
  camera = new FakeCamera();
  recognizer = new FakeRecognizer();
});

afterEach(() => jest.clearAllTimers());

function startLoop(onFrame = jest.fn()) {
  const controller = new AbortController();
  const onFault = jest.fn();
  const getTarget = () => ENROLMENT_SEARCH_TARGET;
  void runCaptureLoop({ source: camera, recognizer, signal: controller.signal, getTarget, onFrame, onFault });
  return { onFrame, onFault, stopLoop: () => controller.abort() };
}

it('keeps one capture in flight', async () => {
  camera.captureDurationMs = 1000;
  startLoop();

  await jest.advanceTimersByTimeAsync(999);

  expect(camera.captureCount).toBe(1);
});

it('captures nothing until the models have loaded', async () => {
  recognizer.loadModels = createPendingPromise;
  startLoop();

  await jest.advanceTimersByTimeAsync(1000);

  expect(camera.captureCount).toBe(0);
});

it('releases every frame', async () => {
  const { onFrame } = startLoop();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFrame).toHaveBeenCalledTimes(80);
  expect(camera.openFrameCount).toBe(0);
});

it('keeps a frame, and captures no other, while onFrame is pending', async () => {
  startLoop(jest.fn(createPendingPromise));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(camera).toMatchObject({ captureCount: 1, openFrameCount: 1 });
});

describe('when stopped during a capture', () => {
  async function stopDuringCapture() {
    const loop = startLoop();
    await jest.advanceTimersByTimeAsync(camera.captureDurationMs / 2);
    loop.stopLoop();
    await jest.advanceTimersByTimeAsync(1000);
    return loop;
  }

  it('does not deliver the frame', async () => {
    const { onFrame } = await stopDuringCapture();

    expect(onFrame).not.toHaveBeenCalled();
  });

  it('releases the frame and captures no other', async () => {
    await stopDuringCapture();

    expect(camera).toMatchObject({ captureCount: 1, openFrameCount: 0 });
  });

  it('does not report the failure of that capture', async () => {
    camera.fault = 'captureFails';

    const { onFault } = await stopDuringCapture();

    expect(onFault).not.toHaveBeenCalled();
  });
});

describe('camera faults', () => {
  it('continues after one rejected capture', async () => {
    jest.spyOn(camera, 'captureFrame').mockRejectedValueOnce(new Error('CameraNotReadyException'));
    const { onFrame, onFault } = startLoop();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onFrame).toHaveBeenCalled();
    expect(onFault).not.toHaveBeenCalled();
  });

  it('reports consecutive rejected captures once', async () => {
    camera.fault = 'captureFails';
    const { onFault } = startLoop();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onFault.mock.calls).toEqual([['cameraFailed']]);
  });

  it('reports a capture that exceeds the timeout', async () => {
    camera.captureDurationMs = CAPTURE_TIMEOUT_MS + 1;
    const { onFault } = startLoop();

    await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

    expect(onFault).toHaveBeenCalledWith('cameraFailed');
  });

  it('releases a frame that arrives after the timeout', async () => {
    camera.captureDurationMs = CAPTURE_TIMEOUT_MS + 1;
    startLoop();

    await jest.advanceTimersByTimeAsync(2 * CAPTURE_TIMEOUT_MS);

    expect(camera).toMatchObject({ captureCount: 1, openFrameCount: 0 });
  });
});

describe('model faults', () => {
  it('reports models that fail to load', async () => {
    recognizer.isFailing = true;
    const { onFault } = startLoop();

    await jest.advanceTimersByTimeAsync(0);

    expect(onFault).toHaveBeenCalledWith('modelFailed');
  });

  it('reports an analysis that exceeds the timeout', async () => {
    recognizer.createTracker = () => ({ analyzeFrame: createPendingPromise });
    const { onFault } = startLoop();

    await jest.advanceTimersByTimeAsync(camera.captureDurationMs + MODEL_TIMEOUT_MS);

    expect(onFault).toHaveBeenCalledWith('modelFailed');
  });

  it('releases the frame whose analysis failed', async () => {
    startLoop();
    recognizer.isFailing = true;

    await jest.advanceTimersByTimeAsync(1000);

    expect(camera).toMatchObject({ captureCount: 1, openFrameCount: 0 });
  });
});
