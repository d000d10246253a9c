import { DIMENSIONS } from '../result/constants';
import type {
  ComparisonResult,
  Dimension,
  Passage,
  PassageKind,
} from '../result/schemas';
import { formatTimeRange, formatTransposition } from './format';
import { DISCLAIMER } from './writeSummary';

export const DIMENSION_LABELS: Readonly<Record<Dimension, string>> = {
  harmony: 'Harmony',
  melody: 'Melody',
  rhythm: 'Rhythm',
  sound: 'Sound',
  shared_audio: 'Shared audio',
  other_version: 'Other version',
};

export const PASSAGE_KIND_LABELS: Readonly<Record<PassageKind, string>> = {
  melody: 'Melody',
  harmony: 'Chords',
  rhythm: 'Drum pattern',
  shared_audio: 'Shared audio',
};

/** Formats the kind and any transposition: `Melody · up 2 semitones`. */
export function formatPassageTitle({
  kind,
  transposeSemitones,
}: Passage): string {
  const label = PASSAGE_KIND_LABELS[kind];
  return transposeSemitones === 0
    ? label
    : `${label} · ${formatTransposition(transposeSemitones)}`;
}

/** The dimensions to show: `other_version` only if that check ran. */
export function listReportedDimensions({
  coverCheckStatus,
}: ComparisonResult): Dimension[] {
  return DIMENSIONS.filter(
    dimension => dimension !== 'other_version' || coverCheckStatus === 'done',
  );
}

/** The result as plain text, for the share sheet and the command line. */
export function formatReport(
  titleA: string,
  titleB: string,
  result: ComparisonResult,
): string {
  const paragraphs = [
    [
      `A: ${titleA}`,
      `B: ${titleB}`,
      `Akin score: ${result.score} of 100 (${result.band})`,
    ],
    [result.summary],
    listReportedDimensions(result).map(
      dimension =>
        `${DIMENSION_LABELS[dimension]}: ${result.dimensions[dimension]?.value ?? 'Not measured'}`,
    ),
    result.passages.length === 0
      ? []
      : ['Closest passages', ...result.passages.map(formatPassageLine)],
    [DISCLAIMER],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

function formatPassageLine(passage: Passage): string {
  const rangeA = formatTimeRange(passage.aStartMs, passage.aEndMs);
  const rangeB = formatTimeRange(passage.bStartMs, passage.bEndMs);
  return `${formatPassageTitle(passage)}: ${passage.similarity} (A ${rangeA}, B ${rangeB})`;
}
