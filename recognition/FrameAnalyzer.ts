import { getYawDegrees } from './face/faceGeometry';
import { FaceTracker, type TrackedFace } from './face/FaceTracker';
import type { FaceObservation, FrameObservation, SearchTarget } from './FrameObservation';
import { HandTracker, type TrackedHand } from './hand/HandTracker';
import { measureExposure } from './image/exposure';
import { convertToDegrees, getDistance, getImageRegion } from './image/geometry';
import type { RgbaImage } from './image/RgbaImage';
import type { PipelineModels } from './pipelineModels';

/** The eyes, nose and mouth lie within this fraction of the face's size from its center. */
const FACE_FEATURE_RADIUS = 0.33;

function validateImage({ data, width, height }: RgbaImage): void {
  if (data.length === 0 || data.length !== width * height * 4) {
    throw new RangeError(
      `image must have at least one pixel and 4 bytes per pixel; received ${data.length} bytes for ${width}×${height}`,
    );
  }
}

function describeFace({ signature, bounds, landmarks }: TrackedFace, image: RgbaImage): FaceObservation {
  return {
    signature,
    size: bounds.size / Math.min(image.width, image.height),
    rollDegrees: convertToDegrees(bounds.rotation),
    yawDegrees: getYawDegrees(landmarks),
  };
}

function isCoveringFace(hand: TrackedHand, { bounds }: TrackedFace): boolean {
  return hand.landmarks.some(
    (point) => getDistance(point, bounds.center) < FACE_FEATURE_RADIUS * bounds.size,
  );
}

/** Measures consecutive frames. Calls must not overlap, even on two analyzers that share `models`. */
export class FrameAnalyzer {
  private readonly faceTracker: FaceTracker;
  private readonly handTracker: HandTracker;

  constructor(models: PipelineModels) {
    this.faceTracker = new FaceTracker(models.face);
    this.handTracker = new HandTracker(models.hand);
  }

  async analyzeFrame(image: RgbaImage, target: SearchTarget): Promise<FrameObservation> {
    validateImage(image);
    const faces = await this.faceTracker.findFaces(image, target);
    const hands = await this.handTracker.findHands(image, target.requiredVSignCount, faces.at(0)?.bounds);
    const meteredRegions = [getImageRegion(image), ...faces.map(({ bounds }) => bounds)];
    return {
      brightness: Math.max(...meteredRegions.map((region) => measureExposure(image, region).brightness)),
      faces: faces.map((face) => describeFace(face, image)),
      hands: hands.map((hand) => ({
        pose: hand.pose,
        coversFace: faces.some((face) => isCoveringFace(hand, face)),
      })),
    };
  }
}
