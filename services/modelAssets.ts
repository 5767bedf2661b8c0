import { Asset } from 'expo-asset';

import faceDetector from '@/assets/models/faceDetector.tflite';
import faceEmbedding from '@/assets/models/faceEmbedding.tflite';
import faceLandmarks from '@/assets/models/faceLandmarks.tflite';
import handLandmarks from '@/assets/models/handLandmarks.tflite';
import palmDetector from '@/assets/models/palmDetector.tflite';
import type { ModelName } from '@/recognition/inference/Model';

const MODEL_ASSET_IDS: Record<ModelName, number> = {
  faceDetector,
  faceEmbedding,
  faceLandmarks,
  handLandmarks,
  palmDetector,
};

export function getModelAsset(name: ModelName): Asset {
  return Asset.fromModule(MODEL_ASSET_IDS[name]);
}
