import { ENROLMENT_SEARCH_TARGET } from '@/recognition/enrolment/enrolment';
import { type FaceSignature, matchesAnySignature } from '@/recognition/face/signature';
import type { RgbaImage } from '@/recognition/image/RgbaImage';
import type { Recognizer } from '@/services/Recognizer';

import { type ManifestRow, readManifest } from './manifest';
import { blurImage, type Condition, darkenByFactor, readPhoto, rollImage } from './photos';
import { printTallies, Tally } from './Tally';

const DARK_BRIGHTNESS_FACTOR = 0.25;

type FaceRow = ManifestRow<'subject' | 'source_repo'>;

/** One entry per manifest row; undefined where no face was detected. */
type RowSignatures = (FaceSignature | undefined)[];

interface FaceRates {
  ownerAcceptRate: number;
  strangerAcceptRate: number;
}

export type FaceReport = FaceRates & Record<'rolled' | 'dark' | 'blurred', FaceRates>;

/** Returns the signature of the largest face. */
export async function findSignature(
  recognizer: Recognizer,
  image: RgbaImage,
): Promise<FaceSignature | undefined> {
  const { faces } = await recognizer.createTracker().analyzeFrame(image, ENROLMENT_SEARCH_TARGET);
  return faces.at(0)?.signature;
}

/** Compares each pair of rows within a source once, with the earlier row as the enrolled reference. */
function comparePairs(
  title: string,
  rows: FaceRow[],
  references: RowSignatures,
  probes: RowSignatures,
): FaceRates {
  const totals = { detected: new Tally(), ownerAccepts: new Tally(), strangerAccepts: new Tally() };
  probes.forEach((probe, probeIndex) => {
    const probeRow = rows[probeIndex];
    totals.detected.addTrial(probe !== undefined);
    references.slice(0, probeIndex).forEach((reference, referenceIndex) => {
      const referenceRow = rows[referenceIndex];
      if (referenceRow.source_repo !== probeRow.source_repo) return;
      const tally = referenceRow.subject === probeRow.subject ? totals.ownerAccepts : totals.strangerAccepts;
      tally.addTrial(
        probe !== undefined && reference !== undefined && matchesAnySignature(probe, [reference]),
      );
    });
  });
  printTallies(title, Object.entries(totals));
  return {
    ownerAcceptRate: totals.ownerAccepts.getRate(),
    strangerAcceptRate: totals.strangerAccepts.getRate(),
  };
}

/** A condition degrades only the probe, as when the owner enrolled by day and wakes in the dark. */
export async function evaluateFaces(recognizer: Recognizer, directory: string): Promise<FaceReport> {
  const rows = readManifest(directory, ['subject', 'source_repo']);
  async function findSignatures(applyCondition: Condition): Promise<RowSignatures> {
    const signatures: RowSignatures = [];
    for (const { path } of rows) {
      signatures.push(await findSignature(recognizer, await applyCondition(await readPhoto(path))));
    }
    return signatures;
  }

  const references = await findSignatures((image) => image);
  const evaluateCondition = async (title: string, applyCondition: Condition): Promise<FaceRates> =>
    comparePairs(title, rows, references, await findSignatures(applyCondition));
  return {
    ...comparePairs('Original', rows, references, references),
    rolled: await evaluateCondition('Rolled', rollImage),
    dark: await evaluateCondition('Dark', (image) => darkenByFactor(image, DARK_BRIGHTNESS_FACTOR)),
    blurred: await evaluateCondition('Blurred', blurImage),
  };
}
