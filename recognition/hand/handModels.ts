import { Detector, type DetectorConfig } from '../inference/Detector';
import { Landmarker, type LandmarkerConfig } from '../inference/Landmarker';
import type { ModelLoader } from '../inference/Model';
import { getHandCrop } from './handGeometry';

const DETECTOR_CONFIG: DetectorConfig = {
  input: {
    size: 192,
    channelMeans: [0, 0, 0],
    divisor: 255,
    border: 'black',
    meteringScale: 1,
    denoiseSigma: 5,
  },
  anchorGrids: [
    { cellsPerAxis: 24, anchorsPerCell: 2 },
    { cellsPerAxis: 12, anchorsPerCell: 6 },
  ],
  boxOutputName: 'Identity',
  logitOutputName: 'Identity_1',
  // The landmark model rejects false palms, so a low score costs only time.
  minScore: 0.2,
};

/** The same network at two thirds of the resolution. It takes under half the time, and misses small palms. */
const COARSE_DETECTOR_CONFIG: DetectorConfig = {
  ...DETECTOR_CONFIG,
  input: { ...DETECTOR_CONFIG.input, size: 128 },
  anchorGrids: [
    { cellsPerAxis: 16, anchorsPerCell: 2 },
    { cellsPerAxis: 8, anchorsPerCell: 6 },
  ],
  // A doubtful palm is left to the full detector, which locates it better.
  minScore: 0.4,
};

const LANDMARKER_CONFIG: LandmarkerConfig = {
  input: { size: 224, channelMeans: [0, 0, 0], divisor: 255, border: 'replicate', meteringScale: 0.5 },
  landmarkOutputName: 'Identity',
  presenceOutputName: 'Identity_1',
  minPresence: 0.75,
  minPresenceToRetry: 0.2,
  getCropRegion: getHandCrop,
  cropTolerance: { offset: 0.1, size: 0.25, rotationDegrees: 20 },
};

export interface HandModels {
  detector: Pick<Detector, 'detectObjects'>;
  coarseDetector: Pick<Detector, 'detectObjects'>;
  landmarker: Pick<Landmarker, 'findLandmarks'>;
}

export async function loadHandModels(loadModel: ModelLoader): Promise<HandModels> {
  return {
    detector: new Detector(await loadModel('palmDetector'), DETECTOR_CONFIG),
    coarseDetector: new Detector(await loadModel('coarsePalmDetector'), COARSE_DETECTOR_CONFIG),
    landmarker: new Landmarker(await loadModel('handLandmarks'), LANDMARKER_CONFIG),
  };
}
