import { Detector, type DetectorConfig } from '../inference/Detector';
import { Landmarker, type LandmarkerConfig } from '../inference/Landmarker';
import type { ModelLoader } from '../inference/Model';
import { type InputFormat, RegionModel } from '../inference/RegionModel';
import { getFaceCrop } from './faceGeometry';

const DETECTOR_CONFIG: DetectorConfig = {
  input: {
    size: 128,
    channelMeans: [127.5, 127.5, 127.5],
    divisor: 127.5,
    border: 'black',
    meteringScale: 0.5,
  },
  anchorGrids: [
    { cellsPerAxis: 16, anchorsPerCell: 2 },
    { cellsPerAxis: 8, anchorsPerCell: 6 },
  ],
  boxOutputName: 'regressors',
  logitOutputName: 'classificators',
  minScore: 0.5,
};

const LANDMARKER_CONFIG: LandmarkerConfig = {
  input: { size: 192, channelMeans: [0, 0, 0], divisor: 255, border: 'replicate', meteringScale: 0.5 },
  landmarkOutputName: 'conv2d_21',
  presenceOutputName: 'conv2d_31',
  // This output is a logit, so 0 is a probability of 0.5.
  minPresence: 0,
  minPresenceToRetry: -3,
  getCropRegion: getFaceCrop,
  cropTolerance: { offset: 0.08, size: 0.15, rotationDegrees: 8 },
};

const EMBEDDING_INPUT: InputFormat = {
  size: 150,
  channelMeans: [122.782, 117.001, 104.298],
  divisor: 256,
  border: 'black',
  meteringScale: 0.5,
  denoiseSigma: 0.9,
};

export interface FaceModels {
  detector: Pick<Detector, 'detectObjects'>;
  landmarker: Pick<Landmarker, 'findLandmarks'>;
  embedder: Pick<RegionModel, 'run' | 'runMirrored'>;
}

export async function loadFaceModels(loadModel: ModelLoader): Promise<FaceModels> {
  return {
    detector: new Detector(await loadModel('faceDetector'), DETECTOR_CONFIG),
    landmarker: new Landmarker(await loadModel('faceLandmarks'), LANDMARKER_CONFIG),
    embedder: new RegionModel(await loadModel('faceEmbedding'), EMBEDDING_INPUT),
  };
}
