import { availableParallelism } from 'node:os';

import { trackProgress } from '@akin/engine-node';
import pLimit from 'p-limit';

/** Computes one value per item concurrently, and prints each as a JSON line in the order of `items`. */
export async function printJsonLines<Item>(
  label: string,
  items: readonly Item[],
  computeLine: (item: Item) => Promise<object>,
): Promise<void> {
  const limitConcurrency = pLimit(2 * availableParallelism());
  let previousPrint = Promise.resolve();
  const prints = items.map(item => {
    previousPrint = Promise.all([
      limitConcurrency(computeLine, item),
      previousPrint,
    ]).then(([line]) => console.log(JSON.stringify(line)));
    return previousPrint;
  });
  await trackProgress(label, prints);
}
