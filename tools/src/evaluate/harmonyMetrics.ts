import type { ChordSegment } from '@akin/engine';
import {
  getPitchClass,
  isSameChord,
  parseTriad,
} from '@akin/engine/src/harmony/notation';
import { computeSum } from '@akin/engine/src/math/statistics';

interface ChordLabel extends ChordSegment {
  readonly endMs: number;
}

/** The MIREX weighting: exact 1, a fifth above 0.5, relative 0.3, parallel 0.2. */
export function scoreKey(
  estimatedKey: string | null,
  expectedKey: string,
): number {
  const [estimated, expected] = [estimatedKey ?? '', expectedKey].map(
    parseTriad,
  );
  if (!estimated || !expected) {
    return 0;
  }
  const scoresByInterval: Partial<Record<number, number>> =
    estimated.isMinor === expected.isMinor
      ? { 0: 1, 7: 0.5 }
      : { 0: 0.2, [expected.isMinor ? 3 : 9]: 0.3 };
  return scoresByInterval[getPitchClass(estimated.root - expected.root)] ?? 0;
}

/** Returns the share of labelled time that has the right root and quality. */
export function computeChordAccuracy(
  estimated: readonly ChordSegment[],
  labels: readonly ChordLabel[],
): number {
  const overlapsMs = labels.flatMap(label =>
    estimated.map((segment, index) => {
      const endMs = Math.min(
        label.endMs,
        estimated[index + 1]?.startMs ?? Infinity,
      );
      const overlapMs = endMs - Math.max(label.startMs, segment.startMs);
      return overlapMs > 0 && isSameChord(segment.chord, label.chord)
        ? overlapMs
        : 0;
    }),
  );
  return (
    computeSum(overlapsMs) /
    computeSum(labels.map(label => label.endMs - label.startMs))
  );
}
