import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import {
  concatenateAudio,
  filterAudio,
  mixAudio,
  spliceAudio,
} from '@akin/test/audio/editing';
import { sliceSeconds } from '@akin/test/audio/measurements';
import {
  createNoise,
  createSilence,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';

import { SAMPLE_RATE_HZ } from '../../signal/signal';
import { matchBounds, scoreAudio } from './scoreAudio';

const source = synthesiseSong(SONG_IN_A_MINOR);
const otherSong = synthesiseSong(SONG_IN_E_FLAT_MAJOR);
const sample = sliceSeconds(source, 5.3, 9.3);

function transformAudio(
  samples: Float32Array,
  semitones: number,
  speedRatio: number,
) {
  const pitchRatio = 2 ** (semitones / 12);
  return filterAudio(
    samples,
    `asetrate=${Math.round(SAMPLE_RATE_HZ * pitchRatio)},atempo=${speedRatio / pitchRatio}`,
  );
}

describe('a sample', () => {
  it('is located when 2 s are spliced in', async () => {
    const { spans } = await scoreAudio(
      source,
      spliceAudio(otherSong, sliceSeconds(source, 5, 7), 11.1),
    );

    expect(spans).toEqual([matchBounds([5, 7], [11.1, 13.1])]);
  });

  it('does not count when it lasts 1 s', async () => {
    const { value } = await scoreAudio(
      source,
      spliceAudio(otherSong, sliceSeconds(source, 5, 6), 11.1),
    );

    expect(value).toBeLessThan(25);
  });

  it('is located when mixed 6 dB below another song', async () => {
    const { spans } = await scoreAudio(
      source,
      mixAudio(otherSong, sample, 11, 0.5),
    );

    expect(spans).toEqual([matchBounds([5.3, 9.3], [11, 15])]);
  });

  it.each(['lowpass=800', 'highpass=1500'])(
    'is located under another song after the filter %s',
    async filter => {
      const { spans } = await scoreAudio(
        source,
        mixAudio(otherSong, filterAudio(sample, filter), 11),
      );

      expect(spans).toEqual([matchBounds([5.3, 9.3], [11, 15])]);
    },
  );

  it('is located at each repeat of a loop', async () => {
    const loop = concatenateAudio(sample, sample, sample);
    const { spans } = await scoreAudio(source, mixAudio(otherSong, loop, 3));

    expect(
      [...spans].sort((left, right) => left.bStartMs - right.bStartMs),
    ).toEqual(
      [3, 7, 11].map(start => matchBounds([5.3, 9.3], [start, start + 4])),
    );
  });

  it('is located at minute 14 of two 15-minute tracks', async () => {
    const { spans } = await scoreAudio(
      spliceAudio(createSilence(900), source, 840),
      spliceAudio(createSilence(900), mixAudio(otherSong, sample, 11), 850),
    );

    expect(spans).toEqual([matchBounds([845.3, 849.3], [861, 865])]);
  });
});

describe.each([
  ['resampled up', 3.7, 2 ** (3.7 / 12)],
  ['resampled down', -4, 2 ** (-4 / 12)],
  ['pitch-shifted', -3, 1],
  ['stretched', 0, 0.86],
  ['pitch-shifted and stretched', 2, 0.92],
])('a sample that is %s', (_, semitones, speedRatio) => {
  let spans;

  beforeAll(async () => {
    const transformed = transformAudio(sample, semitones, speedRatio);
    ({ spans } = await scoreAudio(
      source,
      mixAudio(otherSong, transformed, 11),
    ));
  });

  it('is located', () => {
    expect(spans).toEqual([matchBounds([5.3, 9.3], [11, 11 + 4 / speedRatio])]);
  });

  it('has its pitch change reported', () => {
    expect(Math.abs(spans[0].pitchShiftSemitones - semitones)).toBeLessThan(
      0.2,
    );
  });

  it('has its speed change reported', () => {
    expect(Math.abs(spans[0].speedRatio - speedRatio)).toBeLessThan(0.01);
  });
});

describe('a copy of a recording', () => {
  it.each([
    ['identical', 'anull'],
    ['sampled at 8 kHz', 'aresample=8000'],
    ['very quiet', 'volume=0.01'],
    ['clipped', 'volume=4,aformat=s16'],
  ])('is one passage of similarity 100 when %s', async (_, filter) => {
    const score = await scoreAudio(source, filterAudio(source, filter));

    expect(score).toMatchObject({
      value: 100,
      spans: [matchBounds([0, 20], [0, 20])],
    });
  });

  it('is located after a minute of silence', async () => {
    const { spans } = await scoreAudio(
      source,
      concatenateAudio(createSilence(60), source),
    );

    expect(spans).toEqual([matchBounds([0, 20], [60, 80])]);
  });

  it('is one passage across a pause', async () => {
    const medley = concatenateAudio(source, createSilence(8), otherSong);
    const { spans } = await scoreAudio(medley, medley);

    expect(spans).toEqual([matchBounds([0, 50], [0, 50])]);
  });

  it('is one passage when the recording is an exact loop', async () => {
    const loop = concatenateAudio(...new Array(10).fill(sample));
    const { spans } = await scoreAudio(loop, sliceSeconds(loop, 0.023, 40));

    expect(spans).toEqual([matchBounds([0, 40], [0, 40])]);
  });
});

describe('tracks that share no audio', () => {
  it('score 0 for unrelated songs', async () => {
    expect(await scoreAudio(source, otherSong)).toMatchObject({ value: 0 });
  });

  it.each([
    ['a whole arrangement', SONG_IN_A_MINOR],
    ['chords and drums', { ...SONG_IN_A_MINOR, melody: undefined }],
    [
      'a plain melody',
      { ...SONG_IN_A_MINOR, chords: undefined, drums: undefined },
    ],
  ])('score 0 for two performances of %s', async (_, arrangement) => {
    const score = await scoreAudio(
      synthesiseSong({ ...arrangement, seed: 3 }),
      synthesiseSong({ ...arrangement, seed: 4 }),
    );

    expect(score.value).toBe(0);
  });

  it('score 0 when their pauses coincide', async () => {
    const [pausedA, pausedB] = [source, otherSong].map(song =>
      spliceAudio(song, createSilence(5), 8),
    );

    expect(await scoreAudio(pausedA, pausedB)).toMatchObject({ value: 0 });
  });

  it('score 0 for two noises', async () => {
    expect(
      await scoreAudio(createNoise(10, 0.3, 1), createNoise(10, 0.3, 2)),
    ).toMatchObject({ value: 0 });
  });

  it('are not measured when they are steady tones', async () => {
    expect(await scoreAudio(createSine(10), createSine(12))).toBeNull();
  });
});
