import fc from 'fast-check';

import { DIMENSIONS } from '../constants';
import { computeScore, getBand } from '../score';
import { createDimensions } from './resultFixtures';

describe('computeScore', () => {
  it('divides the weighted sum by the sum of the weights', () => {
    const dimensions = createDimensions({
      harmony: 82,
      melody: 84,
      rhythm: 63,
      sound: 35,
    });
    expect(computeScore(dimensions)).toBe(71);
  });

  it('omits an unmeasured dimension from the sum and the divisor', () => {
    expect(computeScore(createDimensions({ melody: 80 }))).toBe(80);
  });

  it('raises the score to 95% of shared_audio', () => {
    expect(
      computeScore(createDimensions({ melody: 10, shared_audio: 100 })),
    ).toBe(95);
  });

  it('raises the score to other_version', () => {
    expect(
      computeScore(createDimensions({ melody: 10, other_version: 77 })),
    ).toBe(77);
  });

  it('is not lowered by shared_audio or other_version', () => {
    expect(
      computeScore(
        createDimensions({ melody: 60, shared_audio: 0, other_version: 5 }),
      ),
    ).toBe(60);
  });

  it('returns 0 when no dimension was measured', () => {
    expect(computeScore(createDimensions({}))).toBe(0);
  });

  it('returns an integer from 0 to 100 for any dimension values', () => {
    const values = fc.dictionary(fc.constantFrom(...DIMENSIONS), fc.nat(100));
    const isInRange = score =>
      Number.isInteger(score) && score >= 0 && score <= 100;
    fc.assert(
      fc.property(values, dimensionValues =>
        isInRange(computeScore(createDimensions(dimensionValues))),
      ),
      { seed: 1 },
    );
  });
});

describe('getBand', () => {
  it.each([
    [0, 'Low'],
    [24, 'Low'],
    [25, 'Moderate'],
    [49, 'Moderate'],
    [50, 'High'],
    [74, 'High'],
    [75, 'Very high'],
    [100, 'Very high'],
  ])('labels score %i as %s', (score, expectedBand) => {
    expect(getBand(score)).toBe(expectedBand);
  });
});
