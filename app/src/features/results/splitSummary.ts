import {
  formatTimeRange,
  listSummaryPassages,
  type ComparisonResult,
} from '@akin/engine';

interface SummaryPart {
  readonly text: string;
  /** The passage whose time range `text` is, or null for plain text. */
  readonly passageIndex: number | null;
}

/** Splits the summary around the time range of each passage that it describes. */
export function splitSummary({
  summary,
  passages,
}: Pick<ComparisonResult, 'summary' | 'passages'>): SummaryPart[] {
  const parts: SummaryPart[] = [];
  let textIndex = 0;
  for (const passage of listSummaryPassages(passages)) {
    const range = formatTimeRange(passage.aStartMs, passage.aEndMs);
    const rangeIndex = summary.indexOf(range, textIndex);
    if (rangeIndex !== -1) {
      parts.push(
        { text: summary.slice(textIndex, rangeIndex), passageIndex: null },
        { text: range, passageIndex: passages.indexOf(passage) },
      );
      textIndex = rangeIndex + range.length;
    }
  }
  return [...parts, { text: summary.slice(textIndex), passageIndex: null }];
}
