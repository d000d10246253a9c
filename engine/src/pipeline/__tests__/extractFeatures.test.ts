import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { extractTestFeatures, runtime } from '@akin/test/audio/engine';
import {
  createNoise,
  createSine,
  synthesiseSong,
  toDecodedAudio,
} from '@akin/test/audio/synthesis';

import {
  AnalysisCancelledError,
  compareFeatures,
  comparisonResultSchema,
  encodeFeatures,
  extractFeatures,
} from '../..';

const SONG = synthesiseSong(SONG_IN_A_MINOR);

it('reports progress that rises to 1', async () => {
  const fractions = [];
  await extractFeatures(toDecodedAudio(SONG), {
    runtime,
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions).toEqual([
    ...fractions.slice(0, -1).toSorted((left, right) => left - right),
    1,
  ]);
});

it('runs no further model after the signal is aborted', async () => {
  const controller = new AbortController();
  const runModel = jest.fn((modelName, inputs) => {
    controller.abort();
    return runtime.runModel(modelName, inputs);
  });

  const extraction = extractFeatures(toDecodedAudio(SONG), {
    runtime: { runModel },
    signal: controller.signal,
  });

  await expect(extraction).rejects.toThrow(AnalysisCancelledError);
  expect(runModel).toHaveBeenCalledTimes(1);
});

it('does not depend on earlier tracks', async () => {
  const expectedBytes = encodeFeatures(await extractTestFeatures(SONG));
  await extractTestFeatures(synthesiseSong(SONG_IN_E_FLAT_MAJOR));
  expect(
    Buffer.compare(
      encodeFeatures(await extractTestFeatures(SONG)),
      expectedBytes,
    ),
  ).toBe(0);
});

describe.each([
  ['noise', () => createNoise(15), false],
  ['a steady tone', () => createSine(15), false],
  [
    'drums only',
    () => synthesiseSong({ durationSeconds: 15, drums: SONG_IN_A_MINOR.drums }),
    true,
  ],
])('%s', (_, createSamples, hasBeat) => {
  let features;
  beforeAll(async () => {
    features = await extractTestFeatures(await createSamples());
  });

  it('has no key or chords', () => {
    expect([features.harmony.key, features.harmony.chords]).toEqual([null, []]);
  });

  it('has no melody', () => {
    expect(features.melody.hasMelody).toBe(false);
  });

  it(hasBeat ? 'has a tempo' : 'has no tempo', () => {
    expect(features.rhythm.bpm !== null).toBe(hasBeat);
  });

  it('scores 100 against itself in a valid result', async () => {
    const result = await compareFeatures(features, features, {
      runtime,
      coverCheck: true,
    });
    expect(comparisonResultSchema.parse(result).score).toBe(100);
  });
});
