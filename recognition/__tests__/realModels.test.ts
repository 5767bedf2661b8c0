import { loadNodeModel } from '@/dev/litert/loadNodeModel';
import { darkenToMean, renderImage, rollImage } from '@/scripts/evaluate/photos';
import { drawPortrait, type Portrait } from '@/test/drawPortrait';
import { OPEN_HAND, V_SIGN } from '@/test/handLandmarks';
import { buildImage } from '@/test/images';

import { getVerdict } from '../challenge/verdict';
import { ENROLMENT_SEARCH_TARGET } from '../enrolment/enrolment';
import { FrameAnalyzer } from '../FrameAnalyzer';
import type { FrameObservation } from '../FrameObservation';
import type { RgbaImage } from '../image/RgbaImage';
import type { ModelName } from '../inference/Model';
import { loadPipelineModels, type PipelineModels } from '../pipelineModels';

let models: PipelineModels;
let enrolmentObservation: FrameObservation;
let lastFrameModelNames: ModelName[] = [];

function renderPortrait(portrait: Portrait) {
  return renderImage(drawPortrait(portrait));
}

async function judgeLastFrame(images: RgbaImage[], requiredVSignCount: 1 | 2 = 1) {
  const challenge = { ownerSignatures: [enrolmentObservation.faces[0].signature], requiredVSignCount };
  const analyzer = new FrameAnalyzer(models);
  const verdicts = [];
  for (const image of images) {
    lastFrameModelNames = [];
    verdicts.push(getVerdict(await analyzer.analyzeFrame(image, challenge), challenge));
  }
  return verdicts.at(-1);
}

beforeAll(async () => {
  models = await loadPipelineModels(async (name) => {
    const model = await loadNodeModel(name);
    return {
      run(input) {
        lastFrameModelNames.push(name);
        return model.run(input);
      },
    };
  });
  enrolmentObservation = await new FrameAnalyzer(models).analyzeFrame(
    await renderPortrait({}),
    ENROLMENT_SEARCH_TARGET,
  );
});

test('measures one upright, frontal face during enrolment', () => {
  const withinFiveDegrees = expect.closeTo(0, -1);

  expect(enrolmentObservation.faces).toMatchObject([
    { size: expect.closeTo(0.35, 1), rollDegrees: withinFiveDegrees, yawDegrees: withinFiveDegrees },
  ]);
});

test.each<[string, string, Portrait, 1 | 2]>([
  ['the owner with a V-sign', 'hold', { hands: [V_SIGN] }, 1],
  ['the owner with an open hand', 'makeVSign', { hands: [OPEN_HAND] }, 1],
  ['one V-sign of two', 'makeVSign', { hands: [V_SIGN] }, 2],
  ['two V-signs of two', 'hold', { hands: [V_SIGN, V_SIGN] }, 2],
])('%s is %s', async (_, status, portrait, requiredVSignCount) => {
  expect(await judgeLastFrame([await renderPortrait(portrait)], requiredVSignCount)).toMatchObject({
    status,
  });
});

test('accepts the owner lying on one side and turns the photo upright', async () => {
  const image = await rollImage(await renderPortrait({ hands: [V_SIGN] }));

  expect(await judgeLastFrame([image])).toMatchObject({ status: 'hold', uprightQuarterTurns: 3 });
});

test('accepts the owner in a dark, noisy frame', async () => {
  const image = darkenToMean(await renderPortrait({ hands: [V_SIGN] }), 40);

  expect(await judgeLastFrame([image])).toMatchObject({ status: 'hold' });
});

test('reports a covered lens as too dark', async () => {
  expect(await judgeLastFrame([buildImage(48, 64, () => 0)])).toMatchObject({
    status: 'showFace',
    hint: 'tooDark',
  });
});

test('rejects a stranger who replaces the owner between two frames', async () => {
  const images = [
    await renderPortrait({ hands: [V_SIGN] }),
    await renderPortrait({ person: 'stranger', hands: [V_SIGN] }),
  ];

  expect(await judgeLastFrame(images)).toMatchObject({ status: 'notRecognized' });
});

test('a tracked frame checks identity and runs neither detector', async () => {
  const image = await renderPortrait({ hands: [V_SIGN] });

  await judgeLastFrame([image, image]);

  expect(lastFrameModelNames).toEqual(['faceLandmarks', 'faceEmbedding', 'handLandmarks']);
});
