/** A vector that identifies a face. Signatures are comparable only when one model produced them. */
export type FaceSignature = readonly number[];

/** Change it with the embedding model, alignment or calibration: each invalidates stored signatures. */
export const SIGNATURE_MODEL_ID = 'dlib-resnet-1';

/** Two signatures show the same person at this cosine similarity or above. */
const MATCH_SIMILARITY = 0.8;

/** Maps an embedding cosine of 0.945, the model's own threshold, to MATCH_SIMILARITY. Larger is stricter. */
const CALIBRATION_FREQUENCY = 22.8;

/**
 * Embeddings of unrelated faces have a cosine above 0.8, so they cannot serve as signatures. This Fourier
 * feature map preserves their order and spreads their similarities:
 * cosine(signatures) ≈ exp(-CALIBRATION_FREQUENCY² × (1 - cosine(embeddings)) / embedding.length).
 */
export function createSignature(embedding: Float32Array): FaceSignature {
  const phaseScale = CALIBRATION_FREQUENCY / Math.hypot(...embedding);
  const amplitude = 1 / Math.sqrt(embedding.length);
  return Array.from(embedding).flatMap((value) => [
    amplitude * Math.cos(value * phaseScale),
    amplitude * Math.sin(value * phaseScale),
  ]);
}

function calculateDotProduct(first: FaceSignature, second: FaceSignature): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

function calculateCosineSimilarity(first: FaceSignature, second: FaceSignature): number {
  const normProduct = Math.sqrt(calculateDotProduct(first, first) * calculateDotProduct(second, second));
  return calculateDotProduct(first, second) / normProduct;
}

export function matchesAnySignature(signature: FaceSignature, references: readonly FaceSignature[]): boolean {
  return references.some((reference) => calculateCosineSimilarity(signature, reference) >= MATCH_SIMILARITY);
}
