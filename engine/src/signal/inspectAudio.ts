import {
  createAnalysisContext,
  type AnalysisOptions,
} from '../inference/analysisContext';
import { computeMean } from '../math/statistics';
import { measureLevels } from './measureLevels';
import type { DecodedAudio } from './signal';

const WAVEFORM_LENGTH = 160;

export interface AudioOverview {
  readonly durationMs: number;
  /** `WAVEFORM_LENGTH` evenly spaced levels, as integers where the loudest is 100. */
  readonly waveform: number[];
}

/** Validates `audio` without analysing it. Throws a `TrackError` as `extractFeatures` would. */
export async function inspectAudio(
  audio: DecodedAudio,
  options: AnalysisOptions,
): Promise<AudioOverview> {
  const { durationMs, blockLevels } = await measureLevels(
    audio,
    createAnalysisContext(options),
  );
  const blocksPerLevel = blockLevels.length / WAVEFORM_LENGTH;
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
    computeMean(
      blockLevels.subarray(
        Math.floor(index * blocksPerLevel),
        Math.ceil((index + 1) * blocksPerLevel),
      ),
    ),
  );
  const maxLevel = Math.max(...levels);
  return {
    durationMs,
    waveform: levels.map(level => Math.round((100 * level) / maxLevel)),
  };
}
