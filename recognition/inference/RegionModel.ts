import { measureExposure } from '../image/exposure';
import { type Region, scaleRegion } from '../image/geometry';
import type { RgbaImage } from '../image/RgbaImage';
import { blurTensor, CHANNEL_COUNT, mirrorTensor, sampleRegion, type TensorFormat } from '../image/tensor';
import type { Model, ModelOutputs } from './Model';

const DENOISE_BELOW_BRIGHTNESS = 65;

export interface InputFormat extends TensorFormat {
  /** The central fraction of the region's side on which exposure is measured. */
  meteringScale: number;
  /** The blur, in input pixels, that suppresses sensor noise in a dark region. Default: none. */
  denoiseSigma?: number;
}

/** Runs a model on a region of an image, reusing its input buffers. Calls must not overlap. */
export class RegionModel {
  private readonly input: Float32Array<ArrayBuffer>;
  private blurScratch?: Float32Array;

  constructor(
    private readonly model: Model,
    private readonly format: InputFormat,
  ) {
    this.input = new Float32Array(format.size * format.size * CHANNEL_COUNT);
  }

  run(image: RgbaImage, region: Region): Promise<ModelOutputs> {
    this.fillInput(image, region);
    return this.model.run(this.input);
  }

  runMirrored(image: RgbaImage, region: Region): Promise<ModelOutputs> {
    this.fillInput(image, region);
    mirrorTensor(this.input, this.format.size);
    return this.model.run(this.input);
  }

  private fillInput(image: RgbaImage, region: Region): void {
    const { size, meteringScale, denoiseSigma } = this.format;
    const { brightness, gain } = measureExposure(image, scaleRegion(region, meteringScale));
    sampleRegion(image, region, gain, this.format, this.input);
    if (denoiseSigma && brightness < DENOISE_BELOW_BRIGHTNESS) {
      this.blurScratch ??= new Float32Array(this.input.length);
      blurTensor(this.input, size, denoiseSigma, this.blurScratch);
    }
  }
}
