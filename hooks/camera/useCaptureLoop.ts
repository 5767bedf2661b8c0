import { useEffect, useEffectEvent, useState } from 'react';

import type { SearchTarget } from '@/recognition/FrameObservation';
import type { CameraPreviewProps, FrameSource } from '@/services/Camera';
import { type AnalyzedFrame, runCaptureLoop } from '@/services/captureLoop';

import { useServices } from '../useServices';
import type { CameraSession } from './useCamera';

export const CAMERA_START_TIMEOUT_MS = 6000;

export interface FrameConsumer {
  target: SearchTarget;
  /** The frame stays valid until the returned promise settles. */
  onFrame: (analyzedFrame: AnalyzedFrame) => Promise<void>;
  /** Called when the frames stop, so that the next one is not taken to follow the last. */
  onInterruption?: () => void;
}

/** Feeds `consumer` from one mounted preview, and returns that preview's callbacks. */
export function useCaptureLoop(
  camera: CameraSession,
  consumer: FrameConsumer,
): Pick<CameraPreviewProps, 'onReady' | 'onError'> {
  const { recognizer } = useServices();
  const [source, setSource] = useState<FrameSource | null>(null);

  const getTarget = useEffectEvent(() => consumer.target);
  const onInterruption = useEffectEvent(() => consumer.onInterruption?.());
  const onFault = useEffectEvent(camera.reportFault);
  const onFrame = useEffectEvent((analyzedFrame: AnalyzedFrame) => {
    if (camera.fault) camera.clearFault();
    return consumer.onFrame(analyzedFrame);
  });

  useEffect(() => {
    if (source) return;
    const timer = setTimeout(() => onFault('cameraBusy'), CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [source]);

  useEffect(() => {
    if (!source) return;
    const controller = new AbortController();
    void runCaptureLoop({ source, recognizer, signal: controller.signal, getTarget, onFrame, onFault });
    return () => {
      controller.abort();
      onInterruption();
    };
  }, [recognizer, source]);

  return {
    // Android reports readiness again whenever it reopens the camera, which must not start a second loop.
    onReady: (readySource) => setSource((currentSource) => currentSource ?? readySource),
    onError: () => camera.reportFault('cameraFailed'),
  };
}
