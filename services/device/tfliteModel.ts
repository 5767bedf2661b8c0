import type { Asset } from 'expo-asset';
import type { loadTensorflowModel } from 'react-native-fast-tflite';

import type { Model } from '@/recognition/inference/Model';

/** Loads a bundled model with react-native-fast-tflite, whose loader is passed as `loadNativeModel`. */
export async function loadTfliteModel(
  asset: Asset,
  loadNativeModel: typeof loadTensorflowModel,
): Promise<Model> {
  // In an Android release build an asset is a resource, which the library cannot open. This copies it to a
  // file without using the network.
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);

  // No delegate means the CPU. A hardware delegate that rejects a model throws instead of falling back.
  const model = await loadNativeModel({ url: localUri }, []);
  const inputByteLength = model.inputs[0].shape.reduce(
    (product, size) => product * size,
    Float32Array.BYTES_PER_ELEMENT,
  );
  const outputNames = model.outputs.map(({ name }) => name);

  return {
    async run({ buffer, byteLength }) {
      // Given a buffer of another size, the library silently runs on the previous input.
      if (byteLength !== inputByteLength || buffer.byteLength !== inputByteLength) {
        throw new RangeError(
          `input must fill a buffer of ${inputByteLength} bytes; received ${byteLength} of ${buffer.byteLength}`,
        );
      }
      const outputBuffers = await model.run([buffer]);
      // The next run overwrites these buffers, so they are copied.
      return Object.fromEntries(
        outputNames.map((name, index) => [name, new Float32Array(outputBuffers[index].slice(0))]),
      );
    },
  };
}
