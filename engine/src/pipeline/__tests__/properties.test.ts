import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { extractTestFeatures, runtime } from '@akin/test/audio/engine';
import { synthesiseSong } from '@akin/test/audio/synthesis';
import fc from 'fast-check';

import { compareFeatures, comparisonResultSchema } from '../..';

function pickPart(partName) {
  return fc.constantFrom(
    SONG_IN_A_MINOR[partName],
    SONG_IN_E_FLAT_MAJOR[partName],
  );
}

const arrangement = fc.record({
  durationSeconds: fc.constantFrom(10, 18),
  bpm: fc.integer({ min: 95, max: 135 }),
  melody: pickPart('melody'),
  chords: fc.option(pickPart('chords'), { nil: undefined }),
  drums: fc.option(pickPart('drums'), { nil: undefined }),
  transposeSemitones: fc.integer({ min: -6, max: 6 }),
  seed: fc.nat(),
});

describe.each(
  fc.sample(fc.tuple(arrangement, arrangement), { seed: 1, numRuns: 10 }),
)('generated pair %#', (...pair) => {
  let forward, reverse;
  beforeAll(async () => {
    const [a, b] = await Promise.all(
      pair.map(parts => extractTestFeatures(synthesiseSong(parts))),
    );
    forward = await compareFeatures(a, b, { runtime, coverCheck: true });
    reverse = await compareFeatures(b, a, { runtime, coverCheck: true });
  });

  it('gives a result within the ranges of the schema', () => {
    expect(comparisonResultSchema.parse(forward)).toEqual(forward);
  });

  it('keeps every passage inside both tracks', () => {
    const isInside = (startMs, endMs, track) =>
      startMs >= 0 && startMs < endMs && endMs <= track.durationMs;
    const outside = forward.passages.filter(
      ({ aStartMs, aEndMs, bStartMs, bEndMs }) =>
        !isInside(aStartMs, aEndMs, forward.trackA) ||
        !isInside(bStartMs, bEndMs, forward.trackB),
    );
    expect(outside).toEqual([]);
  });

  it('keeps the score and dimensions when A and B are exchanged', () => {
    expect(reverse).toMatchObject({
      score: forward.score,
      dimensions: forward.dimensions,
    });
  });

  it('negates each transposition when A and B are exchanged', () => {
    expect(reverse.passages.map(passage => passage.transposeSemitones)).toEqual(
      forward.passages.map(passage => 0 - passage.transposeSemitones),
    );
  });
});
