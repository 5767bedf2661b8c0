import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { ENROLMENT_SEARCH_TARGET } from '@/recognition/enrolment/enrolment';
import { type Model, MODEL_NAMES, type ModelName } from '@/recognition/inference/Model';
import { buildImage } from '@/test/images';

import { ModelRecognizer } from '../ModelRecognizer';

const IMAGE = buildImage(4, 4);
const NO_DETECTIONS = { regressors: new Float32Array(16), classificators: Float32Array.of(-10) };

function createRecognizer(run: Model['run'] = async () => NO_DETECTIONS) {
  const loadModel = jest.fn(async (_name: ModelName) => ({ run }));
  return { recognizer: new ModelRecognizer(loadModel), loadModel };
}

function analyzeImage(recognizer: ModelRecognizer, image = IMAGE) {
  return recognizer.createTracker().analyzeFrame(image, ENROLMENT_SEARCH_TARGET);
}

test('loads each model once for concurrent and later callers', async () => {
  const { recognizer, loadModel } = createRecognizer();

  await Promise.all([recognizer.loadModels(), recognizer.loadModels()]);
  await analyzeImage(recognizer);

  expect(loadModel.mock.calls.flat()).toEqual(MODEL_NAMES);
});

test('loads again after a failed load', async () => {
  const { recognizer, loadModel } = createRecognizer();
  loadModel.mockRejectedValueOnce(new Error('out of memory'));
  await expect(recognizer.loadModels()).rejects.toThrow('out of memory');

  await expect(analyzeImage(recognizer)).resolves.toMatchObject({ faces: [] });
});

test('lets a pending timer run between two models', async () => {
  const events: string[] = [];
  const recognizer = new ModelRecognizer(async () => {
    events.push('load');
    setTimeout(() => events.push('timer'), 0);
    return { run: async () => NO_DETECTIONS };
  });

  await recognizer.loadModels();

  expect(events.slice(0, 3)).toEqual(['load', 'timer', 'load']);
});

test("one tracker's frame never overwrites the input of another's", async () => {
  const inputValues = new Set<number>();
  const { recognizer } = createRecognizer(async (input) => {
    await waitForImmediate();
    inputValues.add(input[0]);
    return NO_DETECTIONS;
  });

  await Promise.all(
    [0, 255].map((gray) =>
      analyzeImage(
        recognizer,
        buildImage(4, 4, () => gray),
      ),
    ),
  );

  expect([...inputValues]).toEqual([-1, 1]);
});

test('analyzes the next frame after a model fails', async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error('invoke failed')).mockResolvedValue(NO_DETECTIONS);
  const { recognizer } = createRecognizer(run);
  await expect(analyzeImage(recognizer)).rejects.toThrow('invoke failed');

  await expect(analyzeImage(recognizer)).resolves.toMatchObject({ faces: [] });
});

test('rejects an image whose byte count does not match its size', async () => {
  const { recognizer } = createRecognizer();

  await expect(analyzeImage(recognizer, { ...IMAGE, width: 5 })).rejects.toThrow('64 bytes for 5×4');
});
