import { DIMENSIONS } from '../constants';
import { computeScore, getBand } from '../score';

/** Dimensions that `values` omits are not measured. */
export function createDimensions(values) {
  return Object.fromEntries(
    DIMENSIONS.map(dimension => [
      dimension,
      dimension in values
        ? { value: values[dimension], chancePercentile: 50 }
        : null,
    ]),
  );
}

export function createPassage(overrides = {}) {
  return {
    kind: 'melody',
    aStartMs: 42_000,
    aEndMs: 55_000,
    bStartMs: 72_000,
    bEndMs: 85_000,
    transposeSemitones: 0,
    pitchShiftSemitones: 0,
    speedRatio: 1,
    similarity: 80,
    ...overrides,
  };
}

export const BALANCED_PRODUCTION = {
  brightness: 'balanced',
  bassWeight: 'balanced',
  dynamics: 'balanced',
  stereoWidth: 'narrow',
};

const TRACK_PROFILE = {
  durationMs: 200_000,
  isSoloMelody: false,
  key: 'A minor',
  bpm: 120,
  instruments: [],
  production: BALANCED_PRODUCTION,
};

export function createResult({
  values = { harmony: 20, melody: 20, rhythm: 20, sound: 20 },
  trackA = {},
  trackB = {},
  passages = [],
} = {}) {
  const dimensions = createDimensions(values);
  const score = computeScore(dimensions);
  return {
    score,
    band: getBand(score),
    summary: 'The summary.',
    dimensions,
    passages,
    coverCheckStatus: 'other_version' in values ? 'done' : 'off',
    trackA: { ...TRACK_PROFILE, ...trackA },
    trackB: { ...TRACK_PROFILE, ...trackB },
  };
}
