import {
  convertToDegrees,
  getAngleBetween,
  getDistance,
  getRegionPoint,
  type Point,
  type Region,
} from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import type { Model } from './Model';
import { type InputFormat, RegionModel } from './RegionModel';

/** In image pixels. `z` grows away from the camera. */
export interface Landmark extends Point {
  z: number;
}

export interface LandmarkerConfig {
  input: InputFormat;
  landmarkOutputName: string;
  presenceOutputName: string;
  /** The object is present when the presence output is at least this value. */
  minPresence: number;
  /** From this value up to `minPresence`, a first pass is doubtful. */
  minPresenceToRetry: number;
  /** Returns the crop in which the model expects an object with these landmarks. */
  getCropRegion(landmarks: readonly Landmark[]): Region;
  /** How far a crop may differ from the expected one. `offset` and `size` are fractions of its side. */
  cropTolerance: { offset: number; size: number; rotationDegrees: number };
}

/** Runs and decodes a MediaPipe landmark model. */
export class Landmarker {
  private readonly model: RegionModel;

  constructor(
    model: Model,
    private readonly config: LandmarkerConfig,
  ) {
    this.model = new RegionModel(model, config.input);
  }

  /**
   * Returns the landmarks of the object in `region`, or null when it holds none. An imprecise detection or a
   * movement since the last frame distorts them, so a doubtful result or a crop that proves to fit badly gets
   * a second pass on the corrected crop.
   */
  async findLandmarks(image: RgbaImage, region: Region): Promise<Landmark[] | null> {
    const { minPresenceToRetry, minPresence } = this.config;
    const firstPass = await this.runPass(image, region);
    if (firstPass.presence < minPresenceToRetry) return null;

    const expectedRegion = this.config.getCropRegion(firstPass.landmarks);
    if (firstPass.presence >= minPresence && this.isWithinTolerance(region, expectedRegion))
      return firstPass.landmarks;
    const secondPass = await this.runPass(image, expectedRegion);
    return secondPass.presence >= minPresence ? secondPass.landmarks : null;
  }

  private async runPass(
    image: RgbaImage,
    region: Region,
  ): Promise<{ landmarks: Landmark[]; presence: number }> {
    const { input, landmarkOutputName, presenceOutputName } = this.config;
    const outputs = await this.model.run(image, region);
    const values = outputs[landmarkOutputName];
    const landmarks = Array.from({ length: values.length / 3 }, (_, index) => {
      const { x, y } = getRegionPoint(
        region,
        values[3 * index] / input.size - 0.5,
        values[3 * index + 1] / input.size - 0.5,
      );
      return { x, y, z: (values[3 * index + 2] / input.size) * region.size };
    });
    return { landmarks, presence: outputs[presenceOutputName][0] };
  }

  private isWithinTolerance(actual: Region, expected: Region): boolean {
    const { offset, size, rotationDegrees } = this.config.cropTolerance;
    return (
      getDistance(actual.center, expected.center) <= offset * expected.size &&
      Math.abs(actual.size - expected.size) <= size * expected.size &&
      convertToDegrees(getAngleBetween(actual.rotation, expected.rotation)) <= rotationDegrees
    );
  }
}
