import { join } from 'node:path';

import type { ModelName } from '@/recognition/inference/Model';

export function getModelPath(name: ModelName): string {
  return join(__dirname, '../../assets/models', `${name}.tflite`);
}
