/** Stages of a comparison, in order. `compareFeatures` reports those from `harmony` onwards. */
export const ANALYSIS_STAGES = [
  'decode',
  'features',
  'harmony',
  'melody',
  'rhythm',
  'timbre',
  'shared_audio',
  'cover_model',
] as const;

export type AnalysisStage = (typeof ANALYSIS_STAGES)[number];

export const STAGE_BY_DIMENSION = {
  harmony: 'harmony',
  melody: 'melody',
  rhythm: 'rhythm',
  sound: 'timbre',
  shared_audio: 'shared_audio',
  other_version: 'cover_model',
} as const;
