import { TrackError, type TrackFeatures } from '@akin/engine';
import { createWorkerPool, type WorkerPool } from '@akin/engine-node';

import type * as AnalysisTasks from './analysisTasks';

export type AnalysisPool = WorkerPool<typeof AnalysisTasks>;

/** `threadCount` defaults to one per core. */
export function createAnalysisPool(threadCount?: number): AnalysisPool {
  return createWorkerPool(require.resolve('./analysisTasks'), threadCount);
}

/** Rejects with a `TrackError`. */
export async function extractFileFeatures(
  pool: AnalysisPool,
  filePath: string,
): Promise<TrackFeatures> {
  const outcome = await pool.runTask('analyseFile', filePath);
  if ('errorCode' in outcome) {
    throw new TrackError(outcome.errorCode, outcome.message);
  }
  return outcome;
}
