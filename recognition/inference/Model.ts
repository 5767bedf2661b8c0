/** Each is the base name of a file in assets/models. */
export const MODEL_NAMES = [
  'faceDetector',
  'faceLandmarks',
  'faceEmbedding',
  'palmDetector',
  'handLandmarks',
] as const;

export type ModelName = (typeof MODEL_NAMES)[number];

/** Output tensors by their name in the model file. The caller owns the arrays. */
export type ModelOutputs = Record<string, Float32Array>;

/** A loaded TensorFlow Lite model with one float32 input. Calls to `run` must not overlap. */
export interface Model {
  run(input: Float32Array<ArrayBuffer>): Promise<ModelOutputs>;
}

export type ModelLoader = (name: ModelName) => Promise<Model>;
