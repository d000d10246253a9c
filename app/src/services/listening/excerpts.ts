import type { Passage } from '@akin/engine';

import { createPair, type Pair } from '../sides';

/** Bounds the audio that the mixer holds, and keeps the notes of an excerpt wide enough to read. */
const MAX_EXCERPT_DURATION_MS = 30_000;
/** Audio shown on each side of an excerpt, as a fraction of its duration. */
export const MARGIN_FRACTION = 0.12;

export interface TimeSpan {
  readonly startMs: number;
  readonly endMs: number;
}

/** What the player shows and plays at once: a whole passage, or one of the equal parts of a long one. */
export interface Excerpt {
  readonly passage: Passage;
  readonly passageIndex: number;
  readonly partIndex: number;
  readonly partCount: number;
  readonly spans: Pair<TimeSpan>;
}

export function getDurationMs({ startMs, endMs }: TimeSpan): number {
  return endMs - startMs;
}

export function getPassageSpans(passage: Passage): Pair<TimeSpan> {
  return {
    A: { startMs: passage.aStartMs, endMs: passage.aEndMs },
    B: { startMs: passage.bStartMs, endMs: passage.bEndMs },
  };
}

/** Extends `span` by `MARGIN_FRACTION` at both ends. The result may exceed the track. */
export function addMargins(span: TimeSpan): TimeSpan {
  return sliceSpan(span, -MARGIN_FRACTION, 1 + MARGIN_FRACTION);
}

/** Returns the excerpts as `[passageIndex][partIndex]`. */
export function splitPassages(passages: readonly Passage[]): Excerpt[][] {
  return passages.map((passage, passageIndex) => {
    const spans = getPassageSpans(passage);
    const partCount = Math.ceil(
      Math.max(getDurationMs(spans.A), getDurationMs(spans.B)) /
        MAX_EXCERPT_DURATION_MS,
    );
    return Array.from({ length: partCount }, (_, partIndex) => ({
      passage,
      passageIndex,
      partIndex,
      partCount,
      spans: createPair(side =>
        sliceSpan(
          spans[side],
          partIndex / partCount,
          (partIndex + 1) / partCount,
        ),
      ),
    }));
  });
}

export function sliceSpan(
  span: TimeSpan,
  startFraction: number,
  endFraction: number,
): TimeSpan {
  return {
    startMs: span.startMs + startFraction * getDurationMs(span),
    endMs: span.startMs + endFraction * getDurationMs(span),
  };
}
