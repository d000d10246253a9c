import { SingleBar } from 'cli-progress';

/** Awaits all `tasks` and shows the finished count on standard error meanwhile. */
export async function trackProgress<Result>(
  label: string,
  tasks: readonly Promise<Result>[],
): Promise<Result[]> {
  const bar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    clearOnComplete: true,
    noTTYOutput: true,
    notTTYSchedule: 30_000,
  });
  bar.start(tasks.length, 0);
  try {
    return await Promise.all(
      tasks.map(task => task.finally(() => bar.increment())),
    );
  } finally {
    bar.stop();
  }
}
