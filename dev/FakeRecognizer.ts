import type { FaceSignature } from '@/recognition/face/signature';
import type { FrameObservation } from '@/recognition/FrameObservation';
import type { FrameTracker, Recognizer } from '@/services/Recognizer';

import { type Person, SCENE_IDS, type SceneId, SCENES } from './camera/scenes';

export const FAKE_SIGNATURES: Record<Person, FaceSignature> = { owner: [1, 0], stranger: [0, 1] };

function observeScene(sceneId: SceneId): FrameObservation {
  const { person, vSignCount } = SCENES[sceneId];
  return {
    brightness: 120,
    faces: person ? [{ signature: FAKE_SIGNATURES[person], size: 0.5, rollDegrees: 0, yawDegrees: 0 }] : [],
    hands: Array.from({ length: vSignCount }, () => ({ pose: 'vSign', coversFace: false })),
  };
}

/** Reports the scene in a frame from `FakeCamera`. */
export class FakeRecognizer implements Recognizer {
  readonly modelId = 'simulated';
  /** Replaces parts of every observation, such as `{ brightness: 10 }` for a dark room. */
  overrides: Partial<FrameObservation> = {};
  isFailing = false;

  loadModels(): Promise<void> {
    return this.isFailing ? Promise.reject(new Error('Cannot load the models')) : Promise.resolve();
  }

  createTracker(): FrameTracker {
    return {
      analyzeFrame: async ({ data }) => {
        await this.loadModels();
        return { ...observeScene(SCENE_IDS[data[0]]), ...this.overrides };
      },
    };
  }
}
