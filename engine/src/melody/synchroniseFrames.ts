import { computePitchSimilarity } from './pitchClass';

/** Distances by which each end of the span of B is moved in turn. */
const SEARCH_DISTANCES_FRAMES = [3, 2, 1, 0.5];

/** Corresponding first and last frames of two tracks. They may be fractional. */
export interface FrameSpan {
  readonly startA: number;
  readonly endA: number;
  readonly startB: number;
  readonly endB: number;
}

/** Moves the ends of `span` in B to where the most frames differ from A by `interval` semitones. */
export function synchroniseFrames(
  pitchesA: Float32Array,
  pitchesB: Float32Array,
  span: FrameSpan,
  interval: number,
): FrameSpan {
  function measureAgreement({ startA, endA, startB, endB }: FrameSpan): number {
    const slope = (endB - startB) / (endA - startA);
    let agreement = 0;
    for (let frameA = startA; frameA <= endA; frameA++) {
      const pitchB = pitchesB[Math.round(startB + slope * (frameA - startA))];
      if (pitchesA[frameA] > 0 && pitchB > 0) {
        agreement += computePitchSimilarity(
          pitchB - pitchesA[frameA] - interval,
        );
      }
    }
    return agreement;
  }

  let best = { span, agreement: measureAgreement(span) };
  for (const distance of SEARCH_DISTANCES_FRAMES) {
    for (const end of ['startB', 'endB'] as const) {
      const origin = best.span;
      for (const offset of [-distance, distance]) {
        const moved = { ...origin, [end]: origin[end] + offset };
        const agreement = measureAgreement(moved);
        if (agreement > best.agreement) {
          best = { span: moved, agreement };
        }
      }
    }
  }
  return best.span;
}
