import { availableParallelism } from 'node:os';

import { createWorkerPool, type WorkerPool } from '@akin/engine-node';

import type * as FileTasks from './fileTasks';

export type FilePool = WorkerPool<typeof FileTasks>;

/** Starts one thread per core, but no more than `fileCount`. */
export function createFilePool(fileCount: number): FilePool {
  return createWorkerPool(
    require.resolve('./fileTasks'),
    Math.max(1, Math.min(fileCount, availableParallelism())),
  );
}
