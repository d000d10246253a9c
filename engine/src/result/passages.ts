import { PASSAGE_KINDS } from './constants';
import type { PassageSpan, ScoredSpan } from './dimensionMatch';
import type { PassageKind } from './schemas';

const MAX_PASSAGE_COUNT = 10;

export interface SelectedSpan extends ScoredSpan {
  readonly kind: PassageKind;
}

/**
 * Merges overlapping spans of each kind and returns at most ten, most similar
 * first. The kinds take turns, so repeats of one match cannot displace another kind.
 */
export function selectSpans(spans: readonly SelectedSpan[]): SelectedSpan[] {
  return PASSAGE_KINDS.flatMap(kind =>
    mergeOverlappingSpans(spans.filter(span => span.kind === kind)).map(
      (span, rank) => ({ span, rank }),
    ),
  )
    .sort(
      (left, right) =>
        left.rank - right.rank || compareBySimilarity(left.span, right.span),
    )
    .slice(0, MAX_PASSAGE_COUNT)
    .map(({ span }) => span)
    .sort(compareBySimilarity);
}

/** Returns the span as it reads with A and B exchanged. */
export function mirrorSpan<Span extends PassageSpan>(span: Span): Span {
  return {
    ...span,
    aStartMs: span.bStartMs,
    aEndMs: span.bEndMs,
    bStartMs: span.aStartMs,
    bEndMs: span.aEndMs,
    pitchShiftSemitones: -span.pitchShiftSemitones,
    speedRatio: 1 / span.speedRatio,
  };
}

function mergeOverlappingSpans(spans: readonly SelectedSpan[]): SelectedSpan[] {
  const merged: SelectedSpan[] = [];
  const pending = [...spans].sort(compareBySimilarity);
  for (let span = pending.shift(); span; span = pending.shift()) {
    const overlapIndex = merged.findIndex(mergedSpan =>
      hasOverlapInBothTracks(mergedSpan, span),
    );
    if (overlapIndex === -1) {
      merged.push(span);
    } else {
      // The union may now overlap a third span, so it is examined again.
      pending.unshift(joinSpans(merged.splice(overlapIndex, 1)[0], span));
    }
  }
  return merged.sort(compareBySimilarity);
}

export function hasOverlapInBothTracks(
  left: PassageSpan,
  right: PassageSpan,
): boolean {
  return (
    left.aStartMs < right.aEndMs &&
    right.aStartMs < left.aEndMs &&
    left.bStartMs < right.bEndMs &&
    right.bStartMs < left.bEndMs
  );
}

/** The union of both spans, with the pitch, speed and similarity of the closer one. */
function joinSpans(left: SelectedSpan, right: SelectedSpan): SelectedSpan {
  return {
    ...(compareBySimilarity(left, right) <= 0 ? left : right),
    aStartMs: Math.min(left.aStartMs, right.aStartMs),
    aEndMs: Math.max(left.aEndMs, right.aEndMs),
    bStartMs: Math.min(left.bStartMs, right.bStartMs),
    bEndMs: Math.max(left.bEndMs, right.bEndMs),
  };
}

/** Ties go by kind, then by position, in a way that does not depend on which track is A. */
function compareBySimilarity(left: SelectedSpan, right: SelectedSpan): number {
  return (
    right.similarity - left.similarity ||
    PASSAGE_KINDS.indexOf(left.kind) - PASSAGE_KINDS.indexOf(right.kind) ||
    left.aStartMs + left.bStartMs - (right.aStartMs + right.bStartMs)
  );
}
