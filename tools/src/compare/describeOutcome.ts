import {
  DIMENSIONS,
  type ComparisonResult,
  type DimensionScore,
} from '@akin/engine';
import type { FileRejection } from '@akin/engine-node';

/** The fields of one JSON line. Track profiles belong to `analyse`, and evidence to the app. */
export function describeOutcome(
  outcome: ComparisonResult | FileRejection,
): object {
  if ('errorCode' in outcome) {
    return outcome;
  }
  return {
    score: outcome.score,
    band: outcome.band,
    summary: outcome.summary,
    dimensions: pickDimensionField(outcome, 'value'),
    chancePercentiles: pickDimensionField(outcome, 'chancePercentile'),
    passages: outcome.passages.map(passage => ({
      ...passage,
      evidence: undefined,
    })),
  };
}

function pickDimensionField(
  { dimensions }: ComparisonResult,
  field: keyof DimensionScore,
): Record<string, number | null> {
  return Object.fromEntries(
    DIMENSIONS.map(dimension => [
      dimension,
      dimensions[dimension]?.[field] ?? null,
    ]),
  );
}
