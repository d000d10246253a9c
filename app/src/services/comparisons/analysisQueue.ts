import pLimit from 'p-limit';

import type { WakeLock } from '../wakeLock';

/** Runs one analysis at a time, with the screen awake. */
export interface AnalysisQueue {
  /** An aborted task resolves, whatever it throws, and is skipped if it has not started. */
  enqueueTask(
    comparisonId: string,
    task: (signal: AbortSignal) => Promise<void>,
  ): Promise<void>;
  hasTask(comparisonId: string): boolean;
  /** Returns at once, although a decoder call that has started runs to its end. */
  abortTask(comparisonId: string): void;
  /** Resolves when no task can write to storage any more. */
  abortAllTasks(): Promise<void>;
}

export function createAnalysisQueue(wakeLock: WakeLock): AnalysisQueue {
  const controllers = new Map<string, AbortController>();
  const enqueue = pLimit(1);

  function abortTask(comparisonId: string): void {
    controllers.get(comparisonId)?.abort();
    controllers.delete(comparisonId);
  }

  return {
    async enqueueTask(comparisonId, task) {
      const controller = new AbortController();
      const { signal } = controller;
      controllers.set(comparisonId, controller);
      const releaseWakeLock = wakeLock.acquire();
      try {
        await enqueue(() => (signal.aborted ? undefined : task(signal)));
      } catch (error) {
        if (!signal.aborted) {
          throw error;
        }
      } finally {
        releaseWakeLock();
        if (controllers.get(comparisonId) === controller) {
          controllers.delete(comparisonId);
        }
      }
    },
    hasTask: comparisonId => controllers.has(comparisonId),
    abortTask,
    async abortAllTasks() {
      [...controllers.keys()].forEach(abortTask);
      await enqueue(() => undefined);
    },
  };
}
