import {
  compareFeatures,
  getTrackProfile,
  type AnalysisStage,
  type ComparisonResult,
  type InferenceRuntime,
  type TrackFeatures,
  type TrackProfile,
} from '@akin/engine';

import type { Track } from '../../repositories/track';
import { logError } from '../errors';
import type { FeatureService } from '../tracks/featureService';

/** Each report causes a render, which takes time from the analysis on the same thread. */
const MIN_REPORT_INTERVAL_MS = 200;

export interface AnalysisProgress {
  readonly stage: AnalysisStage;
  /** Completed part of `stage`, from 0 to 1. */
  readonly fraction: number;
  /** The track that is being decoded or measured. */
  readonly activeTrackId: string | null;
  /** Profiles of A and B, known after the features stage. */
  readonly profiles: readonly TrackProfile[];
  /** Dimension value of each finished stage, or null if it was not measured. */
  readonly stageValues: Readonly<Partial<Record<AnalysisStage, number | null>>>;
}

export const INITIAL_PROGRESS: AnalysisProgress = {
  stage: 'decode',
  fraction: 0,
  activeTrackId: null,
  profiles: [],
  stageValues: {},
};

interface PairAnalysisOptions {
  readonly featureService: FeatureService;
  readonly runtime: InferenceRuntime;
  readonly coverCheck: boolean;
  readonly signal: AbortSignal;
  readonly onProgress?: (progress: AnalysisProgress) => void;
}

/**
 * Runs every stage for two tracks. Tracks are decoded one at a time, so the
 * decode stage covers the first uncached track and the features stage the rest.
 */
export async function analysePair(
  trackA: Track,
  trackB: Track,
  { featureService, onProgress, ...engineOptions }: PairAnalysisOptions,
): Promise<ComparisonResult> {
  let progress = INITIAL_PROGRESS;
  let lastReportMs = 0;

  function reportProgress(fields: Partial<AnalysisProgress>): void {
    progress = { ...progress, ...fields };
    lastReportMs = Date.now();
    onProgress?.(progress);
  }

  function reportFraction(stage: AnalysisStage, fraction: number): void {
    if (
      stage !== progress.stage ||
      Date.now() - lastReportMs >= MIN_REPORT_INTERVAL_MS
    ) {
      reportProgress({ stage, fraction });
    }
  }

  function loadFeatures(
    track: Track,
    startFraction: number,
    endFraction: number,
  ): Promise<TrackFeatures> {
    reportProgress({ activeTrackId: track.id });
    return featureService.loadFeatures(track, {
      signal: engineOptions.signal,
      onProgress: fraction =>
        reportFraction(
          'features',
          startFraction + fraction * (endFraction - startFraction),
        ),
    });
  }

  const shareOfA = await estimateShareOfA(trackA, trackB, featureService);
  const featuresA = await loadFeatures(trackA, 0, shareOfA);
  const featuresB = await loadFeatures(trackB, shareOfA, 1);
  reportProgress({
    stage: 'features',
    fraction: 1,
    activeTrackId: null,
    profiles: [featuresA, featuresB].map(getTrackProfile),
  });

  return compareFeatures(featuresA, featuresB, {
    ...engineOptions,
    onProgress: reportFraction,
    onStageEnd: (stage, value) =>
      reportProgress({
        fraction: 1,
        stageValues: { ...progress.stageValues, [stage]: value },
      }),
    onCoverCheckError: logError,
  });
}

/** Returns the part of the features stage, from 0 to 1, that track A takes. */
async function estimateShareOfA(
  trackA: Track,
  trackB: Track,
  featureService: FeatureService,
): Promise<number> {
  if (await featureService.hasCachedFeatures(trackA)) {
    return 0;
  }
  if (
    trackA.sha256 === trackB.sha256 ||
    (await featureService.hasCachedFeatures(trackB))
  ) {
    return 1;
  }
  return trackA.durationMs / (trackA.durationMs + trackB.durationMs);
}
