import { countMatchedOnsets } from '../countMatchedOnsets';

it('matches onsets up to 50 ms apart', () => {
  expect(countMatchedOnsets([50, 949, 2051], [0, 1000, 2000])).toBe(1);
});

it('matches each onset once', () => {
  expect(countMatchedOnsets([0, 10, 1000], [5, 990, 1010])).toBe(2);
});
