import { isUnfinished, type Comparison } from '../../repositories/comparison';
import { INITIAL_PROGRESS, type AnalysisProgress } from './analysePair';

export type RunOutcome = Pick<
  Comparison,
  'status' | 'errorCode' | 'failedTrackId'
>;

export interface AnalysisRun extends RunOutcome {
  readonly progress: AnalysisProgress;
}

/** The runs started since launch. They are in memory, so a full disk cannot stop them reporting. */
export interface AnalysisRuns {
  getRun(comparisonId: string): AnalysisRun | null;
  updateRun(comparisonId: string, fields: Partial<AnalysisRun>): void;
  /** Returns a function that unsubscribes. */
  subscribe(
    listener: (comparisonId: string, run: AnalysisRun) => void,
  ): () => void;
}

export const QUEUED_RUN: AnalysisRun = {
  status: 'queued',
  errorCode: null,
  failedTrackId: null,
  progress: INITIAL_PROGRESS,
};

export const INTERRUPTED_OUTCOME: RunOutcome = {
  status: 'failed',
  errorCode: 'interrupted',
  failedTrackId: null,
};

export function createAnalysisRuns(): AnalysisRuns {
  const runs = new Map<string, AnalysisRun>();
  const listeners = new Set<(comparisonId: string, run: AnalysisRun) => void>();

  return {
    getRun: comparisonId => runs.get(comparisonId) ?? null,
    updateRun(comparisonId, fields) {
      const run = { ...QUEUED_RUN, ...runs.get(comparisonId), ...fields };
      runs.set(comparisonId, run);
      listeners.forEach(listener => listener(comparisonId, run));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns how a comparison that has not run since launch ended. */
export function getStoredRun(comparison: Comparison): AnalysisRun {
  const { status, errorCode, failedTrackId } = isUnfinished(comparison)
    ? INTERRUPTED_OUTCOME
    : comparison;
  return { status, errorCode, failedTrackId, progress: INITIAL_PROGRESS };
}
