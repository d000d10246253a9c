import type { ComparisonResult } from '@akin/engine';

import type { WaveformSpan } from '../../components/Waveform';
import { getPassageSpans } from '../../services/listening/excerpts';
import { createPair, type Pair } from '../../services/sides';

/** Joins a span of A at the top to a span of B at the bottom. Both are fractions of the width. */
export type Ribbon = Pair<WaveformSpan>;

/** Keeps a short sample in a long song visible. */
const MIN_RIBBON_WIDTH = 0.012;
/** A tap this far from a ribbon still selects it. */
const TAP_TOLERANCE = 0.07;

export function listRibbons(result: ComparisonResult): Ribbon[] {
  return result.passages.map(getPassageSpans).map(spans =>
    createPair(side => {
      const { durationMs } = result[`track${side}`];
      const start = Math.min(
        spans[side].startMs / durationMs,
        1 - MIN_RIBBON_WIDTH,
      );
      return {
        start,
        end: Math.max(spans[side].endMs / durationMs, start + MIN_RIBBON_WIDTH),
      };
    }),
  );
}

/** Wide ribbons are paler, so that narrow ones show through them. The closest passage is stronger. */
export function getRibbonOpacity({ A }: Ribbon, passageIndex: number): number {
  return (
    (passageIndex === 0 ? 0.6 : 0.4) * (1 - 0.8 * Math.sqrt(A.end - A.start))
  );
}

/** Returns the outline of `ribbon` as an SVG path. */
export function createRibbonPath(
  { A, B }: Ribbon,
  width: number,
  height: number,
): string {
  const [startA, endA, startB, endB] = [A.start, A.end, B.start, B.end].map(
    x => x * width,
  );
  const middleY = height / 2;
  return [
    `M ${startA} 0 C ${startA} ${middleY} ${startB} ${middleY} ${startB} ${height}`,
    `H ${endB} C ${endB} ${middleY} ${endA} ${middleY} ${endA} 0 Z`,
  ].join(' ');
}

/**
 * Returns the index of the ribbon nearest to a point, or null if none is near.
 * `x` and `y` run from 0 to 1. Where ribbons overlap, the narrowest is chosen.
 */
export function findRibbonIndex(
  ribbons: readonly Ribbon[],
  x: number,
  y: number,
): number | null {
  // Smoothstep approximates the curve of the edges.
  const blend = y * y * (3 - 2 * y);
  const candidates = ribbons
    .map(({ A, B }, index) => {
      const start = A.start + blend * (B.start - A.start);
      const end = A.end + blend * (B.end - A.end);
      return {
        index,
        width: end - start,
        distance: Math.max(0, start - x, x - end),
      };
    })
    .filter(({ distance }) => distance <= TAP_TOLERANCE)
    .sort(
      (left, right) =>
        left.distance - right.distance || left.width - right.width,
    );
  return candidates[0]?.index ?? null;
}
