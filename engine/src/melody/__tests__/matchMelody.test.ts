import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { concatenateAudio, filterAudio } from '@akin/test/audio/editing';
import { context } from '@akin/test/audio/engine';
import {
  createNoise,
  createSilence,
  synthesiseSong,
} from '@akin/test/audio/synthesis';
import seedrandom from 'seedrandom';

import { scoreMatch } from '../../calibration/scoreMatch';
import { MELODY_CALIBRATION, SOLO_MELODY_CALIBRATION } from '../calibration';
import { matchMelody } from '../matchMelody';
import { extractFromArrangement, extractFromSamples } from './melodyFixtures';

/** One pass through the melody, so that only one alignment is correct. */
const SONG = { ...SONG_IN_A_MINOR, durationSeconds: 16 };
const SONG_SAMPLES = synthesiseSong(SONG);
const SCALE = 'E4 F4 G4 A4 B4 C5 D5 E5 F5'.split(' ');

let song;
beforeAll(async () => {
  song = await extractFromSamples(SONG_SAMPLES);
});

async function scorePair(a, b, calibration = MELODY_CALIBRATION) {
  return scoreMatch(await matchMelody(a, b, context), calibration);
}

/** Scores `SONG` against another performance of it. */
async function scoreCover(changes) {
  return scorePair(
    song,
    await extractFromArrangement({ ...SONG, seed: 7, ...changes }),
  );
}

function drawItem(items, getRandom) {
  return items[Math.floor(getRandom() * items.length)];
}

function synthesiseRandomTune(durationSeconds: number, seed: number) {
  const getRandom = seedrandom(String(seed));
  const notes = Array.from(
    { length: 4 * durationSeconds },
    () =>
      `${drawItem(SCALE, getRandom)}:${drawItem([0.5, 0.5, 1, 1.5], getRandom)}`,
  );
  return synthesiseSong({ durationSeconds, melody: notes.join(' '), seed });
}

describe('the value', () => {
  it('is 100 for identical tracks of 10 s', async () => {
    const melody = await extractFromArrangement({
      ...SONG,
      durationSeconds: 10,
    });
    expect((await scorePair(melody, melody)).value).toBe(100);
  });

  it('is at least 75 for the same melody 3 semitones higher', async () => {
    expect(
      (await scoreCover({ transposeSemitones: 3 })).value,
    ).toBeGreaterThanOrEqual(75);
  });

  it('is at least 75 for a slower unaccompanied excerpt in a low register', async () => {
    const excerpt = await extractFromArrangement({
      durationSeconds: 10,
      bpm: 90,
      melody: SONG.melody,
      transposeSemitones: -17.3,
    });
    expect(
      (await scorePair(excerpt, song, SOLO_MELODY_CALIBRATION)).value,
    ).toBeGreaterThanOrEqual(75);
  });

  it('is below 50 for unrelated songs', async () => {
    const unrelated = await extractFromArrangement(SONG_IN_E_FLAT_MAJOR);
    expect((await scorePair(song, unrelated)).value).toBeLessThan(50);
  });

  it('is below 25 for tunes that share only a long note', async () => {
    const a = await extractFromArrangement({
      durationSeconds: 14,
      melody: 'C5 F4 B4 E4 A4:24',
    });
    const b = await extractFromArrangement({
      durationSeconds: 14,
      melody: 'A4:24 Bb4 B4 C5 C#5',
    });
    expect((await scorePair(a, b, SOLO_MELODY_CALIBRATION)).value).toBeLessThan(
      25,
    );
  });

  it('falls as more notes change', async () => {
    const values = [];
    for (const changedShare of [0, 0.25, 0.5, 1]) {
      const getRandom = seedrandom('1');
      const melody = SONG.melody.replace(/[A-G]#?\d/g, name => {
        const replacement = drawItem(SCALE, getRandom);
        return getRandom() < changedShare ? replacement : name;
      });
      values.push((await scoreCover({ melody })).value);
    }
    const decreases = values
      .slice(1)
      .map((value, index) => values[index] - value);
    expect(Math.min(...decreases)).toBeGreaterThanOrEqual(5);
  });

  it('is at least 75 for the same phrases in reverse order', async () => {
    const phrases = [1, 2, 3].map(seed => synthesiseRandomTune(7, seed));
    const a = await extractFromSamples(concatenateAudio(...phrases));
    const b = await extractFromSamples(concatenateAudio(...phrases.reverse()));
    expect(
      (await scorePair(a, b, SOLO_MELODY_CALIBRATION)).value,
    ).toBeGreaterThanOrEqual(75);
  });

  it.each([
    ['sampled at 8 kHz', 'aresample=8000'],
    ['clipped', 'volume=4,asoftclip=type=hard'],
    ['tuned 40 cents higher', 'asetrate=22565'],
  ])('is at least 90 for a copy that is %s', async (_, filterGraph) => {
    const copy = await extractFromSamples(
      filterAudio(SONG_SAMPLES, filterGraph),
    );
    expect((await scorePair(song, copy)).value).toBeGreaterThanOrEqual(90);
  });

  it('is not measured against a track without a melody', async () => {
    const noise = await extractFromSamples(createNoise(10));
    expect(await matchMelody(song, noise, context)).toBeNull();
  });
});

describe('the closest passage', () => {
  it.each([
    [3, 3],
    [7, 7],
    [-9, -9],
    [-12, 0],
    [-14.4, -2.4],
  ])(
    'reports a transposition by %d semitones as %d',
    async (transposeSemitones, expectedShift) => {
      const { spans } = await scoreCover({
        transposeSemitones,
        chords: undefined,
      });
      expect(
        Math.abs(spans[0].pitchShiftSemitones - expectedShift),
      ).toBeLessThan(0.1);
    },
  );

  it.each([86, 127, 165])(
    'reports the speed of a cover at %d BPM',
    async bpm => {
      const { spans } = await scoreCover({ bpm });
      expect(spans[0].speedRatio).toBeCloseTo(bpm / SONG.bpm, 2);
    },
  );

  it('starts at corresponding instants after leading silence', async () => {
    const delayed = await extractFromSamples(
      concatenateAudio(createSilence(60.05), SONG_SAMPLES),
    );
    const [span] = (await scorePair(song, delayed)).spans;
    expect(Math.abs(span.bStartMs - span.aStartMs - 60_050)).toBeLessThan(30);
  });

  it('is a phrase of 10 s that two unrelated tunes share', async () => {
    const phrase = { durationSeconds: 10, melody: SONG.melody };
    const a = await extractFromSamples(
      concatenateAudio(
        synthesiseRandomTune(20, 1),
        synthesiseSong(phrase),
        synthesiseRandomTune(20, 2),
      ),
    );
    const b = await extractFromSamples(
      concatenateAudio(
        synthesiseRandomTune(35, 3),
        synthesiseSong({ ...phrase, transposeSemitones: -2 }),
        synthesiseRandomTune(10, 4),
      ),
    );
    const [span] = (await scorePair(a, b)).spans;
    const errorsMs = [
      span.aStartMs - 20_000,
      span.aEndMs - 30_000,
      span.bStartMs - 35_000,
      span.bEndMs - 45_000,
    ];
    expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(1000);
  });

  it('lasts at most 20 s when the whole tracks match', async () => {
    const melody = await extractFromSamples(synthesiseRandomTune(45, 1));
    const { spans } = await scorePair(melody, melody);
    expect(spans[0].aEndMs - spans[0].aStartMs).toBeLessThanOrEqual(20_000);
  });
});
