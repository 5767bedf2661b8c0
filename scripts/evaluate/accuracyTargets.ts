import type { FaceReport } from './evaluateFaces';
import type { GestureReport } from './evaluateGestures';

export interface AccuracyReport {
  gestures: GestureReport;
  faces: FaceReport;
}

interface Target {
  name: string;
  value: number;
  min?: number;
  max?: number;
}

/** Returns one message per figure outside its target. A figure with no trials is a miss. */
export function findMissedTargets({ gestures, faces }: AccuracyReport): string[] {
  const doubleCountedHands = [gestures, gestures.rolled, gestures.dark, gestures.blurred].reduce(
    (sum, rates) => sum + rates.doubleCountedHands,
    0,
  );
  const targets: Target[] = [
    { name: 'recall', value: gestures.recall, min: 0.98 },
    { name: 'falseAcceptRate', value: gestures.falseAcceptRate, max: 0.005 },
    { name: 'rolled.recall', value: gestures.rolled.recall, min: gestures.recall - 0.03 },
    { name: 'dark.recall', value: gestures.dark.recall, min: 0.85 },
    { name: 'doubleCountedHands', value: doubleCountedHands, max: 0 },
    { name: 'ownerAcceptRate', value: faces.ownerAcceptRate, min: 0.98 },
    { name: 'strangerAcceptRate', value: faces.strangerAcceptRate, max: 0.0005 },
    { name: 'rolled.ownerAcceptRate', value: faces.rolled.ownerAcceptRate, min: 0.95 },
    { name: 'dark.ownerAcceptRate', value: faces.dark.ownerAcceptRate, min: 0.95 },
  ];
  return targets.flatMap(({ name, value, min = 0, max = 1 }) =>
    value >= min && value <= max ? [] : [`${name} must be from ${min} to ${max}; measured ${value}`],
  );
}
