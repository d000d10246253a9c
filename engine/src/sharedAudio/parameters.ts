export const MIN_MATCH_DURATION_MS = 2000;
/** Frames of A that are compared at a time: `MIN_MATCH_DURATION_MS`. */
export const SEGMENT_FRAME_COUNT = 86;
/** About the length of one note. */
export const NOTE_FRAME_COUNT = 9;

/** The search divides B into overlapping blocks, one every 5.2 s. */
export const BLOCK_HOP_FRAME_COUNT = 224;
/** Frames on each side of a block's hop: half a segment at the lowest speed. */
export const BLOCK_MARGIN_FRAME_COUNT = 56;
/** Best matches that one run of the search graph returns for each of `TRANSFORM_GROUPS`. */
export const MATCHES_PER_GROUP = 16;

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

/** Changes that the search tries together, because they have one speed. */
interface TransformGroup {
  readonly speedRatio: number;
  readonly pitchShiftsSemitones: readonly number[];
}

/** A speed of one semitone is a ratio of 1.059. */
function createGroup(
  speedSemitones: number,
  pitchShiftsSemitones: readonly number[],
): TransformGroup {
  return { speedRatio: 2 ** (speedSemitones / 12), pitchShiftsSemitones };
}

const WHOLE_SEMITONES = listSymmetricSteps(1, 3);

function listOtherHalfSemitones(maxSemitones: number): number[] {
  return listSymmetricSteps(0.5, 2 * maxSemitones).filter(
    semitones => !WHOLE_SEMITONES.includes(semitones),
  );
}

export const TRANSFORM_GROUPS: readonly TransformGroup[] = [
  // A change of key by up to 3 semitones, of tempo by up to 19%, both or neither.
  ...WHOLE_SEMITONES.map(speed => createGroup(speed, WHOLE_SEMITONES)),
  // Pitch shifting between two keys.
  createGroup(0, listOtherHalfSemitones(3)),
  // Resampling, which changes both by the same ratio.
  ...listOtherHalfSemitones(4).map(speed => createGroup(speed, [speed])),
];

/** The alignment graph scores every combination of these corrections. They span the gaps between transforms. */
export const BIN_CORRECTIONS = listSymmetricSteps(0.5, 1);
export const RELATIVE_SPEED_CORRECTIONS = listSymmetricSteps(0.005, 7);
export const FRAME_CORRECTIONS = listSymmetricSteps(0.25, 8);

/** A graph that compares the frames around the centre of an alignment. Both counts are on the time axis of A. */
export interface SegmentGraph {
  readonly modelName: string;
  readonly frameCountA: number;
  readonly frameCountB: number;
}

/** The corrections reach 5 frames beyond each end of the segment. */
export const ALIGNMENT_GRAPH: SegmentGraph = {
  modelName: 'shared_audio_alignment',
  frameCountA: SEGMENT_FRAME_COUNT + 2 * 5,
  frameCountB: SEGMENT_FRAME_COUNT,
};
export const COMPARISON_GRAPH: SegmentGraph = {
  modelName: 'shared_audio_comparison',
  frameCountA: SEGMENT_FRAME_COUNT,
  frameCountB: SEGMENT_FRAME_COUNT,
};
/** Notes are looked for up to 6 s before and after the segment. */
export const RECURRENCE_GRAPH: SegmentGraph = {
  modelName: 'shared_audio_recurrence',
  frameCountA: 7 * SEGMENT_FRAME_COUNT,
  frameCountB: 7 * SEGMENT_FRAME_COUNT,
};

/** Returns an even number of frames of B that covers `frameCount` frames of A at two thirds of the speed. */
export function getSourceFrameCount(frameCount: number): number {
  return 2 * Math.ceil(0.75 * frameCount);
}
