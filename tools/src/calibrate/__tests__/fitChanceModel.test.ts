import { computeSignificance } from '@akin/engine/src/calibration/chanceModel';
import seedrandom from 'seedrandom';

import { fitChanceModel } from '../fitChanceModel';

const SHORT = { comparedMsA: 15_000, comparedMsB: 15_000 };
const LONG = { comparedMsA: 240_000, comparedMsB: 240_000 };

/** Statistics are uniform on 0 to 10 for short pairs and on 20 to 60 for long pairs. */
function fitUniformModel() {
  const getRandom = seedrandom('1');
  return fitChanceModel(
    Array.from({ length: 2000 }).flatMap(() => [
      { ...SHORT, statistic: 10 * getRandom() },
      { ...LONG, statistic: 20 + 40 * getRandom() },
    ]),
  );
}

it.each([
  ['median of short pairs', 5, SHORT, 0],
  ['median of long pairs', 40, LONG, 0],
  ['99th percentile of short pairs', 9.9, SHORT, 1],
  ['99th percentile of long pairs', 59.6, LONG, 1],
])('recovers the %s', (_, statistic, lengths, expectedSignificance) => {
  const significance = computeSignificance(
    fitUniformModel(),
    statistic,
    lengths,
  );
  expect(Math.abs(significance - expectedSignificance)).toBeLessThan(0.1);
});
