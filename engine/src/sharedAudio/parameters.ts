/** Frames of A that are compared at a time: 2 s, the shortest match that counts. */
export const SEGMENT_FRAME_COUNT = 86;

/** The search divides B into overlapping blocks, one every 5.2 s. */
export const BLOCK_HOP_FRAME_COUNT = 224;
/** Frames on each side of a block's hop: half a segment at the lowest speed. */
export const BLOCK_MARGIN_FRAME_COUNT = 56;
/** Best matches that one run of a search graph returns for each transform. */
export const MATCHES_PER_TRANSFORM = 16;

/** How B differs from A. */
export interface Transform {
  readonly pitchShiftSemitones: number;
  readonly speedRatio: number;
}

/** Returns the multiples of `step` from `-stepCount * step` to `stepCount * step`. */
function listSymmetricSteps(step: number, stepCount: number): number[] {
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => (index - stepCount) * step,
  );
}

function listNonZeroSteps(step: number, stepCount: number): number[] {
  return listSymmetricSteps(step, stepCount).filter(value => value !== 0);
}

/** A speed of one semitone is a ratio of 1.059. */
function createTransform(
  pitchShiftSemitones: number,
  speedSemitones: number,
): Transform {
  return { pitchShiftSemitones, speedRatio: 2 ** (speedSemitones / 12) };
}

/** Resampling by up to 4 semitones (or none), pitch shifting by up to 3, and stretching by up to 19%. */
export const SINGLE_TRANSFORMS: readonly Transform[] = [
  ...listSymmetricSteps(0.5, 8).map(pitch => createTransform(pitch, pitch)),
  ...listNonZeroSteps(0.5, 6).map(pitch => createTransform(pitch, 0)),
  ...listNonZeroSteps(1, 3).map(speed => createTransform(0, speed)),
];

/** Pitch shifting by whole semitones together with stretching, as when a sample is fitted to a key and a tempo. */
export const COMBINED_TRANSFORMS: readonly Transform[] = listNonZeroSteps(
  1,
  3,
).flatMap(speed =>
  listNonZeroSteps(1, 3)
    .filter(pitch => pitch !== speed)
    .map(pitch => createTransform(pitch, speed)),
);

/** The alignment graph scores every combination of these corrections. They span the gaps between transforms. */
export const BIN_CORRECTIONS = listSymmetricSteps(0.5, 1);
export const RELATIVE_SPEED_CORRECTIONS = listSymmetricSteps(0.005, 7);
export const FRAME_CORRECTIONS = listSymmetricSteps(0.25, 8);
/** Frames of A on each side of a segment that the corrections can reach. */
export const ALIGNMENT_MARGIN_FRAME_COUNT = 5;
/** Frames of B that the alignment graph receives: a segment at two thirds of the speed. */
export const ALIGNMENT_SOURCE_FRAME_COUNT = 132;
