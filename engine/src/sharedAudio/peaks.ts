import type { AnalysisContext } from '../inference/analysisContext';

/** Peaks lie on DFT bins from 130 Hz to 4 kHz. On a logarithmic axis they would fall on the same few semitones in every song. */
export const PEAK_BIN_COUNT = 360;
export const PEAK_BLOCK_FRAME_COUNT = 16;
export const PEAKS_PER_BLOCK = 8;
const BLOCKS_PER_YIELD = 128;

/** The onset of a partial. */
export interface Peak {
  readonly frame: number;
  readonly bin: number;
  /** Logarithmic, from 1 to 255. */
  readonly strength: number;
}

/** Both arrays are `[block, PEAKS_PER_BLOCK]`, strongest first. */
export interface PeakFeatures {
  /** `bin * PEAK_BLOCK_FRAME_COUNT + frame`, with the frame counted within the block. */
  readonly peakCells: Int16Array;
  /** 0 marks an unused slot. */
  readonly peakStrengths: Uint8Array;
}

/** Returns up to `countPerBlock` of the strongest peaks of each block, in order of time. */
export async function listPeaks(
  features: PeakFeatures,
  countPerBlock: number,
  context: AnalysisContext,
): Promise<Peak[]> {
  const blockCount = features.peakCells.length / PEAKS_PER_BLOCK;
  const peaks: Peak[] = [];
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    peaks.push(...listBlockPeaks(features, blockIndex, countPerBlock));
    if (blockIndex % BLOCKS_PER_YIELD === 0) {
      await context.yieldIfNeeded();
    }
  }
  return peaks;
}

function listBlockPeaks(
  { peakCells, peakStrengths }: PeakFeatures,
  blockIndex: number,
  count: number,
): Peak[] {
  const startIndex = blockIndex * PEAKS_PER_BLOCK;
  return Array.from(
    peakCells.subarray(startIndex, startIndex + count),
    (cell, rank) => ({
      frame:
        blockIndex * PEAK_BLOCK_FRAME_COUNT + (cell % PEAK_BLOCK_FRAME_COUNT),
      bin: Math.floor(cell / PEAK_BLOCK_FRAME_COUNT),
      strength: peakStrengths[startIndex + rank],
    }),
  )
    .filter(peak => peak.strength > 0)
    .sort((left, right) => left.frame - right.frame);
}
