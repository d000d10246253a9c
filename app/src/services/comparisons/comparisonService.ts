import type { InferenceRuntime } from '@akin/engine';

import { isUnfinished, type Comparison } from '../../repositories/comparison';
import type { CoreRepositories } from '../../repositories/coreRepositories';
import { createRecordId } from '../../repositories/recordStore';
import { classifyError, logError } from '../errors';
import type { StorageCleaner } from '../storageCleaner';
import type { FeatureService } from '../tracks/featureService';
import { analysePair, type AnalysisProgress } from './analysePair';
import type { AnalysisQueue } from './analysisQueue';
import {
  INTERRUPTED_OUTCOME,
  QUEUED_RUN,
  type AnalysisRuns,
  type RunOutcome,
} from './analysisRuns';

export interface ComparisonService {
  /** Saves a comparison, queues its analysis and resolves to its id. `AnalysisRuns` reports the rest. */
  startComparison(
    request: Pick<Comparison, 'trackAId' | 'trackBId' | 'coverCheck'>,
  ): Promise<string>;
  /** Queues a failed or cancelled comparison again. */
  retryComparison(comparison: Comparison): void;
  /** The record stays, so that it can be retried, until `deleteIfCancelled` or the next launch. */
  cancelComparison(comparisonId: string): Promise<void>;
  deleteIfCancelled(comparisonId: string): Promise<void>;
  /** Replaces a finished result by one with the other-version check. If it rejects, the old result stands. */
  addCoverCheck(comparison: Comparison): Promise<void>;
  /** Its result, cache files and unused tracks are then removed in the background. */
  deleteComparison(comparisonId: string): Promise<void>;
  /** Marks the runs of the previous launch as interrupted, and removes what that launch left behind. */
  recoverAfterLaunch(): Promise<void>;
}

interface ComparisonDependencies {
  readonly analysisQueue: AnalysisQueue;
  readonly analysisRuns: AnalysisRuns;
  readonly featureService: FeatureService;
  readonly repositories: CoreRepositories;
  readonly runtime: InferenceRuntime;
  readonly storageCleaner: StorageCleaner;
}

const NO_ERROR = { errorCode: null, failedTrackId: null };

export function createComparisonService({
  analysisQueue,
  analysisRuns,
  featureService,
  repositories: { comparisons, results, tracks },
  runtime,
  storageCleaner,
}: ComparisonDependencies): ComparisonService {
  async function analyseAndSave(
    { id, trackAId, trackBId, coverCheck }: Comparison,
    signal: AbortSignal,
    onProgress?: (progress: AnalysisProgress) => void,
  ): Promise<void> {
    const trackA = await tracks.getRecord(trackAId);
    const trackB = await tracks.getRecord(trackBId);
    if (!trackA || !trackB) {
      throw new Error(
        `A track record of comparison ${id} is missing or damaged`,
      );
    }
    const result = await analysePair(trackA, trackB, {
      featureService,
      runtime,
      coverCheck,
      signal,
      onProgress,
    });
    const resultId = createRecordId();
    await storageCleaner.retainDuring([resultId], async () => {
      await results.saveRecord(resultId, result);
      if (!signal.aborted) {
        const { score, band } = result;
        await comparisons.updateRecord(id, {
          status: 'done',
          coverCheck,
          resultId,
          score,
          band,
          ...NO_ERROR,
        });
      }
    });
  }

  /** Shows `outcome` even if it cannot be saved, in which case the next launch reads "interrupted". */
  async function setOutcome(id: string, outcome: RunOutcome): Promise<void> {
    analysisRuns.updateRun(id, outcome);
    await comparisons.updateRecord(id, outcome).catch(logError);
  }

  async function runComparison(comparison: Comparison): Promise<void> {
    const { id } = comparison;
    analysisRuns.updateRun(id, QUEUED_RUN);
    try {
      await analysisQueue.enqueueTask(id, async signal => {
        await setOutcome(id, { status: 'analysing', ...NO_ERROR });
        await analyseAndSave(comparison, signal, progress => {
          if (!signal.aborted) {
            analysisRuns.updateRun(id, { progress });
          }
        });
        if (!signal.aborted) {
          analysisRuns.updateRun(id, { status: 'done' });
        }
      });
    } catch (error) {
      await setOutcome(id, {
        status: 'failed',
        errorCode: classifyError(error),
        failedTrackId: analysisRuns.getRun(id)?.progress.activeTrackId ?? null,
      });
    }
  }

  async function deleteComparison(id: string): Promise<void> {
    const comparison = await comparisons.getRecord(id);
    await comparisons.deleteRecords([id]);
    analysisQueue.abortTask(id);
    void storageCleaner.removeUnusedData(
      comparison
        ? [comparison.trackAId, comparison.trackBId, comparison.resultId]
        : [],
    );
  }

  return {
    async startComparison(request) {
      const comparison: Comparison = {
        id: createRecordId(),
        ...request,
        status: 'queued',
        resultId: null,
        score: null,
        band: null,
        ...NO_ERROR,
        createdAt: new Date().toISOString(),
      };
      // The run exists before the record, which would otherwise read as interrupted.
      analysisRuns.updateRun(comparison.id, QUEUED_RUN);
      await storageCleaner.retainDuring(
        [request.trackAId, request.trackBId],
        () => comparisons.saveRecord(comparison.id, comparison),
      );
      void runComparison(comparison);
      return comparison.id;
    },

    retryComparison(comparison) {
      if (!analysisQueue.hasTask(comparison.id)) {
        void runComparison(comparison);
      }
    },

    async cancelComparison(id) {
      if (analysisQueue.hasTask(id)) {
        analysisQueue.abortTask(id);
        await setOutcome(id, { status: 'cancelled', ...NO_ERROR });
      }
    },

    async deleteIfCancelled(id) {
      if (analysisRuns.getRun(id)?.status === 'cancelled') {
        await deleteComparison(id);
      }
    },

    async addCoverCheck(comparison) {
      if (!analysisQueue.hasTask(comparison.id)) {
        await analysisQueue.enqueueTask(comparison.id, signal =>
          analyseAndSave({ ...comparison, coverCheck: true }, signal),
        );
      }
    },

    deleteComparison,

    async recoverAfterLaunch() {
      const records = await comparisons.getRecords(await comparisons.listIds());
      for (const record of records) {
        if (analysisRuns.getRun(record.id)) {
          continue;
        }
        if (isUnfinished(record)) {
          await comparisons
            .updateRecord(record.id, INTERRUPTED_OUTCOME)
            .catch(logError);
        } else if (record.status === 'cancelled') {
          await deleteComparison(record.id);
        }
      }
      await storageCleaner.removeUnusedData();
    },
  };
}
