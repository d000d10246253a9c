import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';
import {
  concatenateAudio,
  mixAudio,
  spliceAudio,
} from '@akin/test/audio/editing';
import { createNoise, synthesiseSong } from '@akin/test/audio/synthesis';

import { SAMPLE_RATE_HZ } from '../../signal/signal';
import { matchBounds, scoreAudio } from './scoreAudio';

const TUNE =
  'C4 E4 G4 E4 F4 A4 G4 D4 E4 C4 D4 F4 A4 G4 E4 D4 C4 G4 F4 E4 A4 F4 D4 C4';
const SIMILAR_TUNE =
  'C4 E4 G4 E4 F4 A4 B4 C5 E4 C4 D4 F4 A4 G4 B4 D4 C4 G4 F4 E4 C5 B4 D4 C4';
const OTHER_TUNE =
  'G4 F4 A4 C4 E4 G4 D4 A4 F4 D4 G4 C4 A4 E4 F4 C4 D4 E4 A4 G4 C4 F4 G4 E4';

/** Every note of one pitch has the same waveform, as on a sampler. */
function playTune(notes: string, { bpm = 120, transposeSemitones = 0 } = {}) {
  return concatenateAudio(
    ...notes.split(' ').map(melody =>
      synthesiseSong({
        durationSeconds: 60 / bpm,
        melody,
        bpm,
        transposeSemitones,
      }),
    ),
  );
}

/** Plays six bars of eighth notes. Each digit of `bar` selects one fixed burst of noise. */
function playDrums(bar: string) {
  return concatenateAudio(
    ...[...bar.repeat(6)].map(digit =>
      createNoise(0.25, 0.5, Number(digit)).map(
        (sample, index) => sample * Math.exp((-20 * index) / SAMPLE_RATE_HZ),
      ),
    ),
  );
}

function playTrack(bar: string, notes: string) {
  return mixAudio(playDrums(bar), playTune(notes));
}

describe('two tunes on one synthesiser', () => {
  it.each([
    ['different', () => playTune(OTHER_TUNE)],
    ['the same but for five notes', () => playTune(SIMILAR_TUNE)],
    ['in different keys', () => playTune(TUNE, { transposeSemitones: 3 })],
    ['at different tempi', () => playTune(TUNE, { bpm: 126 })],
  ])('score 0 when they are %s', async (_, playSecondTune) => {
    const { value } = await scoreAudio(playTune(TUNE), playSecondTune());

    expect(value).toBe(0);
  });

  it('score 100 when they are identical', async () => {
    const { value } = await scoreAudio(playTune(TUNE), playTune(TUNE));

    expect(value).toBe(100);
  });
});

describe('two tracks with the same drum samples', () => {
  const track = playTrack('13231323', TUNE);
  const otherTrack = playTrack('13231323', OTHER_TUNE);

  it('score 0 with different patterns', async () => {
    const { value } = await scoreAudio(
      track,
      playTrack('13211323', OTHER_TUNE),
    );

    expect(value).toBe(0);
  });

  it('score 0 with the same pattern', async () => {
    expect(await scoreAudio(track, otherTrack)).toMatchObject({ value: 0 });
  });

  it('score 100 when they are identical', async () => {
    expect(await scoreAudio(track, track)).toMatchObject({ value: 100 });
  });

  it('have a sample located that lies within their matching drums', async () => {
    const sample = synthesiseSong({ ...SONG_IN_A_MINOR, durationSeconds: 3 });
    const { spans } = await scoreAudio(
      spliceAudio(concatenateAudio(track, track), sample, 6),
      spliceAudio(concatenateAudio(otherTrack, otherTrack), sample, 15.1),
    );

    expect(spans).toEqual([matchBounds([6, 9], [15.1, 18.1])]);
  });
});
