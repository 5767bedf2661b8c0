import type { HandPose } from '../FrameObservation';
import { getDetectedHandCrop, getHandCrop, getPalmBox } from './handGeometry';
import type { HandModels } from './handModels';
import { classifyHandPose } from './handPose';
import { getImageRegion, type Point, type Region, scaleRegion } from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import { isSameObject } from '../inference/Detector';

/** Enough for two people. */
const MAX_HAND_COUNT = 4;

/** The detector misses a palm that fills the region that it searches. */
const NEAR_HAND_SCALE = 1.6;

/** A square of this many face sizes holds a hand raised on either side of the face. */
const BESIDE_FACE_SCALE = 6;

export interface TrackedHand {
  landmarks: Point[];
  pose: HandPose;
}

function countVSigns(hands: readonly TrackedHand[]): number {
  return hands.filter(({ pose }) => pose === 'vSign').length;
}

/** Returns the regions to search, most likely first. */
function getSearchRegions(image: RgbaImage, faceBounds?: Region): Region[] {
  const quarter = Math.round((faceBounds?.rotation ?? 0) / (Math.PI / 2)) * (Math.PI / 2);
  const imageRegion = getImageRegion(image, quarter);
  const besideFace = faceBounds && scaleRegion(faceBounds, BESIDE_FACE_SCALE);
  const third =
    besideFace && besideFace.size < imageRegion.size
      ? besideFace
      : { ...imageRegion, rotation: quarter + Math.PI / 2 };
  return [imageRegion, scaleRegion(imageRegion, NEAR_HAND_SCALE), third];
}

/** Finds distinct hands, skipping the detector while the hands from the last frame show enough V-signs. */
export class HandTracker {
  private previousHands: TrackedHand[] = [];

  constructor(private readonly models: HandModels) {}

  async findHands(image: RgbaImage, requiredVSignCount: number, faceBounds?: Region): Promise<TrackedHand[]> {
    const hands: TrackedHand[] = [];
    const isSatisfied = (): boolean => countVSigns(hands) >= requiredVSignCount;
    const addHand = async (crop: Region, previousPose?: HandPose): Promise<void> => {
      const landmarks = await this.models.landmarker.findLandmarks(image, crop);
      if (!landmarks || hands.some((hand) => isSameObject(getPalmBox(hand.landmarks), getPalmBox(landmarks))))
        return;
      hands.push({ landmarks, pose: classifyHandPose(landmarks, previousPose) });
    };

    for (const { landmarks, pose } of this.previousHands) {
      if (!isSatisfied()) await addHand(getHandCrop(landmarks), pose);
    }
    const enough = hands.length + requiredVSignCount - countVSigns(hands);
    for (const region of getSearchRegions(image, faceBounds)) {
      if (hands.length >= enough) break;
      const palms = await this.models.detector.detectObjects(image, region);
      for (const palm of palms.slice(0, MAX_HAND_COUNT)) {
        const isKnown = hands.some(({ landmarks }) => isSameObject(getPalmBox(landmarks), palm));
        if (!isKnown && !isSatisfied()) await addHand(getDetectedHandCrop(palm));
      }
    }

    hands.sort((first, second) => countVSigns([second]) - countVSigns([first]));
    this.previousHands = hands.slice(0, MAX_HAND_COUNT);
    return hands;
  }
}
