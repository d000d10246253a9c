import { computeMeanAveragePrecision } from '../meanAveragePrecision';

function createPairs(distractorValue: number) {
  return [
    { paths: ['original', 'cover'], isMatch: true, value: 60 },
    { paths: ['original', 'other'], isMatch: false, value: distractorValue },
    { paths: ['cover', 'other'], isMatch: false, value: 10 },
  ];
}

it('is 1 when every match ranks first', () => {
  expect(computeMeanAveragePrecision(createPairs(59))).toBe(1);
});

it('ranks a match below a non-match of equal value', () => {
  expect(computeMeanAveragePrecision(createPairs(60))).toBe(0.75);
});
