import { readFileSync } from 'node:fs';

interface WeightEntry {
  name: string;
  shape: number[];
  /** Present when each value is stored as one byte; otherwise values are float32. */
  quantization?: { scale: number; min: number };
}

export interface Weight {
  shape: readonly number[];
  values: Float32Array;
}

/** `specifier` is a package name followed by a path inside the package. */
export function readPackageFile(specifier: string): Buffer {
  return readFileSync(require.resolve(specifier));
}

/** Reads the TensorFlow.js weights in `<specifier>.bin`, by name. */
export function readPackageWeights(specifier: string): Record<string, Weight> {
  const manifestText = readPackageFile(`${specifier}-weights_manifest.json`).toString();
  const [{ weights: entries }] = JSON.parse(manifestText) as [{ weights: WeightEntry[] }];
  const bytes = readPackageFile(`${specifier}.bin`);

  const weights: Record<string, Weight> = {};
  let byteOffset = 0;
  for (const { name, shape, quantization } of entries) {
    const values = new Float32Array(shape.reduce((product, size) => product * size)).map((_, index) =>
      quantization
        ? bytes[byteOffset + index] * quantization.scale + quantization.min
        : bytes.readFloatLE(byteOffset + 4 * index),
    );
    weights[name] = { shape, values };
    byteOffset += quantization ? values.length : values.byteLength;
  }
  return weights;
}
