import { join } from 'node:path';

import { loadNodeModel } from '@/dev/litert/loadNodeModel';
import { ModelRecognizer } from '@/services/ModelRecognizer';

import { type AccuracyReport, findMissedTargets } from './accuracyTargets';
import { evaluateFaces } from './evaluateFaces';
import { evaluateGestures } from './evaluateGestures';
import { runCommand } from './runCommand';

const USAGE = `Usage:
  npm run evaluate -- gestures DIR   V-sign accuracy on the photos in DIR/manifest.csv
  npm run evaluate -- faces DIR      face accuracy on the photos in DIR/manifest.csv
  npm run evaluate -- targets DIR    both, on DIR/gestures and DIR/faces; fails when a target is missed`;

const recognizer = new ModelRecognizer(loadNodeModel);

async function checkTargets(directory: string): Promise<AccuracyReport> {
  const report = {
    faces: await evaluateFaces(recognizer, join(directory, 'faces')),
    gestures: await evaluateGestures(recognizer, join(directory, 'gestures')),
  };
  const missedTargets = findMissedTargets(report);
  if (missedTargets.length > 0) throw new Error(missedTargets.join('\n'));
  return report;
}

runCommand(async ([subcommand, directory]) => {
  if (subcommand === 'gestures' && directory) return evaluateGestures(recognizer, directory);
  if (subcommand === 'faces' && directory) return evaluateFaces(recognizer, directory);
  if (subcommand === 'targets' && directory) return checkTargets(directory);
  throw new Error(USAGE);
});
