import { computeAuc, computeRecallAtOnePercent } from '../metrics';

it('counts a tie as half a correct ordering in the AUC', () => {
  expect(computeAuc([2, 3], [1, 2])).toBe(0.875);
});

it('counts matches above the 99th percentile of non-matches as recalled', () => {
  const zeroToHundred = Array.from({ length: 101 }, (_, index) => index);
  expect(computeRecallAtOnePercent([50, 99, 99.5, 200], zeroToHundred)).toBe(
    0.5,
  );
});
