import type { Asset } from 'expo-asset';
import type { TfliteModel } from 'react-native-fast-tflite';

import { loadTfliteModel } from '../tfliteModel';

const LOCAL_URI = 'file:///cache/model.tflite';

function createAsset(localUri: string | null = LOCAL_URI) {
  return { name: 'model', uri: 'assets_models_model', downloadAsync: async () => ({ localUri }) } as Asset;
}

/** Like the library, it reuses its output buffers and accepts an input of any size. */
function createNativeLoader() {
  const sum = new Float32Array(1);
  const product = new Float32Array(1);
  const model: Pick<TfliteModel, 'inputs' | 'outputs' | 'run'> = {
    inputs: [{ name: 'pair', dataType: 'float32', shape: [1, 2] }],
    outputs: ['sum', 'product'].map((name) => ({ name, dataType: 'float32', shape: [1] })),
    async run([buffer]) {
      const [first, second] = new Float32Array(buffer);
      return [sum.fill(first + second).buffer, product.fill(first * second).buffer];
    },
  };
  return jest.fn().mockResolvedValue(model);
}

test("loads the asset's local file on the CPU", async () => {
  const loadNativeModel = createNativeLoader();

  await loadTfliteModel(createAsset(), loadNativeModel);

  expect(loadNativeModel).toHaveBeenCalledWith({ url: LOCAL_URI }, []);
});

test('rejects an asset that has no local file', async () => {
  await expect(loadTfliteModel(createAsset(null), createNativeLoader())).rejects.toThrow('no localUri');
});

test('returns outputs by tensor name', async () => {
  const model = await loadTfliteModel(createAsset(), createNativeLoader());

  const outputs = await model.run(Float32Array.of(2, 3));

  expect(outputs).toEqual({ sum: Float32Array.of(5), product: Float32Array.of(6) });
});

test('keeps the outputs of one run intact after the next', async () => {
  const model = await loadTfliteModel(createAsset(), createNativeLoader());
  const firstOutputs = await model.run(Float32Array.of(2, 3));

  await model.run(Float32Array.of(7, 8));

  expect(firstOutputs.sum[0]).toBe(5);
});

test.each([
  ['of the wrong length', new Float32Array(3)],
  ['that is a view of a larger buffer', new Float32Array(4).subarray(2)],
  ['that fills only part of its buffer', new Float32Array(2).subarray(1)],
])('rejects an input %s', async (_, input) => {
  const model = await loadTfliteModel(createAsset(), createNativeLoader());

  await expect(model.run(input)).rejects.toThrow('input must fill a buffer of 8 bytes');
});
