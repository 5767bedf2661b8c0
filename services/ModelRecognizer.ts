import { Mutex } from 'async-mutex';

import { SIGNATURE_MODEL_ID } from '@/recognition/face/signature';
import { FrameAnalyzer } from '@/recognition/FrameAnalyzer';
import type { ModelLoader } from '@/recognition/inference/Model';
import { loadPipelineModels, type PipelineModels } from '@/recognition/pipelineModels';

import type { FrameTracker, Recognizer } from './Recognizer';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs the recognition pipeline on whichever TensorFlow Lite runtime `loadModel` uses. */
export class ModelRecognizer implements Recognizer {
  readonly modelId = SIGNATURE_MODEL_ID;

  /** Guards the models and their input buffers, which all trackers share. */
  private readonly mutex = new Mutex();
  private models?: PipelineModels;

  constructor(private readonly loadModel: ModelLoader) {}

  async loadModels(): Promise<void> {
    await this.mutex.runExclusive(() => this.getModels());
  }

  createTracker(): FrameTracker {
    let analyzer: FrameAnalyzer | undefined;
    return {
      analyzeFrame: (image, target) =>
        this.mutex.runExclusive(async () => {
          analyzer ??= new FrameAnalyzer(await this.getModels());
          return analyzer.analyzeFrame(image, target);
        }),
    };
  }

  private async getModels(): Promise<PipelineModels> {
    this.models ??= await loadPipelineModels(async (name) => {
      // Creating a model blocks the JavaScript thread, so pending renders and sounds go first.
      await yieldToEventLoop();
      return this.loadModel(name);
    });
    return this.models;
  }
}
