import type { AnalysisContext } from '../inference/analysisContext';
import { computeQuantile } from '../math/statistics';
import {
  findSteadyRuns,
  SUNG_NOTE_TOLERANCE_SEMITONES,
} from './findSteadyRuns';

/** The further a note strays from its pitch, the longer it must last to be unlike a spoken syllable. */
const NOTE_CRITERIA = {
  played: { toleranceSemitones: 0.08, minFrameCount: 3 },
  sung: { toleranceSemitones: SUNG_NOTE_TOLERANCE_SEMITONES, minFrameCount: 6 },
  wideVibrato: { toleranceSemitones: 2, minFrameCount: 16 },
};
/** Voiced frames that are judged together: 6 s. */
const SECTION_SIZE_FRAMES = 188;
const MIN_NOTE_SHARE = 0.3;
/** 1 s. */
const MIN_NOTE_FRAME_COUNT = 31;
/** Monotonous speech does hold a pitch, but seldom one that is an interval away from its main pitch. */
const MIN_OTHER_PITCH_SHARE = 0.1;
const MIN_INTERVAL_SEMITONES = 1.5;
/** Low enough for a rapped song with a sung hook. */
const MIN_MELODIC_SECTION_SHARE = 0.1;
/** A glide is a pitch change of this size over two frames. */
const MIN_GLIDE_SEMITONES = 0.03;
const MAX_GLIDE_SEMITONES = 1;
const MIN_GLIDE_COUNT = 150;
/** Spoken syllables fall in pitch more often than most sung notes do. */
const MIN_SPEECH_FALLING_SHARE = 0.6;
/** A track with the intonation of speech needs this multiple of both minimum shares. */
const SPEECH_SHARE_FACTOR = 1.6;

/** True if enough of `pitches` (0 when unvoiced) consists of held notes of different pitches. */
export async function detectMelody(
  pitches: Float32Array,
  context: AnalysisContext,
): Promise<boolean> {
  const voicedFrames: number[] = [];
  for (let frame = 0; frame < pitches.length; frame++) {
    if (pitches[frame] > 0) {
      voicedFrames.push(frame);
    }
  }
  if (voicedFrames.length < MIN_NOTE_FRAME_COUNT) {
    return false;
  }
  const sectionCount = Math.max(
    1,
    Math.floor(voicedFrames.length / SECTION_SIZE_FRAMES),
  );
  const sectionSize = Math.floor(voicedFrames.length / sectionCount);
  const shareFactor = hasSpeechIntonation(pitches) ? SPEECH_SHARE_FACTOR : 1;
  let melodicSectionCount = 0;
  for (let index = 0; index < sectionCount; index++) {
    const section = pitches.subarray(
      voicedFrames[index * sectionSize],
      voicedFrames[(index + 1) * sectionSize - 1] + 1,
    );
    melodicSectionCount += isMelodic(section, sectionSize, shareFactor) ? 1 : 0;
    if (melodicSectionCount >= MIN_MELODIC_SECTION_SHARE * sectionCount) {
      return true;
    }
    await context.yieldIfNeeded();
  }
  return false;
}

function hasSpeechIntonation(pitches: Float32Array): boolean {
  let glideCount = 0;
  let fallingCount = 0;
  for (let frame = 2; frame < pitches.length; frame++) {
    const change = pitches[frame] - pitches[frame - 2];
    const size = Math.abs(change);
    if (
      pitches[frame - 1] > 0 &&
      size > MIN_GLIDE_SEMITONES &&
      size < MAX_GLIDE_SEMITONES
    ) {
      glideCount++;
      fallingCount += change < 0 ? 1 : 0;
    }
  }
  return (
    glideCount >= MIN_GLIDE_COUNT &&
    fallingCount >= MIN_SPEECH_FALLING_SHARE * glideCount
  );
}

function isMelodic(
  pitches: Float32Array,
  voicedFrameCount: number,
  shareFactor: number,
): boolean {
  return Object.values(NOTE_CRITERIA).some(
    ({ toleranceSemitones, minFrameCount }) => {
      const heldPitches = findSteadyRuns(pitches, toleranceSemitones)
        .filter(run => run.length >= minFrameCount)
        .flatMap(run => Array<number>(run.length).fill(run.pitch));
      const mainPitch = computeQuantile(heldPitches, 0.5);
      const otherPitches = heldPitches.filter(
        pitch => Math.abs(pitch - mainPitch) >= MIN_INTERVAL_SEMITONES,
      );
      return (
        heldPitches.length >= MIN_NOTE_FRAME_COUNT &&
        heldPitches.length >= shareFactor * MIN_NOTE_SHARE * voicedFrameCount &&
        otherPitches.length >=
          shareFactor * MIN_OTHER_PITCH_SHARE * voicedFrameCount
      );
    },
  );
}
