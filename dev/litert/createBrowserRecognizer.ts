import { getModelAsset } from '@/services/modelAssets';
import { ModelRecognizer } from '@/services/ModelRecognizer';
import type { Recognizer } from '@/services/Recognizer';

import { loadLiteRtModel } from './liteRtModel';

/** The development server serves dev/public/litert here. */
const WASM_DIRECTORY = '/litert/';

export function createBrowserRecognizer(): Recognizer {
  return new ModelRecognizer((name) => loadLiteRtModel(WASM_DIRECTORY, getModelAsset(name).uri));
}
