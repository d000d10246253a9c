import { scoreMatch } from '@akin/engine/src/calibration/scoreMatch';
import type { ScoredDimension } from '@akin/engine/src/result/dimensionMatch';
import { SHARED_AUDIO_CALIBRATION } from '@akin/engine/src/sharedAudio';

import type { Dataset } from '../../dataset/dataset';
import { computeFraction, type Metric } from '../metrics';

const SHARED_VALUE = 80;
const MODERATE_VALUE = 25;
const BOUND_TOLERANCE_MS = 500;

const VARIANTS = [
  { variant: 'spliced', label: 'spliced', min: 1 },
  { variant: 'mixed_0db', label: 'mixed at 0 dB', min: 0.85 },
  { variant: 'mixed_minus_6db', label: 'mixed at −6 dB', min: 0.65 },
  { variant: 'resampled', label: 'resampled', min: 0.75 },
  { variant: 'pitch_shifted', label: 'pitch-shifted', min: 0.75 },
  { variant: 'time_stretched', label: 'stretched', min: 0.75 },
];

const BOUND_COLUMNS = [
  'a_start_ms',
  'a_end_ms',
  'b_start_ms',
  'b_end_ms',
] as const;

export async function evaluateSharedAudio(dataset: Dataset): Promise<Metric[]> {
  return [
    ...(await evaluateSamples(dataset)),
    ...(await evaluateUnrelatedPairs(dataset)),
  ];
}

async function evaluateSamples(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('sample_pairs.csv', [
    'path_a',
    'path_b',
    'variant',
    ...BOUND_COLUMNS,
  ]);
  const scores = await scorePairs(dataset, rows);
  const locatedRows = rows.filter((row, index) =>
    isLocated(scores[index], row),
  );
  return VARIANTS.map(({ variant, label, min }) => ({
    name: `Sample located: ${label}`,
    value: computeFraction(
      rows.filter(row => row.variant === variant),
      row => locatedRows.includes(row),
    ),
    target: { min },
  }));
}

async function evaluateUnrelatedPairs(dataset: Dataset): Promise<Metric[]> {
  const rows = await dataset.readRows('cover_pairs.csv', [
    'path_a',
    'path_b',
    'is_match',
  ]);
  const scores = await scorePairs(
    dataset,
    rows.filter(row => row.is_match === '0'),
  );
  const values = scores.map(score => score?.value ?? 0);
  return [
    {
      name: `Unrelated pairs with shared audio ≥ ${SHARED_VALUE}`,
      value: computeFraction(values, value => value >= SHARED_VALUE),
      target: { max: 0.001 },
    },
    {
      name: `Unrelated pairs with shared audio ≥ ${MODERATE_VALUE}`,
      value: computeFraction(values, value => value >= MODERATE_VALUE),
      target: { max: 0.01 },
    },
  ];
}

async function scorePairs(
  dataset: Dataset,
  rows: readonly Readonly<Record<'path_a' | 'path_b', string>>[],
): Promise<(ScoredDimension | null)[]> {
  const matches = await dataset.getMatches(
    'shared_audio',
    rows.map(row => dataset.getClipPair(row)),
  );
  return matches.map(
    match => match && scoreMatch(match, SHARED_AUDIO_CALIBRATION),
  );
}

function isLocated(
  score: ScoredDimension | null,
  row: Readonly<Record<(typeof BOUND_COLUMNS)[number], string>>,
): boolean {
  const expectedBoundsMs = BOUND_COLUMNS.map(column => Number(row[column]));
  return (
    score !== null &&
    score.value >= SHARED_VALUE &&
    score.spans.some(span =>
      [span.aStartMs, span.aEndMs, span.bStartMs, span.bEndMs].every(
        (boundMs, index) =>
          Math.abs(boundMs - expectedBoundsMs[index]) <= BOUND_TOLERANCE_MS,
      ),
    )
  );
}
