import {
  AnalysisCancelledError,
  createAnalysisContext,
  type AnalysisOptions,
} from '../inference/analysisContext';
import type { ComparisonResult, Dimension } from '../result/schemas';
import { WEIGHTED_DIMENSIONS } from '../result/score';
import { buildResult } from './buildResult';
import { matchDimension } from './matchDimension';
import {
  getCalibration,
  scoreDimension,
  type DimensionMatches,
} from './scoreDimension';
import { STAGE_BY_DIMENSION, type AnalysisStage } from './stages';
import { isSoloMelody, type TrackFeatures } from './trackFeatures';

export interface ComparisonOptions extends AnalysisOptions {
  /** Runs the other-version check. Without it the cover model is not loaded. */
  readonly coverCheck?: boolean;
  /** Receives the completed fraction of the current stage, from 0 to 1. */
  readonly onProgress?: (stage: AnalysisStage, fraction: number) => void;
  /** Receives the dimension value of each finished stage, or null if it was not measured. */
  readonly onStageEnd?: (stage: AnalysisStage, value: number | null) => void;
  /** Receives the cause when `coverCheckStatus` becomes `failed`. */
  readonly onCoverCheckError?: (error: unknown) => void;
}

/** Compares two analysed tracks. Needs no audio. Rejects with an `AnalysisCancelledError`. */
export async function compareFeatures(
  featuresA: TrackFeatures,
  featuresB: TrackFeatures,
  options: ComparisonOptions,
): Promise<ComparisonResult> {
  const context = createAnalysisContext(options);
  const hasSoloMelody = isSoloMelody(featuresA) || isSoloMelody(featuresB);
  const matches: DimensionMatches = {};

  async function runStage(dimension: Dimension): Promise<void> {
    const stage = STAGE_BY_DIMENSION[dimension];
    options.onProgress?.(stage, 0);
    if (getCalibration(dimension, hasSoloMelody)) {
      matches[dimension] = await matchDimension(
        dimension,
        featuresA,
        featuresB,
        {
          ...context,
          reportProgress: fraction => options.onProgress?.(stage, fraction),
        },
      );
    }
    options.onStageEnd?.(
      stage,
      scoreDimension(dimension, matches, hasSoloMelody)?.value ?? null,
    );
    await context.yieldIfNeeded();
  }

  async function runCoverCheck(): Promise<
    ComparisonResult['coverCheckStatus']
  > {
    try {
      await runStage('other_version');
      return 'done';
    } catch (error) {
      if (error instanceof AnalysisCancelledError) {
        throw error;
      }
      options.onCoverCheckError?.(error);
      return 'failed';
    }
  }

  for (const dimension of WEIGHTED_DIMENSIONS) {
    await runStage(dimension);
  }
  await runStage('shared_audio');
  const coverCheckStatus = options.coverCheck ? await runCoverCheck() : 'off';
  return buildResult(featuresA, featuresB, matches, coverCheckStatus);
}
