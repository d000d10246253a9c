import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

type TaskFunctions<Tasks> = {
  [Name in keyof Tasks]: (input: never) => Promise<unknown>;
};

export interface WorkerPool<Tasks extends TaskFunctions<Tasks>> {
  /** Calls the exported function `name` on an idle thread. Errors lose their class on the way back. */
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): ReturnType<Tasks[Name]>;
  close(): Promise<void>;
}

/** Starts threads that run the functions exported by the TypeScript module at `modulePath`. */
export function createWorkerPool<Tasks extends TaskFunctions<Tasks>>(
  modulePath: string,
  threadCount = availableParallelism(),
): WorkerPool<Tasks> {
  const pool = new Piscina({
    filename: require.resolve('./workerEntry.js'),
    workerData: { modulePath },
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  return {
    runTask: (name, input) => pool.run({ name, input }) as never,
    close: () => pool.close(),
  };
}
