import { extractHarmony } from '../harmony';
import {
  createAnalysisContext,
  scopeProgress,
  type AnalysisContext,
  type AnalysisOptions,
} from '../inference/analysisContext';
import { extractMelody } from '../melody';
import { extractRhythm } from '../rhythm';
import { extractSharedAudio } from '../sharedAudio';
import { prepareSignal } from '../signal/prepareSignal';
import type { DecodedAudio, Signal } from '../signal/signal';
import { extractSound } from '../sound';
import type { TrackFeatures } from './trackFeatures';

export interface ExtractionOptions extends AnalysisOptions {
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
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
  const context = createAnalysisContext(options, options.onProgress);
  // An async function would keep `audio`, the largest allocation, alive until it returned.
  return prepareSignal(audio, scopeProgress(context, 0, 0.05)).then(signal =>
    extractSignalFeatures(signal, context),
  );
}

/** The progress ranges follow each step's share of the time in `npm run benchmark`. */
async function extractSignalFeatures(
  signal: Signal,
  context: AnalysisContext,
): Promise<TrackFeatures> {
  const features: TrackFeatures = {
    durationMs: signal.durationMs,
    rmsLevel: signal.rmsLevel,
    harmony: await extractHarmony(signal, scopeProgress(context, 0.05, 0.2)),
    melody: await extractMelody(signal, scopeProgress(context, 0.2, 0.65)),
    rhythm: await extractRhythm(signal, scopeProgress(context, 0.65, 0.82)),
    sound: await extractSound(signal, scopeProgress(context, 0.82, 0.9)),
    sharedAudio: await extractSharedAudio(
      signal,
      scopeProgress(context, 0.9, 1),
    ),
  };
  context.reportProgress(1);
  return features;
}
