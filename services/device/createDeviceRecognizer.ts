import { loadTensorflowModel } from 'react-native-fast-tflite';

import { getModelAsset } from '../modelAssets';
import { ModelRecognizer } from '../ModelRecognizer';
import type { Recognizer } from '../Recognizer';
import { loadTfliteModel } from './tfliteModel';

export function createDeviceRecognizer(): Recognizer {
  return new ModelRecognizer((name) => loadTfliteModel(getModelAsset(name), loadTensorflowModel));
}
