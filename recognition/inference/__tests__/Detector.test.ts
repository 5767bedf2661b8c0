import { buildImage } from '@/test/images';

import { getImageRegion, QUARTER_TURN } from '../../image/geometry';
import { Detector } from '../Detector';

const IMAGE = buildImage(100, 100);
const BOX_LENGTH = 6;

/** One input pixel is ten image pixels. The four anchors lie at 25 and 75 on each axis. */
function detectObjects(outputsByAnchor: Record<number, { logit: number; box: number[] }>, rotation = 0) {
  const logits = new Float32Array(4).fill(-10);
  const boxes = new Float32Array(4 * BOX_LENGTH);
  for (const [index, { logit, box }] of Object.entries(outputsByAnchor)) {
    logits[Number(index)] = logit;
    boxes.set(box, Number(index) * BOX_LENGTH);
  }
  const detector = new Detector(
    { run: async () => ({ boxes, logits }) },
    {
      input: { size: 10, channelMeans: [0, 0, 0], divisor: 255, border: 'black', meteringScale: 1 },
      anchorGrids: [{ cellsPerAxis: 2, anchorsPerCell: 1 }],
      boxOutputName: 'boxes',
      logitOutputName: 'logits',
      minScore: 0.5,
    },
  );
  return detector.detectObjects(IMAGE, getImageRegion(IMAGE, rotation));
}

const box = [0, 0, 4, 4, 1, -1];

function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('decodes a box relative to its anchor into image pixels', async () => {
  expect(await detectObjects({ 1: { logit: 0, box } })).toEqual([
    { score: 0.5, center: matchPoint(75, 25), size: 40, keypoints: [matchPoint(85, 15)] },
  ]);
});

test('maps a detection in a rotated region back to the image', async () => {
  const [{ center }] = await detectObjects({ 1: { logit: 0, box } }, QUARTER_TURN);

  expect(center).toEqual(matchPoint(75, 75));
});

test('drops a box below the minimum score', async () => {
  expect(await detectObjects({ 0: { logit: -0.01, box } })).toEqual([]);
});

test('averages overlapping boxes into one detection', async () => {
  const detections = await detectObjects({
    0: { logit: 2, box: [2, 0, 4, 4, 0, 0] },
    1: { logit: 2, box: [-2, 0, 4, 4, 0, 0] },
  });

  expect(detections).toMatchObject([{ center: matchPoint(50, 25) }]);
});

test('returns separate objects in descending order of score', async () => {
  const detections = await detectObjects({ 0: { logit: 1, box }, 3: { logit: 2, box } });

  expect(detections.map(({ center }) => center)).toEqual([matchPoint(75, 75), matchPoint(25, 25)]);
});
