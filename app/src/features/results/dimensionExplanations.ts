import {
  DIMENSION_WEIGHTS,
  type ComparisonResult,
  type Dimension,
} from '@akin/engine';

type WeightedDimension = keyof typeof DIMENSION_WEIGHTS;

const WEIGHTED_DIMENSIONS = Object.keys(
  DIMENSION_WEIGHTS,
) as WeightedDimension[];

export const DIMENSION_DESCRIPTIONS: Readonly<Record<Dimension, string>> = {
  harmony:
    'How closely the chords of the two songs follow each other, in any key. Common progressions count for little.',
  melody:
    'How closely the lead melodies follow the same intervals, in any key and at any tempo.',
  rhythm:
    'How alike the tempo, groove and drum pattern are. Half and double time count as the same pulse.',
  sound:
    'How alike the instruments and the mix are. Songs of one genre often sound alike without sharing any music.',
  shared_audio:
    'Whether part of one recording is heard in the other, as with a sample. A value of 80 or more means that one was found.',
  other_version:
    'Whether these sound like one song in another performance, key or arrangement.',
};

const MISSING_MATERIAL: Readonly<Record<Dimension, string>> = {
  harmony: 'no clear chords',
  melody: 'no clear lead melody',
  rhythm: 'no steady beat',
  sound: 'no mix',
  shared_audio: 'too little sound',
  other_version: 'too little melody and harmony',
};

/** Says how unusual the value of `dimension` is, or why it has none. */
export function describeSignificance(
  { dimensions, trackA, trackB }: ComparisonResult,
  dimension: Dimension,
): string {
  const score = dimensions[dimension];
  if (score) {
    return score.chancePercentile === 0 || score.value === 0
      ? 'No closer than unrelated songs.'
      : `Closer than ${score.chancePercentile} of 100 unrelated pairs.`;
  }
  const needsAccompaniment = ['harmony', 'rhythm', 'sound'].includes(dimension);
  return needsAccompaniment && (trackA.isSoloMelody || trackB.isSoloMelody)
    ? 'An unaccompanied tune has no chords, drums or mix to compare.'
    : `At least one of the songs has ${MISSING_MATERIAL[dimension]} to compare.`;
}

/** Says how `dimension` enters the score. */
export function describeWeight(
  { dimensions }: ComparisonResult,
  dimension: Dimension,
): string {
  if (!dimensions[dimension]) {
    return 'Left out, so it neither raises nor lowers the score.';
  }
  if (dimension === 'shared_audio' || dimension === 'other_version') {
    return 'Can raise the score, and never lowers it.';
  }
  const totalWeight = WEIGHTED_DIMENSIONS.filter(
    name => dimensions[name],
  ).reduce((sum, name) => sum + DIMENSION_WEIGHTS[name], 0);
  return `Counts for ${Math.round((100 * DIMENSION_WEIGHTS[dimension]) / totalWeight)}% of the average.`;
}
