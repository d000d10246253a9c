import { STEP_FRAME_COUNT } from './parameters';

const RARITY_RADIUS_STEPS = 16;
const MAX_WEIGHT = 2;

/** The melody at one value per `STEP_MS`. */
export interface Contour {
  /** Fractional MIDI pitch. */
  readonly pitches: Float32Array;
  /** What a match of the step is worth: 0 in a rest, and little on a drone. */
  readonly weights: Float32Array;
}

export function buildContour(framePitches: Float32Array): Contour {
  const pitches = new Float32Array(
    Math.floor(framePitches.length / STEP_FRAME_COUNT),
  ).map(
    (_, step) =>
      framePitches
        .slice(step * STEP_FRAME_COUNT, (step + 1) * STEP_FRAME_COUNT)
        .sort()[STEP_FRAME_COUNT / 2],
  );
  const weights = pitches.map((pitch, step) => {
    const neighbours = pitches
      .subarray(
        Math.max(0, step - RARITY_RADIUS_STEPS),
        step + RARITY_RADIUS_STEPS,
      )
      .filter(other => other > 0);
    const equalCount = neighbours.filter(
      other => Math.abs(other - pitch) < 0.6,
    ).length;
    return pitch > 0
      ? Math.min(MAX_WEIGHT, Math.log(neighbours.length / equalCount))
      : 0;
  });
  return { pitches, weights };
}
