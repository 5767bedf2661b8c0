import type { FrameObservation, SearchTarget } from '@/recognition/FrameObservation';
import type { RgbaImage } from '@/recognition/image/RgbaImage';

/** Follows faces and hands through the frames of one camera session. It needs no disposal. */
export interface FrameTracker {
  /**
   * Measures one frame, first loading the models if necessary; rejects when a model fails. `image` must stay
   * unchanged until the promise settles and is not retained. Calls on all trackers run one at a time.
   */
  analyzeFrame(image: RgbaImage, target: SearchTarget): Promise<FrameObservation>;
}

export interface Recognizer {
  /** Identifies the model behind the signatures. A profile with another id counts as not enrolled. */
  readonly modelId: string;
  /**
   * Loads the models once, yielding to the event loop between them. Concurrent calls share one load, and a
   * call after a rejection retries.
   */
  loadModels(): Promise<void>;
  /** Returns a tracker with no history. It is cheap: create one per screen. */
  createTracker(): FrameTracker;
}
