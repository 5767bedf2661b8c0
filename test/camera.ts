import type { SceneId } from '@/dev/camera/scenes';
import type { FakeServices } from '@/dev/FakeServices';
import { HOLD_DURATION_MS } from '@/recognition/challenge/hold';

import { advanceTime, changeDevice, pressControl } from './renderApp';

/** FakeCamera's default capture duration plus the capture loop's delay. */
export const FRAME_INTERVAL_MS = 125;
export const ENROLMENT_DURATION_MS = 4000;

/** Shows a scene to the open camera for `durationMs`. */
export async function showScene(device: FakeServices, sceneId: SceneId, durationMs = FRAME_INTERVAL_MS) {
  await changeDevice(() => device.camera.showScene(sceneId));
  await advanceTime(durationMs);
}

/** Completes the hold on Ringing or Practice. */
export async function holdVSign(device: FakeServices, sceneId: SceneId = 'oneVSign') {
  await showScene(device, sceneId, FRAME_INTERVAL_MS + HOLD_DURATION_MS);
}

/** Takes the samples on an open enrolment screen and leaves its success state. */
export async function completeEnrolment() {
  await pressControl('Start');
  await advanceTime(ENROLMENT_DURATION_MS);
  await pressControl('Done');
}
