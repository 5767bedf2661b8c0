import { Mutex } from 'async-mutex';

import { createFaceModels } from '@/recognition/face/faceModels';
import { SIGNATURE_MODEL_ID } from '@/recognition/face/signature';
import { FrameAnalyzer, type PipelineModels } from '@/recognition/FrameAnalyzer';
import { createHandModels } from '@/recognition/hand/handModels';
import { type Model, MODEL_NAMES, type ModelName, type Models } from '@/recognition/inference/Model';

import type { FrameTracker, Recognizer } from './Recognizer';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs the recognition pipeline on whichever TensorFlow Lite runtime `loadModel` uses. */
export class ModelRecognizer implements Recognizer {
  readonly modelId = SIGNATURE_MODEL_ID;

  /** Guards the models and their input buffers, which all trackers share. */
  private readonly mutex = new Mutex();
  private readonly loadedModels: Partial<Models> = {};
  private pipelineModels?: PipelineModels;

  constructor(private readonly loadModel: (name: ModelName) => Promise<Model>) {}

  async loadModels(): Promise<void> {
    await this.mutex.runExclusive(() => this.getPipelineModels());
  }

  createTracker(): FrameTracker {
    let analyzer: FrameAnalyzer | undefined;
    return {
      analyzeFrame: (image, target) =>
        this.mutex.runExclusive(async () => {
          analyzer ??= new FrameAnalyzer(await this.getPipelineModels());
          return analyzer.analyzeFrame(image, target);
        }),
    };
  }

  private async getPipelineModels(): Promise<PipelineModels> {
    if (this.pipelineModels) return this.pipelineModels;
    for (const name of MODEL_NAMES) {
      // Creating a model blocks the JavaScript thread, so pending renders and sounds go first.
      await yieldToEventLoop();
      this.loadedModels[name] ??= await this.loadModel(name);
    }
    const models = this.loadedModels as Models;
    this.pipelineModels = { face: createFaceModels(models), hand: createHandModels(models) };
    return this.pipelineModels;
  }
}
