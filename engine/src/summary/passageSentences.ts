import { hasOverlapInBothTracks } from '../result/passages';
import type { Passage, PassageKind, TrackProfile } from '../result/schemas';
import {
  formatList,
  formatTime,
  formatTimeRange,
  formatTransposition,
} from './format';

/** Shared audio that covers this fraction of a track makes the track a copy or an excerpt. */
const WHOLE_TRACK_FRACTION = 0.9;
const MIN_SPEED_CHANGE_PERCENT = 2;

/** Describes the closest passage of each kind. `passages` is sorted by similarity. */
export function describePassages(
  passages: readonly Passage[],
  trackA: TrackProfile,
  trackB: TrackProfile,
): string[] {
  if (passages.length === 0) {
    return ['No passage matches more closely than chance.'];
  }
  const sameRecordingSentence = describeSameRecording(passages, trackA, trackB);
  if (sameRecordingSentence) {
    return [sameRecordingSentence];
  }
  return listSummaryPassages(passages).map(passage =>
    describePassage(passage, passages),
  );
}

/** Returns the passages whose time ranges the summary gives, in order. */
export function listSummaryPassages(passages: readonly Passage[]): Passage[] {
  const kinds: readonly PassageKind[] = hasChordsUnderMelody(passages)
    ? ['shared_audio', 'melody', 'rhythm']
    : ['shared_audio', 'melody', 'harmony', 'rhythm'];
  return kinds.flatMap(
    kind => passages.find(passage => passage.kind === kind) ?? [],
  );
}

/** True when the closest chords accompany the closest melody, so that one sentence covers both. */
function hasChordsUnderMelody(passages: readonly Passage[]): boolean {
  const melody = passages.find(({ kind }) => kind === 'melody');
  const harmony = passages.find(({ kind }) => kind === 'harmony');
  if (!melody || !harmony) {
    return false;
  }
  return (
    (melody.transposeSemitones - harmony.transposeSemitones) % 12 === 0 &&
    hasOverlapInBothTracks(melody, harmony)
  );
}

function describeSameRecording(
  passages: readonly Passage[],
  trackA: TrackProfile,
  trackB: TrackProfile,
): string | null {
  const passage = passages.find(({ kind }) => kind === 'shared_audio');
  if (!passage) {
    return null;
  }
  const range = formatTimeRange(passage.aStartMs, passage.aEndMs);
  const coversA =
    passage.aEndMs - passage.aStartMs >=
    WHOLE_TRACK_FRACTION * trackA.durationMs;
  const coversB =
    passage.bEndMs - passage.bStartMs >=
    WHOLE_TRACK_FRACTION * trackB.durationMs;
  if (coversA && coversB) {
    return `They are the same recording throughout (${range})${describeAudioChanges(passage)}.`;
  }
  return coversA || coversB ? describePassage(passage, passages) : null;
}

function describePassage(
  passage: Passage,
  passages: readonly Passage[],
): string {
  const range = formatTimeRange(passage.aStartMs, passage.aEndMs);
  const positionInB = `B at ${formatTime(passage.bStartMs)}`;
  const transposition =
    passage.transposeSemitones === 0
      ? ''
      : `, transposed ${formatTransposition(passage.transposeSemitones)}`;
  switch (passage.kind) {
    case 'shared_audio':
      return `The recording in ${range} is also heard in ${positionInB}${describeAudioChanges(passage)}.`;
    case 'melody':
      return `The melody in ${range} matches ${positionInB}${transposition}${hasChordsUnderMelody(passages) ? ', over matching chords' : ''}.`;
    case 'harmony':
      return `The chords in ${range} match ${positionInB}${transposition}.`;
    case 'rhythm':
      return `The drum pattern in ${range} is close to ${positionInB}.`;
  }
}

function describeAudioChanges({
  transposeSemitones,
  speedRatio,
}: Passage): string {
  const changes: string[] = [];
  if (transposeSemitones !== 0) {
    changes.push(`pitched ${formatTransposition(transposeSemitones)}`);
  }
  const speedChangePercent = Math.round(Math.abs(speedRatio - 1) * 100);
  if (speedChangePercent >= MIN_SPEED_CHANGE_PERCENT) {
    changes.push(
      `${speedChangePercent}% ${speedRatio > 1 ? 'faster' : 'slower'}`,
    );
  }
  return changes.length === 0 ? '' : `, with B ${formatList(changes)}`;
}
