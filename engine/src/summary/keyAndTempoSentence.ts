import type { TrackProfile } from '../result/schemas';
import { isTempoMatch } from '../rhythm';

/** Matching tempi further apart than this ratio are related by a factor of two. */
const DOUBLE_TIME_RATIO = 1.5;

export function describeKeyAndTempo(
  trackA: TrackProfile,
  trackB: TrackProfile,
): string[] {
  const keyClause = describeKeys(trackA.key, trackB.key);
  if (trackA.bpm === null || trackB.bpm === null) {
    return keyClause ? [`${keyClause}.`] : [];
  }

  const [bpmA, bpmB] = [Math.round(trackA.bpm), Math.round(trackB.bpm)];
  const isMatch = isTempoMatch(trackA.bpm, trackB.bpm);
  if (
    isMatch &&
    Math.max(bpmA, bpmB) / Math.min(bpmA, bpmB) < DOUBLE_TIME_RATIO
  ) {
    const tempo = `at about ${Math.round((bpmA + bpmB) / 2)} BPM`;
    if (!keyClause) {
      return [`Both are ${tempo}.`];
    }
    return [
      trackA.key === trackB.key
        ? `${keyClause} ${tempo}.`
        : `${keyClause}; both are ${tempo}.`,
    ];
  }

  if (!isMatch && trackA.key && trackB.key && trackA.key !== trackB.key) {
    return [
      `A is in ${trackA.key} at ${bpmA} BPM and B in ${trackB.key} at ${bpmB}.`,
    ];
  }
  const tempoSentence = `A is at ${bpmA} BPM and B at ${bpmB}${isMatch ? ', the same pulse in half and double time' : ''}.`;
  return keyClause ? [`${keyClause}.`, tempoSentence] : [tempoSentence];
}

function describeKeys(keyA: string | null, keyB: string | null): string | null {
  if (keyA && keyB) {
    return keyA === keyB
      ? `Both are in ${keyA}`
      : `A is in ${keyA} and B in ${keyB}`;
  }
  if (keyA) {
    return `A is in ${keyA} and B has no clear key`;
  }
  return keyB && `A has no clear key and B is in ${keyB}`;
}
