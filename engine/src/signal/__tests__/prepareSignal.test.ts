import { prepareTestSignal } from '@akin/test/audio/engine';
import {
  createNoise,
  createSilence,
  createSine,
} from '@akin/test/audio/synthesis';

import { computeMean } from '../../math/statistics';
import { INT16_FULL_SCALE } from '../signal';

const SINE = createSine(12);

function computeRmsLevel(samples) {
  return Math.sqrt(
    computeMean(
      Float32Array.from(samples, sample => (sample / INT16_FULL_SCALE) ** 2),
    ),
  );
}

it.each([
  ['very quiet audio', [SINE.map(sample => sample / 1000)]],
  ['peaks above full scale', [SINE.map(sample => sample * 8)]],
  ['a DC offset', [SINE.map(sample => sample + 0.3)]],
  [
    'a DC offset larger than the music',
    [SINE.map(sample => sample / 100 + 0.5)],
  ],
  ['opposite-phase stereo', [SINE, SINE.map(sample => -sample)]],
  ['one silent channel', [createSilence(12), SINE]],
])('restores a full-scale sine from %s', async (_, channels) => {
  const signal = await prepareTestSignal(...channels);
  expect(computeRmsLevel(signal.samples)).toBeCloseTo(Math.SQRT1_2, 2);
});

it('excludes silence from rmsLevel', async () => {
  const samples = createSilence(60);
  samples.set(SINE);
  expect((await prepareTestSignal(samples)).rmsLevel).toBeCloseTo(
    Math.SQRT1_2,
    2,
  );
});

it('preserves 4 kHz at half the sample rate', async () => {
  const signal = await prepareTestSignal(createSine(12, 4000));
  expect(computeRmsLevel(signal.halfRateSamples)).toBeCloseTo(Math.SQRT1_2, 2);
});

it('removes 7 kHz before halving the sample rate', async () => {
  const signal = await prepareTestSignal(createSine(12, 7000));
  expect(computeRmsLevel(signal.halfRateSamples)).toBeLessThan(0.002);
});

it.each([
  ['equal channels', 0, 0],
  ['independent channels', 1, 1],
])('measures the stereo width of %s', async (_, rightSeed, expectedWidth) => {
  const signal = await prepareTestSignal(
    createNoise(12, 0.3, 0),
    createNoise(12, 0.3, rightSeed),
  );
  expect(signal.stereoWidth).toBeCloseTo(expectedWidth, 1);
});

it.each([
  ['too_short', () => createSine(9)],
  ['too_long', () => createSilence(15 * 60 + 1)],
  ['silent', () => createNoise(12, 1 / INT16_FULL_SCALE)],
  ['unreadable', () => SINE.with(1000, NaN)],
])('rejects with code %s', async (code, createSamples) => {
  await expect(prepareTestSignal(createSamples())).rejects.toMatchObject({
    code,
  });
});

it('rejects a constant level as silent', async () => {
  await expect(
    prepareTestSignal(createSilence(12).fill(0.5)),
  ).rejects.toMatchObject({ code: 'silent' });
});
