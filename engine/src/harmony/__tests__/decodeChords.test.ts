import { context } from '@akin/test/audio/engine';

import { decodeChords } from '../decodeChords';
import { CLASS_COUNT } from '../notation';

function createLogProbabilities(bestClasses: number[]) {
  return Float32Array.from(
    { length: bestClasses.length * CLASS_COUNT },
    (_, index) =>
      index % CLASS_COUNT === bestClasses[Math.floor(index / CLASS_COUNT)]
        ? 0
        : -2,
  );
}

it('places a change at the first frame of the new chord', async () => {
  const runs = await decodeChords(
    createLogProbabilities([4, 4, 4, 7, 7, 7, 7]),
    context,
  );

  expect(runs).toEqual([
    { classIndex: 4, startFrame: 0, frameCount: 3 },
    { classIndex: 7, startFrame: 3, frameCount: 4 },
  ]);
});

it('ignores a chord that lasts one frame', async () => {
  const runs = await decodeChords(
    createLogProbabilities([4, 4, 4, 7, 4, 4, 4]),
    context,
  );

  expect(runs).toEqual([{ classIndex: 4, startFrame: 0, frameCount: 7 }]);
});
