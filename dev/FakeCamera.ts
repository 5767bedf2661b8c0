import type { QuarterTurns } from '@/recognition/challenge/verdict';
import type { CameraFrame, FrameSource } from '@/services/Camera';

import { drawScene } from './camera/drawScene';
import { SCENE_IDS, type SceneId, SCENES } from './camera/scenes';
import { Emitter } from './Emitter';

/** A camera that shows one of a few drawn scenes. It notifies its listeners when the scene changes. */
export class FakeCamera extends Emitter implements FrameSource {
  sceneId: SceneId = 'owner';
  /** `busy` and `mountFails` apply when a preview mounts, and `captureFails` to each capture. */
  fault: 'busy' | 'mountFails' | 'captureFails' | null = null;
  captureDurationMs = 100;
  isOpen = false;
  captureCount = 0;
  /** Frames that were delivered and not yet released. */
  openFrameCount = 0;
  /** One entry for each file that a real camera would have written. */
  readonly exports: { sceneId: SceneId; quarterTurns: QuarterTurns }[] = [];

  showScene(sceneId: SceneId): void {
    this.sceneId = sceneId;
    this.notifyListeners();
  }

  openCamera(onReady: (source: FrameSource) => void, onError: () => void): void {
    this.isOpen = this.fault !== 'busy' && this.fault !== 'mountFails';
    if (this.isOpen) onReady(this);
    else if (this.fault === 'mountFails') onError();
  }

  /** The owner lowers their hands, or the V-sign that ended one alarm would end the next one too. */
  closeCamera(): void {
    this.isOpen = false;
    if (SCENES[this.sceneId].person === 'owner') this.showScene('owner');
  }

  async captureFrame(): Promise<CameraFrame> {
    this.captureCount += 1;
    await new Promise((resolve) => setTimeout(resolve, this.captureDurationMs));
    if (this.fault === 'captureFails') throw new Error('Cannot capture a frame: fault is "captureFails"');
    return this.createFrame(this.sceneId);
  }

  private createFrame(sceneId: SceneId): CameraFrame {
    let isReleased = false;
    this.openFrameCount += 1;

    return {
      // One pixel, whose red channel tells FakeRecognizer the scene.
      image: { width: 1, height: 1, data: Uint8Array.of(SCENE_IDS.indexOf(sceneId), 0, 0, 255) },
      exportJpeg: (_maxWidth, quarterTurns) => {
        if (isReleased) return Promise.reject(new Error('Cannot export a frame after its release'));
        this.exports.push({ sceneId, quarterTurns });
        return Promise.resolve(drawScene(sceneId));
      },
      release: () => {
        isReleased = true;
        this.openFrameCount -= 1;
      },
    };
  }
}
