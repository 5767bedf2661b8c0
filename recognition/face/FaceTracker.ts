import type { SearchTarget } from '../FrameObservation';
import { getImageRegion, QUARTER_TURN, type Region, scaleRegion } from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import { clusterDetections, type Detection, isSameObject } from '../inference/Detector';
import type { Landmark } from '../inference/Landmarker';
import { getAlignedCrop, getDetectedFaceCrop, getFaceBounds, getFaceCrop } from './faceGeometry';
import type { FaceModels } from './faceModels';
import { createSignature, type FaceSignature, matchesAnySignature } from './signature';

const MAX_FACE_COUNT = 3;

/** Below this score a detection may be a rolled face with misplaced eyes. */
const CONFIDENT_SCORE = 0.85;

/** Below this score a second face is usually an ear or a chin, which must not interrupt enrolment. */
const MIN_SECOND_FACE_SCORE = 0.75;

/** The detector misses a face that is tiny in the region that it searches, or that fills it. */
const DISTANT_FACE_SCALE = 0.55;
const NEAR_FACE_SCALE = 1.8;

export interface TrackedFace {
  landmarks: Landmark[];
  bounds: Region;
  signature: FaceSignature;
}

/** The detector tolerates 45° of roll, so three more quarter turns cover every roll. */
function getFallbackRegions(image: RgbaImage): Region[] {
  return [
    ...[1, 2, 3].map((turnCount) => getImageRegion(image, turnCount * QUARTER_TURN)),
    ...[DISTANT_FACE_SCALE, NEAR_FACE_SCALE].map((scale) => scaleRegion(getImageRegion(image), scale)),
  ];
}

function isEnrolling({ requiredVSignCount }: SearchTarget): boolean {
  return requiredVSignCount === 0;
}

function isStranger({ signature }: TrackedFace, { ownerSignatures }: SearchTarget): boolean {
  return ownerSignatures.length > 0 && !matchesAnySignature(signature, ownerSignatures);
}

/** Finds faces. It skips the detector while the owner stays in place, but checks identity on every frame. */
export class FaceTracker {
  private previousFace?: TrackedFace;

  constructor(private readonly models: FaceModels) {}

  /** Returns the owner's face alone if it is found, and otherwise every face, largest first. */
  async findFaces(image: RgbaImage, target: SearchTarget): Promise<TrackedFace[]> {
    const followedFace = await this.followFace(image, target);
    const faces = followedFace ? [followedFace] : await this.searchImage(image, target);
    this.previousFace = faces.at(0);
    return faces;
  }

  private async followFace(image: RgbaImage, target: SearchTarget): Promise<TrackedFace | null> {
    if (isEnrolling(target) || !this.previousFace || isStranger(this.previousFace, target)) return null;
    const face = await this.measureFace(image, getFaceCrop(this.previousFace.landmarks), target);
    return face && !isStranger(face, target) ? face : null;
  }

  private async searchImage(image: RgbaImage, target: SearchTarget): Promise<TrackedFace[]> {
    const faces: TrackedFace[] = [];
    for (const detection of await this.detectFaces(image, target)) {
      const face = await this.measureFace(image, getDetectedFaceCrop(detection), target);
      if (!face) continue;
      if (matchesAnySignature(face.signature, target.ownerSignatures)) return [face];
      const isCredible = faces.length === 0 || detection.score >= MIN_SECOND_FACE_SCORE;
      if (isCredible && !faces.some(({ bounds }) => isSameObject(bounds, face.bounds))) faces.push(face);
    }
    return faces.sort((first, second) => second.bounds.size - first.bounds.size);
  }

  private async detectFaces(image: RgbaImage, target: SearchTarget): Promise<Detection[]> {
    const detections = await this.models.detector.detectObjects(image, getImageRegion(image));
    const isConfident = detections.some(({ score }) => score >= CONFIDENT_SCORE);
    // An upright stranger must not hide an owner who is lying down or further away.
    const followsStranger = this.previousFace !== undefined && isStranger(this.previousFace, target);
    if (!isConfident || followsStranger) {
      for (const region of getFallbackRegions(image)) {
        detections.push(...(await this.models.detector.detectObjects(image, region)));
      }
    }
    return clusterDetections(detections)
      .slice(0, MAX_FACE_COUNT)
      .map(([best]) => best);
  }

  private async measureFace(
    image: RgbaImage,
    crop: Region,
    target: SearchTarget,
  ): Promise<TrackedFace | null> {
    const landmarks = await this.models.landmarker.findLandmarks(image, crop);
    if (!landmarks) return null;
    const embedding = await this.embedFace(image, getAlignedCrop(landmarks), target);
    return { landmarks, bounds: getFaceBounds(landmarks), signature: createSignature(embedding) };
  }

  /** Averaging with the mirror image separates people better, but only enrolment has time for it. */
  private async embedFace(image: RgbaImage, crop: Region, target: SearchTarget): Promise<Float32Array> {
    const { embedding } = await this.models.embedder.run(image, crop);
    if (!isEnrolling(target)) return embedding;
    const { embedding: mirroredEmbedding } = await this.models.embedder.runMirrored(image, crop);
    return embedding.map((value, index) => (value + mirroredEmbedding[index]) / 2);
  }
}
