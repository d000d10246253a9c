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
import { context, prepareTestSignal } from '@akin/test/audio/engine';
import { sliceSeconds } from '@akin/test/audio/measurements';
import {
  createNoise,
  createSilence,
  createSine,
  synthesiseSong,
} from '@akin/test/audio/synthesis';

import {
  createFingerprint,
  decodeFingerprint,
  extractIndexLandmarks,
  isSameRecording,
  rankRecordings,
  type Posting,
} from '..';
import { extractSharedAudio } from '../../sharedAudio';
import { SAMPLE_RATE_HZ } from '../../signal/signal';

const recordings = {
  aMinor: synthesiseSong(SONG_IN_A_MINOR),
  eFlatMajor: synthesiseSong(SONG_IN_E_FLAT_MAJOR),
};
const unknownSong = synthesiseSong({
  ...SONG_IN_E_FLAT_MAJOR,
  bpm: 131,
  transposeSemitones: 3,
  seed: 9,
});
const songWithSample = spliceAudio(
  unknownSong,
  sliceSeconds(recordings.aMinor, 5, 9),
  6,
);
const postings: Posting<string>[] = [];

async function extractPeaks(samples: Float32Array) {
  return extractSharedAudio(await prepareTestSignal(samples), context);
}

async function createQuery(samples: Float32Array) {
  return decodeFingerprint(
    await createFingerprint(await extractPeaks(samples), context),
  );
}

async function identifyAudio(
  samples: Float32Array,
  indexedPostings = postings,
) {
  return rankRecordings(await createQuery(samples), indexedPostings).find(
    match =>
      isSameRecording(
        match,
        (1000 * recordings[match.recordingId].length) / SAMPLE_RATE_HZ,
      ),
  )?.recordingId;
}

beforeAll(async () => {
  for (const [recordingId, samples] of Object.entries(recordings)) {
    const landmarks = await extractIndexLandmarks(
      await extractPeaks(samples),
      context,
    );
    postings.push(...landmarks.map(landmark => ({ ...landmark, recordingId })));
  }
});

describe('isSameRecording', () => {
  it.each(['aMinor', 'eFlatMajor'] as const)(
    'names the whole recording %s',
    async recordingId => {
      expect(await identifyAudio(recordings[recordingId])).toBe(recordingId);
    },
  );

  it('names a copy sampled at 8 kHz', async () => {
    expect(
      await identifyAudio(filterAudio(recordings.aMinor, 'aresample=8000')),
    ).toBe('aMinor');
  });

  it('names a copy after a minute of silence', async () => {
    expect(
      await identifyAudio(
        concatenateAudio(createSilence(60), recordings.aMinor),
      ),
    ).toBe('aMinor');
  });

  it('names a 10-second excerpt with echoes and noise', async () => {
    const excerpt = sliceSeconds(recordings.aMinor, 4.321, 14.321);
    const reverberant = filterAudio(
      excerpt,
      'aecho=1:0.6:23|41|67|109:0.5|0.4|0.3|0.2',
    );

    expect(
      await identifyAudio(mixAudio(reverberant, createNoise(10, 0.06))),
    ).toBe('aMinor');
  });

  it('does not name an unknown song', async () => {
    expect(await identifyAudio(unknownSong)).toBeUndefined();
  });

  it('does not name a song after a sample in it', async () => {
    expect(await identifyAudio(songWithSample)).toBeUndefined();
  });

  it('does not name a steady tone', async () => {
    expect(await identifyAudio(createSine(10))).toBeUndefined();
  });

  it('does not name a recording that has the same hashes at unrelated times', async () => {
    const scattered = postings.map((posting, index) => ({
      ...posting,
      timeIndex: 30 * index,
    }));

    expect(await identifyAudio(recordings.aMinor, scattered)).toBeUndefined();
  });
});

describe('rankRecordings', () => {
  it('ranks the source of a sample first', async () => {
    const [best] = rankRecordings(await createQuery(songWithSample), postings);

    expect(best.recordingId).toBe('aMinor');
  });

  it('gives a time within the sampled part of the source', async () => {
    const [best] = rankRecordings(await createQuery(songWithSample), postings);

    expect(best.timeMs).toBeGreaterThan(5000);
    expect(best.timeMs).toBeLessThan(9000);
  });
});
