import { extractHarmony } from '../harmony';
import {
  createAnalysisContext,
  type AnalysisContext,
  type AnalysisOptions,
} from '../inference/analysisContext';
import { extractMelody } from '../melody';
import { extractRhythm } from '../rhythm';
import { extractSharedAudio } from '../sharedAudio';
import { prepareSignal } from '../signal/prepareSignal';
import type { DecodedAudio } from '../signal/signal';
import { extractSound } from '../sound';
import type { FeatureGroups, TrackFeatures } from './trackFeatures';

export type ExtractionStep = 'signal' | keyof FeatureGroups;

/** Each range follows the step's share of the time in `npm run benchmark`. */
const PROGRESS_RANGES: Readonly<
  Record<ExtractionStep, readonly [number, number]>
> = {
  signal: [0, 0.09],
  harmony: [0.09, 0.2],
  melody: [0.2, 0.65],
  rhythm: [0.65, 0.79],
  sound: [0.79, 0.9],
  sharedAudio: [0.9, 1],
};

export interface ExtractionOptions extends AnalysisOptions {
  /** Receives the completed fraction of the whole extraction, from 0 to 1, and the current step. */
  readonly onProgress?: (fraction: number, step: ExtractionStep) => void;
}

/**
 * Analyses one track. The result depends only on `audio`, so it can be cached
 * by file hash and `FEATURE_VERSION`. Rejects with a `TrackError` or an
 * `AnalysisCancelledError`.
 */
export function extractFeatures(
  audio: DecodedAudio,
  options: ExtractionOptions,
): Promise<TrackFeatures> {
  const context = createAnalysisContext(options);

  function startStep(step: ExtractionStep): AnalysisContext {
    const [start, end] = PROGRESS_RANGES[step];
    options.onProgress?.(start, step);
    return {
      ...context,
      reportProgress: fraction =>
        options.onProgress?.((1 - fraction) * start + fraction * end, step),
    };
  }

  // An async function would keep `audio`, the largest allocation, alive until it returned.
  return prepareSignal(audio, startStep('signal')).then(async signal => ({
    durationMs: signal.durationMs,
    rmsLevel: signal.rmsLevel,
    harmony: await extractHarmony(signal, startStep('harmony')),
    melody: await extractMelody(signal, startStep('melody')),
    rhythm: await extractRhythm(signal, startStep('rhythm')),
    sound: await extractSound(signal, startStep('sound')),
    sharedAudio: await extractSharedAudio(signal, startStep('sharedAudio')),
  }));
}
