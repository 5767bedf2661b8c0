import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { RINGTONE_FILE_NAMES } from '../prebuild';
import { createTemporaryDirectory, listFiles, runExpo } from '../repository';

const HERMES_FILE_SIGNATURE = 'c61fbc03c103191f';
const BYTES_PER_MEGABYTE = 1_000_000;

const outputDirectory = createTemporaryDirectory();

const readOutput = (file) => readFileSync(path.join(outputDirectory, file));
const readJson = (file) => JSON.parse(readOutput(file).toString());

function formatTotalSize(files) {
  const byteCount = files.reduce((total, file) => total + statSync(path.join(outputDirectory, file)).size, 0);
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

beforeAll(() => runExpo(['export', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory]));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  let bundle;
  let assets;
  let sources;

  const getAssetFiles = (extension) =>
    assets.filter(({ ext }) => ext === extension).map((asset) => asset.path);

  function getAssetNames(extension) {
    const assetMap = Object.values(readJson('assetmap.json'));
    return getAssetFiles(extension)
      .map((file) => assetMap.find(({ fileHashes }) => fileHashes.includes(path.basename(file))))
      .map(({ name, type }) => `${name}.${type}`)
      .sort();
  }

  beforeAll(() => {
    ({ bundle, assets } = readJson('metadata.json').fileMetadata[platform]);
    ({ sources } = readJson(`${bundle}.map`));

    const extensions = [...new Set(assets.map(({ ext }) => ext))].sort();
    const sizes = extensions.map((extension) => `${extension} ${formatTotalSize(getAssetFiles(extension))}`);
    process.stdout.write(`${platform}: bytecode ${formatTotalSize([bundle])}, ${sizes.join(', ')}\n`);
  });

  test('is Hermes bytecode', () => {
    expect(readOutput(bundle).toString('hex', 0, 8)).toBe(HERMES_FILE_SIGNATURE);
  });

  test.each(['/index.ts', '/modules/frame-reader/FrameReader.ts', '/modules/system-alarm/SystemAlarm.ts'])(
    'holds %s',
    (source) => {
      expect(sources).toContain(source);
    },
  );

  test('holds no development or test code', () => {
    expect(sources.filter((source) => /^\/(dev|e2e|scripts|test)\/|__tests__/.test(source))).toEqual([]);
  });

  test('holds no browser library', () => {
    const browserLibrary = /node_modules\/(react-native-web|react-dom|@litertjs|idb-keyval)\//;

    expect(sources.filter((source) => browserLibrary.test(source))).toEqual([]);
  });

  test('holds every model', () => {
    const modelFileNames = listFiles('assets/models', '.tflite').map((file) => path.basename(file));

    expect(getAssetNames('tflite')).toEqual(modelFileNames.sort());
  });

  test('holds every ringtone', () => {
    expect(getAssetNames('wav')).toEqual(RINGTONE_FILE_NAMES);
  });

  test('holds only the three text fonts and Ionicons', () => {
    expect(getAssetNames('ttf')).toEqual([
      'Ionicons.ttf',
      'Nunito_600SemiBold.ttf',
      'Nunito_800ExtraBold.ttf',
      'ShantellSans_700Bold.ttf',
    ]);
  });
});
