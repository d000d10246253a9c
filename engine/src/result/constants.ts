export const DIMENSIONS = [
  'harmony',
  'melody',
  'rhythm',
  'sound',
  'shared_audio',
  'other_version',
] as const;
export const PASSAGE_KINDS = [
  'melody',
  'harmony',
  'rhythm',
  'shared_audio',
] as const;
export const BANDS = ['Low', 'Moderate', 'High', 'Very high'] as const;
export const INSTRUMENTS = [
  'voice',
  'drums',
  'bass',
  'guitar',
  'piano',
  'strings',
  'winds',
  'synth',
] as const;
