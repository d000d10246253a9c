import { scoreMatch } from '../scoreMatch';

const CALIBRATION = {
  chanceModel: {
    medianCoefficients: [10, 2, 2],
    logSpreadCoefficients: [Math.log(10), 0, 0],
    percentiles: [-0.2, 0, 0.4, 1],
  },
  significanceCurve: [
    [0, 10],
    [1, 50],
    [3, 90],
  ],
  identityCurve: [
    [0.5, 0],
    [1, 100],
  ],
  minPassageSimilarity: 50,
};

function scoreStatistic(statistic, overrides = {}) {
  const match = {
    statistic,
    maxStatistic: 1000,
    comparedMsA: 60_000,
    comparedMsB: 60_000,
    candidates: [],
    ...overrides,
  };
  return scoreMatch(match, CALIBRATION);
}

it('interpolates the value from the significance', () => {
  expect(scoreStatistic(15).value).toBe(30);
});

it('gives the same statistic a lower value for longer tracks', () => {
  expect(scoreStatistic(20, { comparedMsA: 600_000 }).value).toBeLessThan(
    scoreStatistic(20).value,
  );
});

it('gives 100 to identical tracks that are too short to be significant', () => {
  expect(scoreStatistic(12, { maxStatistic: 12 }).value).toBe(100);
});

it('counts the percentiles that the match exceeds', () => {
  expect(scoreStatistic(15).chancePercentile).toBe(3);
});

it('lists only candidates that beat chance', () => {
  expect(
    scoreStatistic(30, { candidates: [{ statistic: 30 }, { statistic: 15 }] })
      .spans,
  ).toEqual([{ similarity: 70 }]);
});
