import type { AnalysisContext } from '../inference/analysisContext';
import { findMaxIndex } from '../math/statistics';
import type { Alignment } from './alignment';
import { listPeaks, PEAK_BIN_COUNT } from './peaks';
import { getFrameCount, type SharedAudioFeatures } from './spectrogram';

/** B needs more peaks than A, because its blocks begin at other points of the audio. */
const PEAKS_PER_BLOCK_A = 1;
const PEAKS_PER_BLOCK_B = 3;

/**
 * Aligns the tracks at the time offset where most of their peaks coincide. Between two
 * copies of a looped song every repeat matches, and only this offset spans their whole length.
 */
export async function estimateCopyAlignment(
  a: SharedAudioFeatures,
  b: SharedAudioFeatures,
  context: AnalysisContext,
): Promise<Alignment> {
  const framesByBinB = Array.from(
    { length: PEAK_BIN_COUNT },
    (): number[] => [],
  );
  for (const { bin, frame } of await listPeaks(b, PEAKS_PER_BLOCK_B, context)) {
    // A peak between two frames may be found in either, so it votes for both.
    framesByBinB[bin].push(frame, frame + 1);
  }

  const zeroOffsetIndex = getFrameCount(a.spectrogram);
  const voteCounts = new Int32Array(
    zeroOffsetIndex + getFrameCount(b.spectrogram),
  );
  const frameSumsA = new Int32Array(voteCounts.length);
  for (const { bin, frame } of await listPeaks(a, PEAKS_PER_BLOCK_A, context)) {
    for (const frameB of framesByBinB[bin]) {
      voteCounts[zeroOffsetIndex + frameB - frame] += 1;
      frameSumsA[zeroOffsetIndex + frameB - frame] += frame;
    }
    await context.yieldIfNeeded();
  }

  const bestIndex = findMaxIndex(voteCounts);
  const centreFrameA = Math.round(
    frameSumsA[bestIndex] / Math.max(1, voteCounts[bestIndex]),
  );
  return {
    centreFrameA,
    centreFrameB: centreFrameA + bestIndex - zeroOffsetIndex,
    pitchShiftSemitones: 0,
    speedRatio: 1,
  };
}
