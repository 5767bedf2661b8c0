import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadNodeModel } from '@/dev/litert/loadNodeModel';
import { loadPipelineModels, type PipelineModels } from '@/recognition/pipelineModels';
import { drawPortrait } from '@/test/drawPortrait';
import { OPEN_HAND, V_SIGN } from '@/test/handLandmarks';

import { evaluateFaces } from '../evaluateFaces';
import { evaluateGestures } from '../evaluateGestures';

const directory = mkdtempSync(join(tmpdir(), 'evaluate-'));
let models: PipelineModels;

function writeManifest(...lines: string[]) {
  writeFileSync(join(directory, 'manifest.csv'), lines.join('\n'));
}

beforeAll(async () => {
  jest.spyOn(console, 'log').mockImplementation();
  models = await loadPipelineModels(loadNodeModel);
  await drawPortrait({ hands: [V_SIGN] })
    .resize(320)
    .toFile(join(directory, 'v.png'));
  await drawPortrait({ hands: [OPEN_HAND] })
    .resize(320)
    .toFile(join(directory, 'open.png'));
  await drawPortrait().extract({ left: 0, top: 0, width: 8, height: 8 }).toFile(join(directory, 'wall.png'));
});

afterAll(() => rmSync(directory, { recursive: true }));

test('counts a missed V-sign against recall', async () => {
  writeManifest('file,expected_v', 'v.png,yes', 'open.png,yes');

  expect(await evaluateGestures(models, directory)).toMatchObject({ recall: 0.5 });
});

test('counts an undetected face as a rejection in each of its pairs', async () => {
  writeManifest('file,subject,source_repo', 'v.png,a,drawn', 'open.png,a,drawn', 'wall.png,a,drawn');

  expect(await evaluateFaces(models.face, directory)).toMatchObject({ ownerAcceptRate: 1 / 3 });
});

test.each([
  ['has no rows', ['file,expected_v']],
  ['has no column named expected_v', ['file', 'v.png']],
  ['lists absent.png, which does not exist', ['file,expected_v', 'absent.png,yes']],
  ['manifest.csv is not a readable image', ['file,expected_v', 'manifest.csv,yes']],
  ['received "maybe"', ['file,expected_v', 'v.png,maybe']],
])('rejects a manifest with the message: %s', async (message, lines) => {
  writeManifest(...lines);

  await expect(evaluateGestures(models, directory)).rejects.toThrow(message);
});

test('rejects a directory with no manifest', async () => {
  await expect(evaluateGestures(models, join(directory, 'absent'))).rejects.toThrow(
    'manifest.csv does not exist',
  );
});
