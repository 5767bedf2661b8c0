import { ENROLMENT_SEARCH_TARGET } from '@/recognition/enrolment/enrolment';
import type { FaceModels } from '@/recognition/face/faceModels';
import { FaceTracker } from '@/recognition/face/FaceTracker';
import { type FaceSignature, matchesAnySignature } from '@/recognition/face/signature';
import type { SearchTarget } from '@/recognition/FrameObservation';

import { type ManifestRow, readManifest } from './manifest';
import { blurImage, type Condition, darkenByFactor, readPhoto, rollImage } from './photos';
import { printTallies, Tally } from './Tally';

const DARK_BRIGHTNESS_FACTOR = 0.25;

/** Measures faces as a ringing alarm does, without favoring any enrolled face. */
const PROBE_SEARCH_TARGET: SearchTarget = { ownerSignatures: [], requiredVSignCount: 1 };

type FaceRow = ManifestRow<'subject' | 'source_repo'>;

/** One entry per manifest row; undefined where no face was detected. */
type RowSignatures = (FaceSignature | undefined)[];

interface FaceRates {
  ownerAcceptRate: number;
  strangerAcceptRate: number;
}

export type FaceReport = FaceRates & Record<'rolled' | 'dark' | 'blurred', FaceRates>;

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

/** Takes each photo's largest face. A condition degrades only the probe: people enrol in good light. */
export async function evaluateFaces(models: FaceModels, directory: string): Promise<FaceReport> {
  const rows = readManifest(directory, ['subject', 'source_repo']);
  async function findSignatures(target: SearchTarget, applyCondition: Condition): Promise<RowSignatures> {
    const signatures: RowSignatures = [];
    for (const { path } of rows) {
      const image = await applyCondition(await readPhoto(path));
      const faces = await new FaceTracker(models).findFaces(image, target);
      signatures.push(faces.at(0)?.signature);
    }
    return signatures;
  }

  const references = await findSignatures(ENROLMENT_SEARCH_TARGET, (image) => image);
  const evaluateCondition = async (title: string, applyCondition: Condition): Promise<FaceRates> =>
    comparePairs(title, rows, references, await findSignatures(PROBE_SEARCH_TARGET, applyCondition));
  return {
    ...(await evaluateCondition('Original', (image) => image)),
    rolled: await evaluateCondition('Rolled', rollImage),
    dark: await evaluateCondition('Dark', (image) => darkenByFactor(image, DARK_BRIGHTNESS_FACTOR)),
    blurred: await evaluateCondition('Blurred', blurImage),
  };
}
