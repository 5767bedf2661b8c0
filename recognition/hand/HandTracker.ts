import type { HandPose } from '../FrameObservation';
import { getImageRegion, type Point, QUARTER_TURN, type Region, scaleRegion } from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import { isSameObject } from '../inference/Detector';
import { getDetectedHandCrop, getHandCrop, getPalmBox, isSameHand } from './handGeometry';
import type { HandModels } from './handModels';
import { classifyHandPose, countVSigns } from './handPose';

/** Enough for two people. */
const MAX_HAND_COUNT = 4;

/** The detector misses a palm that fills the region that it searches. */
const NEAR_HAND_SCALE = 1.6;

/** A square of this many face sizes holds a hand raised on either side of the face. */
const AROUND_FACE_SCALE = 6;

export interface TrackedHand {
  landmarks: Point[];
  pose: HandPose;
}

/** The search of one frame. Each step appends to `hands`. */
interface HandSearch {
  image: RgbaImage;
  requiredVSignCount: number;
  hands: TrackedHand[];
}

function countMissingVSigns({ requiredVSignCount, hands }: HandSearch): number {
  return requiredVSignCount - countVSigns(hands);
}

/** Returns the regions to search, most likely first. They roll with the face: upright palms score best. */
function getSearchRegions(image: RgbaImage, faceBounds?: Region): Region[] {
  const rotation = Math.round((faceBounds?.rotation ?? 0) / QUARTER_TURN) * QUARTER_TURN;
  const wholeImage = getImageRegion(image, rotation);
  const aroundFace = faceBounds && scaleRegion(faceBounds, AROUND_FACE_SCALE);
  const isDistant = aroundFace !== undefined && aroundFace.size < wholeImage.size;
  return [
    wholeImage,
    scaleRegion(wholeImage, NEAR_HAND_SCALE),
    isDistant ? aroundFace : getImageRegion(image, rotation + QUARTER_TURN),
  ];
}

/** Finds distinct hands. It skips the detector while the last frame's hands show enough V-signs. */
export class HandTracker {
  private previousHands: TrackedHand[] = [];

  constructor(private readonly models: HandModels) {}

  /** Returns V-signs first. Searching stops once `requiredVSignCount` of them have been found. */
  async findHands(image: RgbaImage, requiredVSignCount: number, faceBounds?: Region): Promise<TrackedHand[]> {
    const search: HandSearch = { image, requiredVSignCount, hands: [] };
    for (const { landmarks, pose } of this.previousHands) {
      await this.examineCrop(search, getHandCrop(landmarks), pose);
    }
    await this.detectNewHands(search, getSearchRegions(image, faceBounds));
    // A hand at the lens hides the face, and its palm may be out of view.
    if (search.hands.length === 0 && !faceBounds) await this.examineCrop(search, getImageRegion(image));

    this.previousHands = search.hands
      .sort((first, second) => Number(second.pose === 'vSign') - Number(first.pose === 'vSign'))
      .slice(0, MAX_HAND_COUNT);
    return this.previousHands;
  }

  /**
   * Stops after one new hand, in any pose, per missing V-sign. A resting hand therefore cuts the search short
   * only once: in the next frame it is no longer new.
   */
  private async detectNewHands(search: HandSearch, regions: Region[]): Promise<void> {
    const sufficientHandCount = search.hands.length + countMissingVSigns(search);
    for (const region of regions) {
      if (search.hands.length >= sufficientHandCount) return;
      const palms = await this.models.detector.detectObjects(search.image, region);
      for (const palm of palms.slice(0, MAX_HAND_COUNT)) {
        const isKnown = search.hands.some(({ landmarks }) => isSameObject(getPalmBox(landmarks), palm));
        if (!isKnown) await this.examineCrop(search, getDetectedHandCrop(palm));
      }
    }
  }

  private async examineCrop(search: HandSearch, crop: Region, previousPose?: HandPose): Promise<void> {
    if (countMissingVSigns(search) === 0) return;
    const landmarks = await this.models.landmarker.findLandmarks(search.image, crop);
    if (landmarks && !search.hands.some((hand) => isSameHand(hand.landmarks, landmarks))) {
      search.hands.push({ landmarks, pose: classifyHandPose(landmarks, previousPose) });
    }
  }
}
