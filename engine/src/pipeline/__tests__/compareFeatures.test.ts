import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { extractTestFeatures, runtime } from '@akin/test/audio/engine';
import { synthesiseSong } from '@akin/test/audio/synthesis';

import {
  ANALYSIS_STAGES,
  AnalysisCancelledError,
  compareFeatures,
  decodeFeatures,
  encodeFeatures,
} from '../..';

let song, cover, unrelatedSong, soloMelody;

beforeAll(async () => {
  [song, cover, unrelatedSong, soloMelody] = await Promise.all(
    [
      SONG_IN_A_MINOR,
      { ...SONG_IN_A_MINOR, transposeSemitones: 3, bpm: 110, seed: 3 },
      SONG_IN_E_FLAT_MAJOR,
      {
        durationSeconds: 16,
        melody: SONG_IN_A_MINOR.melody,
        transposeSemitones: -10,
        bpm: 112,
        seed: 4,
      },
    ].map(arrangement => extractTestFeatures(synthesiseSong(arrangement))),
  );
});

function compareTracks(featuresA, featuresB, options = {}) {
  return compareFeatures(featuresA, featuresB, {
    runtime,
    coverCheck: true,
    ...options,
  });
}

const runtimeWithoutCoverModel = {
  runModel: (modelName, inputs) =>
    modelName.startsWith('other_version')
      ? Promise.reject(new Error('cannot load'))
      : runtime.runModel(modelName, inputs),
};

describe('score', () => {
  it('is 100 for identical tracks', async () => {
    expect((await compareTracks(song, song, { coverCheck: false })).score).toBe(
      100,
    );
  });

  it('is at least High for another performance in another key', async () => {
    expect((await compareTracks(song, cover)).score).toBeGreaterThanOrEqual(50);
  });

  it('is below High for unrelated songs on the same instruments', async () => {
    expect((await compareTracks(song, unrelatedSong)).score).toBeLessThan(50);
  });

  it('is at least High for the unaccompanied melody of a song', async () => {
    expect(
      (await compareTracks(soloMelody, song)).score,
    ).toBeGreaterThanOrEqual(50);
  });

  it('measures no harmony, rhythm or sound for an unaccompanied melody', async () => {
    expect((await compareTracks(soloMelody, song)).dimensions).toMatchObject({
      harmony: null,
      rhythm: null,
      sound: null,
    });
  });
});

describe('other-version check', () => {
  it('does not run the cover model when it is off', async () => {
    const runModel = jest.fn(runtime.runModel);
    await compareTracks(song, cover, {
      runtime: { runModel },
      coverCheck: false,
    });
    expect(
      runModel.mock.calls.map(([modelName]) => modelName).join(),
    ).not.toContain('other_version');
  });

  it('keeps the other results when the cover model fails', async () => {
    const expected = await compareTracks(song, cover, { coverCheck: false });
    expect(
      await compareTracks(song, cover, { runtime: runtimeWithoutCoverModel }),
    ).toEqual({ ...expected, coverCheckStatus: 'failed' });
  });
});

it('reports the comparison stages in order', async () => {
  const stages = new Set();
  await compareTracks(song, cover, { onProgress: stage => stages.add(stage) });
  expect(['decode', 'features', ...stages]).toEqual(ANALYSIS_STAGES);
});

it('rejects when the signal is aborted during a stage', async () => {
  const controller = new AbortController();
  const comparison = compareTracks(song, cover, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(comparison).rejects.toThrow(AnalysisCancelledError);
});

it('gives the same result for features that were stored and loaded', async () => {
  const [loadedSong, loadedCover] = [song, cover]
    .map(encodeFeatures)
    .map(decodeFeatures);
  expect(await compareTracks(loadedSong, loadedCover)).toEqual(
    await compareTracks(song, cover),
  );
});

it('does not depend on earlier comparisons', async () => {
  const expected = await compareTracks(song, cover);
  await compareTracks(unrelatedSong, song);
  expect(await compareTracks(song, cover)).toEqual(expected);
});
