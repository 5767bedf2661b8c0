import { loadFaceModels, type FaceModels } from './face/faceModels';
import { loadHandModels, type HandModels } from './hand/handModels';
import type { ModelLoader } from './inference/Model';

export interface PipelineModels {
  face: FaceModels;
  hand: HandModels;
}

/** Loads the models one after another. */
export async function loadPipelineModels(loadModel: ModelLoader): Promise<PipelineModels> {
  return { face: await loadFaceModels(loadModel), hand: await loadHandModels(loadModel) };
}
