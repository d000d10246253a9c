import type { Lead } from './selectLead';

const MIN_PROBABILITY = 0.15;
const MIN_PEAK_PROBABILITY = 0.5;
const MAX_JUMP_SEMITONES = 1.2;

/**
 * Returns the pitches of `lead`, with 0 in unvoiced frames. A run of continuous pitch
 * above `MIN_PROBABILITY` is voiced if it reaches `MIN_PEAK_PROBABILITY` (hysteresis).
 */
export function getVoicedPitches({
  pitches,
  probabilities,
}: Lead): Float32Array {
  const voicedPitches = pitches.slice();
  let startFrame = 0;
  let isVoiced = false;
  for (let frame = 0; frame < pitches.length; frame++) {
    isVoiced ||= probabilities[frame] >= MIN_PEAK_PROBABILITY;
    const isContinued =
      probabilities[frame] >= MIN_PROBABILITY &&
      probabilities[frame + 1] >= MIN_PROBABILITY &&
      Math.abs(pitches[frame + 1] - pitches[frame]) <= MAX_JUMP_SEMITONES;
    if (!isContinued) {
      if (!isVoiced) {
        voicedPitches.fill(0, startFrame, frame + 1);
      }
      startFrame = frame + 1;
      isVoiced = false;
    }
  }
  return voicedPitches;
}
