import type { ComparisonResult } from '../result/schemas';
import { describeKeyAndTempo } from './keyAndTempoSentence';
import { describePassages } from './passageSentences';
import { describeOtherVersion, describeScoreBasis } from './scoreSentences';
import { describeSound } from './soundSentences';

export const DISCLAIMER =
  'This score measures musical similarity. It is not a finding of copyright infringement. For a dispute, ask a music lawyer or a forensic musicologist.';

/**
 * Writes the summary from templates. It reports measurements and never claims
 * copying. Each time range in it is the span in A of a listed passage.
 */
export function writeSummary(
  result: Omit<ComparisonResult, 'summary'>,
): string {
  const { trackA, trackB, dimensions, passages } = result;
  return [
    ...describeKeyAndTempo(trackA, trackB),
    ...describePassages(passages, trackA, trackB),
    ...describeSound(trackA, trackB),
    ...describeOtherVersion(dimensions),
    ...describeScoreBasis(result),
  ].join(' ');
}
