import type { SearchTarget } from '../FrameObservation';
import { getAlignedCrop, getDetectedFaceCrop, getFaceBounds, getFaceCrop } from './faceGeometry';
import type { FaceModels } from './faceModels';
import { createSignature, type FaceSignature, matchesAnySignature } from './signature';
import { getImageRegion, type Region, scaleRegion } from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import { clusterDetections, type Detection, isSameObject } from '../inference/Detector';
import type { Landmark } from '../inference/Landmarker';

const MAX_FACE_COUNT = 3;

/** Below this score a detection may be a rolled face with misplaced eyes. */
const CONFIDENT_SCORE = 0.85;

/** The detector misses faces narrower than about an eighth of the region that it searches. */
const DISTANT_FACE_SCALE = 0.55;

export interface TrackedFace {
  landmarks: Landmark[];
  bounds: Region;
  signature: FaceSignature;
}

/** The detector tolerates about 45° of roll, so the other three quarter turns cover every roll. */
function getFallbackRegions(region: Region): Region[] {
  return [
    ...[1, 2, 3].map((turnCount) => ({ ...region, rotation: region.rotation + (turnCount * Math.PI) / 2 })),
    scaleRegion(region, DISTANT_FACE_SCALE),
  ];
}

/** Finds faces, skipping the detector while the face from the last frame is still the owner's. */
export class FaceTracker {
  private previousFace?: TrackedFace;

  constructor(private readonly models: FaceModels) {}

  /** Returns the owner's face alone if it is in view, and otherwise every face, largest first. */
  async findFaces(image: RgbaImage, target: SearchTarget): Promise<TrackedFace[]> {
    const followedFace = await this.followFace(image, target);
    const faces = followedFace ? [followedFace] : await this.searchImage(image, target.ownerSignatures);
    this.previousFace = faces.at(0);
    return faces;
  }

  private async followFace(
    image: RgbaImage,
    { ownerSignatures, requiredVSignCount }: SearchTarget,
  ): Promise<TrackedFace | null> {
    const isEnrolling = requiredVSignCount === 0;
    const isAccepted = ({ signature }: TrackedFace): boolean =>
      ownerSignatures.length === 0 || matchesAnySignature(signature, ownerSignatures);
    if (isEnrolling || !this.previousFace || !isAccepted(this.previousFace)) return null;

    const face = await this.measureFace(image, getFaceCrop(this.previousFace.landmarks));
    return face && isAccepted(face) ? face : null;
  }

  private async searchImage(
    image: RgbaImage,
    ownerSignatures: readonly FaceSignature[],
  ): Promise<TrackedFace[]> {
    let faces: TrackedFace[] = [];
    const region = getImageRegion(image);
    const detections: Detection[] = [];
    for (const searchRegions of [[region], getFallbackRegions(region)]) {
      const measuredDetections = new Set(detections);
      for (const searchRegion of searchRegions) {
        detections.push(...(await this.models.detector.detectObjects(image, searchRegion)));
      }
      const bestDetections = clusterDetections(detections)
        .slice(0, MAX_FACE_COUNT)
        .map(([best]) => best);
      for (const detection of bestDetections.filter((best) => !measuredDetections.has(best))) {
        const face = await this.measureFace(image, getDetectedFaceCrop(detection));
        if (!face) continue;
        if (matchesAnySignature(face.signature, ownerSignatures)) return [face];
        faces = [...faces.filter(({ bounds }) => !isSameObject(bounds, face.bounds)), face];
      }
      if (ownerSignatures.length === 0 && faces.length > 0 && bestDetections[0].score >= CONFIDENT_SCORE)
        break;
    }
    return faces.sort((first, second) => second.bounds.size - first.bounds.size);
  }

  private async measureFace(image: RgbaImage, crop: Region): Promise<TrackedFace | null> {
    const landmarks = await this.models.landmarker.findLandmarks(image, crop);
    if (!landmarks) return null;
    const { embedding } = await this.models.embedder.run(image, getAlignedCrop(landmarks));
    return { landmarks, bounds: getFaceBounds(landmarks), signature: createSignature(embedding) };
  }
}
