/** `webcam` runs the real models. `simulated` draws the camera image and fakes recognition. */
export type CameraMode = 'webcam' | 'simulated';

const PREFERENCE_KEY = 'dev:cameraMode';

/** Chooses the webcam unless there is none, the browser blocks it, or the dev panel has switched it off. */
export async function detectCameraMode(): Promise<CameraMode> {
  if (!window.isSecureContext || localStorage.getItem(PREFERENCE_KEY) === 'simulated') return 'simulated';

  const devices = await navigator.mediaDevices.enumerateDevices();
  const permission = await navigator.permissions.query({ name: 'camera' });
  const hasWebcam = devices.some(({ kind }) => kind === 'videoinput') && permission.state !== 'denied';
  return hasWebcam ? 'webcam' : 'simulated';
}

export function switchCameraMode(cameraMode: CameraMode): void {
  localStorage.setItem(PREFERENCE_KEY, cameraMode);
  location.reload();
}
