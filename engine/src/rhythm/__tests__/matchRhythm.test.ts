import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { filterAudio } from '@akin/test/audio/editing';
import { context, prepareTestSignal } from '@akin/test/audio/engine';
import { createNoise, synthesiseSong } from '@akin/test/audio/synthesis';
import { scoreMatch } from '../../calibration/scoreMatch';
import {
  extractRhythm,
  getRhythmEvidence,
  matchRhythm,
  RHYTHM_CALIBRATION,
} from '..';

const BACKBEAT = {
  kick: 'x.......x.......',
  snare: '....x.......x...',
  hiHat: 'x.x.x.x.x.x.x.x.',
};
const SYNCOPATED = {
  ...BACKBEAT,
  kick: 'x..x..x...x.....',
  snare: '....x....x..x...',
};

const song = synthesiseSong(SONG_IN_A_MINOR);

async function compareRhythms(samplesA: Float32Array, samplesB: Float32Array) {
  const a = await extractRhythm(await prepareTestSignal(samplesA), context);
  const b = await extractRhythm(await prepareTestSignal(samplesB), context);
  const match = await matchRhythm(a, b, context);
  return match && { a, b, ...scoreMatch(match, RHYTHM_CALIBRATION) };
}

/** Compares two different tunes at 100 and 103 BPM over the same drums. */
function compareTunesOver(drums: Partial<typeof BACKBEAT>) {
  return compareRhythms(
    synthesiseSong({ ...SONG_IN_A_MINOR, bpm: 100, drums }),
    synthesiseSong({ ...SONG_IN_E_FLAT_MAJOR, bpm: 103, drums }),
  );
}

it('scores identical 10 s tracks 100, even with a plain backbeat', async () => {
  const loop = synthesiseSong({ durationSeconds: 10, drums: BACKBEAT });

  expect((await compareRhythms(loop, loop)).value).toBe(100);
});

it('scores songs with different tempi and patterns under 25', async () => {
  const { value } = await compareRhythms(
    song,
    synthesiseSong(SONG_IN_E_FLAT_MAJOR),
  );

  expect(value).toBeLessThan(25);
});

it.each([
  ['a tempo', {}],
  ['a tempo and a plain backbeat', BACKBEAT],
])('scores songs that share only %s under 50', async (_, drums) => {
  expect((await compareTunesOver(drums)).value).toBeLessThan(50);
});

it('lists no passage for a common pattern, even in identical tracks', async () => {
  expect((await compareRhythms(song, song)).spans).toEqual([]);
});

describe('different tunes over one syncopated pattern', () => {
  let comparison;
  beforeAll(async () => {
    comparison = await compareTunesOver(SYNCOPATED);
  });

  it('score at least 85', () => {
    expect(comparison.value).toBeGreaterThanOrEqual(85);
  });

  it('have a passage with the ratio of the tempi', () => {
    expect(comparison.spans[0].speedRatio).toBeCloseTo(1.03, 2);
  });

  it('have the pattern as evidence', () => {
    const kick = [...SYNCOPATED.kick].map(symbol => symbol === 'x');

    expect(
      getRhythmEvidence(comparison.a, comparison.b, comparison.spans[0]),
    ).toMatchObject({
      patternA: { kick },
      patternB: { kick },
      barDurationMs: expect.closeTo(2400, -1),
    });
  });

  it('match as closely when one is counted at double tempo', async () => {
    const { a, b, value } = comparison;
    const beatGrid = b.beatGrid.flatMap((timeMs, index) =>
      index === 0 ? timeMs : [(b.beatGrid[index - 1] + timeMs) / 2, timeMs],
    );

    const match = await matchRhythm(
      a,
      { ...b, bpm: 2 * b.bpm, beatGrid },
      context,
    );

    expect(scoreMatch(match, RHYTHM_CALIBRATION).value).toBe(value);
  });
});

it('matches the note rhythm of two performances without drums', async () => {
  const { value } = await compareRhythms(
    synthesiseSong({ ...SONG_IN_A_MINOR, drums: {} }),
    synthesiseSong({
      ...SONG_IN_A_MINOR,
      drums: {},
      transposeSemitones: 3,
      seed: 5,
    }),
  );

  expect(value).toBeGreaterThanOrEqual(85);
});

it.each([
  ['band-limited', 'aresample=8000'],
  ['clipped', 'volume=12dB,asoftclip=hard'],
  ['delayed', 'adelay=60s'],
])('scores a %s copy at least 90', async (_, filterGraph) => {
  const { value } = await compareRhythms(song, filterAudio(song, filterGraph));

  expect(value).toBeGreaterThanOrEqual(90);
});

it('does not measure tracks that have no beat', async () => {
  expect(await compareRhythms(createNoise(12), createNoise(12))).toBeNull();
});
