import type { FrameObservation, SearchTarget } from '@/recognition/FrameObservation';

import type { CameraFrame, FrameSource } from './Camera';
import type { Recognizer } from './Recognizer';
import { waitForDelay, waitForResult } from './timeouts';

export const CAPTURE_TIMEOUT_MS = 5000;
export const CAPTURE_RETRY_DELAY_MS = 400;
export const MODEL_TIMEOUT_MS = 30_000;
/** Lets touches, timers and renders run, even when capture and inference block the JavaScript thread. */
const FRAME_DELAY_MS = 25;

export type CaptureFault = 'cameraFailed' | 'modelFailed';

export interface AnalyzedFrame {
  frame: CameraFrame;
  observation: FrameObservation;
  /** On a monotonic clock. */
  capturedAtMs: number;
}

interface CaptureLoopOptions {
  source: FrameSource;
  recognizer: Recognizer;
  /** Once it aborts, no callback is called again. */
  signal: AbortSignal;
  getTarget: () => SearchTarget;
  /** The frame is released, and the next one captured, after the returned promise settles. */
  onFrame: (analyzedFrame: AnalyzedFrame) => Promise<void>;
  onFault: (fault: CaptureFault) => void;
}

/** A camera can reject one capture while it starts or reconfigures, which is not yet a fault. */
async function captureWithRetry(source: FrameSource, signal: AbortSignal): Promise<CameraFrame | null> {
  try {
    return await source.captureFrame();
  } catch {
    await waitForDelay(CAPTURE_RETRY_DELAY_MS);
    return signal.aborted ? null : source.captureFrame().catch(() => null);
  }
}

async function captureWithTimeout(source: FrameSource, signal: AbortSignal): Promise<CameraFrame | null> {
  const capture = captureWithRetry(source, signal);
  const frame = await waitForResult(capture, CAPTURE_TIMEOUT_MS);
  if (!frame) void capture.then((lateFrame) => lateFrame?.release());
  return frame;
}

/** Returns the fault that ended the loop, or null if `signal` did. */
async function processFrames(options: CaptureLoopOptions): Promise<CaptureFault | null> {
  const { source, recognizer, signal, getTarget, onFrame } = options;
  const trackerRequest = recognizer.loadModels().then(() => recognizer.createTracker());
  const tracker = await waitForResult(trackerRequest, MODEL_TIMEOUT_MS);
  if (!tracker) return 'modelFailed';

  while (!signal.aborted) {
    const frame = await captureWithTimeout(source, signal);
    if (!frame) return 'cameraFailed';

    const capturedAtMs = performance.now();
    try {
      if (signal.aborted) break;
      const observation = await waitForResult(
        tracker.analyzeFrame(frame.image, getTarget()),
        MODEL_TIMEOUT_MS,
      );
      if (!observation) return 'modelFailed';
      if (!signal.aborted) await onFrame({ frame, observation, capturedAtMs });
    } finally {
      frame.release();
    }
    await waitForDelay(FRAME_DELAY_MS);
  }
  return null;
}

/** Captures and analyzes one frame at a time, until `signal` aborts or the first fault. */
export async function runCaptureLoop(options: CaptureLoopOptions): Promise<void> {
  const fault = await processFrames(options);
  if (fault && !options.signal.aborted) options.onFault(fault);
}
