import type { ComparisonResult } from '../result/schemas';
import {
  computeWeightedMean,
  getBand,
  WEIGHTED_DIMENSIONS,
} from '../result/score';
import { formatList } from './format';

/** From this value the tracks share a recording, so neither is another performance. */
const SHARED_RECORDING_VALUE = 80;

const OTHER_VERSION_SENTENCES = {
  Low: 'They do not sound like versions of one song.',
  Moderate: 'There is only a faint sign that they are versions of one song.',
  High: 'They may be versions of the same song.',
  'Very high': 'They sound like versions of the same song.',
} as const;

export function describeOtherVersion(
  dimensions: ComparisonResult['dimensions'],
): string[] {
  const sharesRecording =
    (dimensions.shared_audio?.value ?? 0) >= SHARED_RECORDING_VALUE;
  return dimensions.other_version && !sharesRecording
    ? [OTHER_VERSION_SENTENCES[getBand(dimensions.other_version.value)]]
    : [];
}

/** Says what the score rests on, unless it is the mean of all four weighted dimensions. */
export function describeScoreBasis({
  score,
  dimensions,
  trackA,
  trackB,
}: Omit<ComparisonResult, 'summary'>): string[] {
  if (score > Math.round(computeWeightedMean(dimensions))) {
    return [
      score === dimensions.other_version?.value
        ? 'The other-version check sets the score.'
        : 'The shared-audio check sets the score.',
    ];
  }
  const measured = WEIGHTED_DIMENSIONS.filter(
    dimension => dimensions[dimension] !== null,
  );
  if (measured.length === WEIGHTED_DIMENSIONS.length) {
    return [];
  }
  if (measured.length === 0) {
    return ['There is nothing that can be measured in both.'];
  }
  const basis = `the score counts ${formatList(measured)} only`;
  if (trackA.isSoloMelody && trackB.isSoloMelody) {
    return [`Both are unaccompanied tunes, so ${basis}.`];
  }
  if (trackA.isSoloMelody || trackB.isSoloMelody) {
    return [
      `${trackA.isSoloMelody ? 'A' : 'B'} is an unaccompanied tune, so ${basis}.`,
    ];
  }
  const missing = WEIGHTED_DIMENSIONS.filter(
    dimension => dimensions[dimension] === null,
  );
  return [`With no ${formatList(missing, 'or')} to compare, ${basis}.`];
}
