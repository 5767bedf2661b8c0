import { Detector, type DetectorConfig } from '../inference/Detector';
import { Landmarker, type LandmarkerConfig } from '../inference/Landmarker';
import type { ModelLoader } from '../inference/Model';
import { getHandCrop } from './handGeometry';

/** The model is published at 192 pixels. A palm at arm's length needs fewer, at 30% less arithmetic. */
export const PALM_DETECTOR_INPUT_SIZE = 160;

const DETECTOR_CONFIG: DetectorConfig = {
  input: {
    size: PALM_DETECTOR_INPUT_SIZE,
    channelMeans: [0, 0, 0],
    divisor: 255,
    border: 'black',
    meteringScale: 1,
    denoiseSigma: 5,
  },
  anchorGrids: [
    { cellsPerAxis: PALM_DETECTOR_INPUT_SIZE / 8, anchorsPerCell: 2 },
    { cellsPerAxis: PALM_DETECTOR_INPUT_SIZE / 16, anchorsPerCell: 6 },
  ],
  boxOutputName: 'Identity',
  logitOutputName: 'Identity_1',
  // The landmark model rejects false palms, so a low score costs only time.
  minScore: 0.2,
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
  landmarker: Pick<Landmarker, 'findLandmarks'>;
}

export async function loadHandModels(loadModel: ModelLoader): Promise<HandModels> {
  return {
    detector: new Detector(await loadModel('palmDetector'), DETECTOR_CONFIG),
    landmarker: new Landmarker(await loadModel('handLandmarks'), LANDMARKER_CONFIG),
  };
}
