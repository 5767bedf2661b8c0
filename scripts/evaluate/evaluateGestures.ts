import { type Challenge, getVerdict } from '@/recognition/challenge/verdict';
import { FrameAnalyzer } from '@/recognition/FrameAnalyzer';
import type { RgbaImage } from '@/recognition/image/RgbaImage';
import type { PipelineModels } from '@/recognition/pipelineModels';

import { type ManifestRow, readManifest } from './manifest';
import { blurImage, type Condition, darkenToMean, readPhoto, rollImage } from './photos';
import { printTallies, Tally } from './Tally';

const EXPECTED_V_VALUES = ['yes', 'no', 'unspecified'];
const DARK_MEAN_BRIGHTNESS = 40;

type GestureRow = ManifestRow<'expected_v'>;

interface GestureRates {
  recall: number;
  falseAcceptRate: number;
  /** Photos of one V-sign (`two_v_hands` is 0) that pass the two-hand challenge. */
  doubleCountedHands: number;
}

export type GestureReport = GestureRates & Record<'rolled' | 'dark' | 'blurred', GestureRates>;

async function passesChallenge(
  analyzer: FrameAnalyzer,
  image: RgbaImage,
  requiredVSignCount: 1 | 2,
): Promise<boolean> {
  const challenge: Challenge = { ownerSignatures: [], requiredVSignCount };
  return getVerdict(await analyzer.analyzeFrame(image, challenge), challenge).status === 'hold';
}

async function evaluateCondition(
  models: PipelineModels,
  rows: GestureRow[],
  title: string,
  applyCondition: Condition,
): Promise<GestureRates> {
  const totals = {
    recall: new Tally(),
    falseAccepts: new Tally(),
    twoHandRecall: new Tally(),
    oneHandAsTwo: new Tally(),
  };
  const classTallies = new Map(rows.map((row) => [row.label ?? row.expected_v, new Tally()]));
  for (const row of rows) {
    const image = await applyCondition(await readPhoto(row.path));
    const analyzer = new FrameAnalyzer(models);
    const isAccepted = await passesChallenge(analyzer, image, 1);
    classTallies.get(row.label ?? row.expected_v)?.addTrial(isAccepted);
    if (row.expected_v === 'no') totals.falseAccepts.addTrial(isAccepted);
    if (row.expected_v !== 'yes') continue;

    totals.recall.addTrial(isAccepted);
    // The analyzer now follows the first hand while it searches for a second, which invites a duplicate.
    if (row.two_v_hands === '0') totals.oneHandAsTwo.addTrial(await passesChallenge(analyzer, image, 2));
    if (row.two_v_hands === '1') totals.twoHandRecall.addTrial(await passesChallenge(analyzer, image, 2));
  }

  printTallies(`${title}: accepted as a V-sign`, [...classTallies, ...Object.entries(totals)]);
  return {
    recall: totals.recall.getRate(),
    falseAcceptRate: totals.falseAccepts.getRate(),
    doubleCountedHands: totals.oneHandAsTwo.acceptedCount,
  };
}

/**
 * Judges each photo as a single untracked frame, and prints a table per condition. `degradedPhotos: 'vSigns'`
 * halves the run time by leaving the degraded conditions without a false accept rate.
 */
export async function evaluateGestures(
  models: PipelineModels,
  directory: string,
  degradedPhotos: 'all' | 'vSigns' = 'all',
): Promise<GestureReport> {
  const rows = readManifest(directory, ['expected_v']);
  const invalidRow = rows.find((row) => !EXPECTED_V_VALUES.includes(row.expected_v));
  if (invalidRow) {
    throw new Error(
      `expected_v of ${invalidRow.file} must be one of ${EXPECTED_V_VALUES.join(', ')}; received "${invalidRow.expected_v}"`,
    );
  }
  const degradedRows = rows.filter((row) => degradedPhotos === 'all' || row.expected_v === 'yes');
  return {
    ...(await evaluateCondition(models, rows, 'Original', (image) => image)),
    rolled: await evaluateCondition(models, degradedRows, 'Rolled', rollImage),
    dark: await evaluateCondition(models, degradedRows, 'Dark', (image) =>
      darkenToMean(image, DARK_MEAN_BRIGHTNESS),
    ),
    blurred: await evaluateCondition(models, degradedRows, 'Blurred', blurImage),
  };
}
