import { join } from 'node:path';

import { loadNodeModel } from '@/dev/litert/loadNodeModel';
import { loadPipelineModels, type PipelineModels } from '@/recognition/pipelineModels';

import { type AccuracyReport, findMissedTargets } from './accuracyTargets';
import { evaluateFaces } from './evaluateFaces';
import { evaluateGestures } from './evaluateGestures';
import { runCommand } from './runCommand';

const USAGE = `Usage:
  npm run evaluate -- gestures DIR   V-sign accuracy on the photos in DIR/manifest.csv
  npm run evaluate -- faces DIR      face accuracy on the photos in DIR/manifest.csv
  npm run evaluate -- targets DIR    both, on DIR/gestures and DIR/faces; fails when a target is missed`;

async function checkTargets(models: PipelineModels, directory: string): Promise<AccuracyReport> {
  const report = {
    faces: await evaluateFaces(models.face, join(directory, 'faces')),
    gestures: await evaluateGestures(models, join(directory, 'gestures'), 'vSigns'),
  };
  const missedTargets = findMissedTargets(report);
  if (missedTargets.length > 0) throw new Error(missedTargets.join('\n'));
  return report;
}

runCommand(async ([subcommand, directory]) => {
  const models = await loadPipelineModels(loadNodeModel);
  if (subcommand === 'gestures' && directory) return evaluateGestures(models, directory);
  if (subcommand === 'faces' && directory) return evaluateFaces(models.face, directory);
  if (subcommand === 'targets' && directory) return checkTargets(models, directory);
  throw new Error(USAGE);
});
