import { TIME_INDEX_DURATION_MS, type Landmark } from './landmarks';

/**
 * An unrelated song matches 5 peaks about once in 3,000 times, and each further peak is at least
 * ten times rarer. Extrapolated, 12 peaks name a wrong one of 14 million songs in under 0.1% of queries.
 */
const MIN_MATCH_COUNT = 12;
/**
 * So that a song is not named after a sample in it, a match must span a fraction of the query,
 * or else most of the recording, which is then an excerpt of the query and longer than a sample.
 */
const MIN_QUERY_COVERAGE = 0.3;
const MIN_RECORDING_COVERAGE = 2 / 3;
const MIN_EXCERPT_SPAN_MS = 20_000;
/** Time offsets that differ by no more than this many steps count as one alignment. */
const OFFSET_TOLERANCE = 2;

/** One indexed landmark of a recording. */
export interface Posting<RecordingId> extends Pick<
  Landmark,
  'hash' | 'timeIndex'
> {
  readonly recordingId: RecordingId;
}

interface AlignmentScore {
  /** Distinct peaks of the query that the recording has at one time offset. */
  readonly matchCount: number;
  /** Fraction of the query between the first and the last of them. */
  readonly queryCoverage: number;
  /** Time between the first and the last of them. */
  readonly spanMs: number;
  /** Time in the recording of the middle one. */
  readonly timeMs: number;
}

export interface RecordingMatch<RecordingId> extends AlignmentScore {
  readonly recordingId: RecordingId;
}

/** A landmark of the query whose hash a recording has, `offset` steps later. */
interface Hit {
  readonly landmarkIndex: number;
  readonly offset: number;
}

/** True if the query and the matched recording are the same audio, or one is an excerpt of the other. */
export function isSameRecording(
  { matchCount, queryCoverage, spanMs }: AlignmentScore,
  recordingDurationMs: number,
): boolean {
  const isExcerptOfQuery =
    spanMs >=
    Math.max(MIN_EXCERPT_SPAN_MS, MIN_RECORDING_COVERAGE * recordingDurationMs);
  return (
    matchCount >= MIN_MATCH_COUNT &&
    (queryCoverage >= MIN_QUERY_COVERAGE || isExcerptOfQuery)
  );
}

/** Scores every recording that shares several landmarks with `query` at one time offset, best first. */
export function rankRecordings<RecordingId>(
  query: readonly Landmark[],
  postings: readonly Posting<RecordingId>[],
): RecordingMatch<RecordingId>[] {
  const landmarkIndicesByHash = new Map<number, number[]>();
  query.forEach(({ hash }, index) =>
    appendToGroup(landmarkIndicesByHash, hash, index),
  );

  const hitsByRecording = new Map<RecordingId, Hit[]>();
  for (const { hash, timeIndex, recordingId } of postings) {
    for (const landmarkIndex of landmarkIndicesByHash.get(hash) ?? []) {
      const offset = timeIndex - query[landmarkIndex].timeIndex;
      appendToGroup(hitsByRecording, recordingId, { landmarkIndex, offset });
    }
  }

  return [...hitsByRecording]
    .flatMap(([recordingId, hits]) => {
      const alignedHits = hits.length > 1 ? findAlignedHits(hits) : hits;
      return alignedHits.length > 1
        ? { recordingId, ...scoreAlignment(query, alignedHits) }
        : [];
    })
    .sort((left, right) => right.matchCount - left.matchCount);
}

function appendToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}

/** Returns the largest set of hits whose offsets agree. */
function findAlignedHits(hits: readonly Hit[]): Hit[] {
  const sorted = [...hits].sort((left, right) => left.offset - right.offset);
  let best = { startIndex: 0, count: 0 };
  let startIndex = 0;
  sorted.forEach(({ offset }, index) => {
    while (offset - sorted[startIndex].offset > OFFSET_TOLERANCE) {
      startIndex++;
    }
    const count = index + 1 - startIndex;
    if (count > best.count) {
      best = { startIndex, count };
    }
  });
  return sorted.slice(best.startIndex, best.startIndex + best.count);
}

/** Counts peaks and not hits, because a few peaks that coincide by chance form many triplets. */
function scoreAlignment(
  query: readonly Landmark[],
  hits: readonly Hit[],
): AlignmentScore {
  const sorted = [...hits].sort(
    (left, right) => left.landmarkIndex - right.landmarkIndex,
  );
  const peaks = new Set(sorted.flatMap(hit => query[hit.landmarkIndex].peaks));
  const firstIndex = sorted[0].landmarkIndex;
  const lastIndex = sorted[sorted.length - 1].landmarkIndex;
  const middle = sorted[Math.floor(sorted.length / 2)];
  return {
    matchCount: peaks.size,
    queryCoverage: (lastIndex - firstIndex) / query.length,
    spanMs:
      (query[lastIndex].timeIndex - query[firstIndex].timeIndex) *
      TIME_INDEX_DURATION_MS,
    timeMs:
      (query[middle.landmarkIndex].timeIndex + middle.offset) *
      TIME_INDEX_DURATION_MS,
  };
}
