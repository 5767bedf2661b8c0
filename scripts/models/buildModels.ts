// Builds assets/models from the pinned model packages. Runs after `npm ci`.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { PALM_DETECTOR_INPUT_SIZE } from '@/recognition/hand/handModels';
import { MODEL_NAMES, type ModelName } from '@/recognition/inference/Model';

import { convertFaceEmbedding } from './convertFaceEmbedding';
import { getModelPath } from './modelPath';
import { readPackageFile, readPackageWeights } from './packageFiles';
import { resizeDetector } from './resizeDetector';

interface ModelSource {
  sha256: string;
  createContents(): Uint8Array;
}

/** The byte ranges come from the `*_packed_assets_loader.js` beside each archive. */
const MODEL_SOURCES: Record<ModelName, ModelSource> = {
  faceDetector: {
    sha256: '3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633',
    createContents: () => readPackageFile('@mediapipe/face_detection/face_detection_short_range.tflite'),
  },
  faceLandmarks: {
    sha256: 'c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1',
    createContents: () =>
      readPackageFile('@mediapipe/face_mesh/face_mesh_solution_packed_assets.data').subarray(
        2495952,
        3737848,
      ),
  },
  faceEmbedding: {
    sha256: 'e1f41377bfbd7f9c2c546fb58a4e7a848ab39db89dfaba229ac7bbb899518bd1',
    createContents: () =>
      convertFaceEmbedding(readPackageWeights('@vladmandic/face-api/model/face_recognition_model')),
  },
  palmDetector: {
    sha256: '6a6bd7b90a5eb8742e600985288ec8092467a784cb9274f2e8f70b3fc61d17a1',
    createContents: () =>
      resizeDetector(
        readPackageFile('@mediapipe/hands/hands_solution_packed_assets.data').subarray(2341291, 4326731),
        PALM_DETECTOR_INPUT_SIZE,
      ),
  },
  handLandmarks: {
    sha256: 'd7fde8ac11f8ce03f8663775bfc323f4fc9f2a38062b4f4efa142874ef5b2a48',
    createContents: () => readPackageFile('@mediapipe/hands/hand_landmark_lite.tflite'),
  },
};

function calculateSha256(contents: Uint8Array): string {
  return createHash('sha256').update(contents).digest('hex');
}

function buildModel(name: ModelName): void {
  const source = MODEL_SOURCES[name];
  const outputPath = getModelPath(name);
  if (existsSync(outputPath) && calculateSha256(readFileSync(outputPath)) === source.sha256) return;

  const contents = source.createContents();
  const sha256 = calculateSha256(contents);
  if (sha256 !== source.sha256) {
    throw new Error(`Model ${name} must have SHA-256 ${source.sha256}; its package produced ${sha256}`);
  }
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, contents);
  console.log(`Built ${outputPath}`);
}

MODEL_NAMES.forEach(buildModel);
