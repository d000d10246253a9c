import { context } from '@akin/test/audio/engine';
import seedrandom from 'seedrandom';

import {
  createFingerprint,
  decodeFingerprint,
  extractIndexLandmarks,
  FingerprintFormatError,
  isSameRecording,
  rankRecordings,
} from '..';
import {
  PEAK_BIN_COUNT,
  PEAK_BLOCK_FRAME_COUNT,
  PEAKS_PER_BLOCK,
} from '../../sharedAudio/peaks';
import { FRAME_DURATION_MS } from '../../sharedAudio/spectrogram';
import { MAX_TRACK_DURATION_MS } from '../../signal/trackError';

function createRandomPeaks(durationMs: number) {
  const getRandom = seedrandom('peaks');
  const blockCount = Math.ceil(
    durationMs / FRAME_DURATION_MS / PEAK_BLOCK_FRAME_COUNT,
  );
  const slots = { length: blockCount * PEAKS_PER_BLOCK };
  return {
    peakCells: Int16Array.from(
      slots,
      () => getRandom() * PEAK_BIN_COUNT * PEAK_BLOCK_FRAME_COUNT,
    ),
    peakStrengths: Uint8Array.from(slots, () => 1 + getRandom() * 255),
  };
}

const longestTrackPeaks = createRandomPeaks(MAX_TRACK_DURATION_MS);

describe('createFingerprint', () => {
  it('stays under 20 kB in base64 for the longest track', async () => {
    const fingerprint = await createFingerprint(longestTrackPeaks, context);

    expect(Buffer.from(fingerprint).toString('base64').length).toBeLessThan(
      20_000,
    );
  });
});

describe('the fingerprint of a 4-minute song', () => {
  const songPeaks = createRandomPeaks(240_000);

  /** Matches the song with a recording that shares `sharedSeconds` of it, from `startSeconds`. */
  async function matchRecording({
    startSeconds = 60,
    sharedSeconds,
    recordingSeconds,
  }) {
    const postings = (await extractIndexLandmarks(songPeaks, context))
      .filter(({ peaks: [anchor] }) => {
        const seconds = (anchor.frame * FRAME_DURATION_MS) / 1000;
        return (
          seconds >= startSeconds && seconds < startSeconds + sharedSeconds
        );
      })
      .map(landmark => ({ ...landmark, recordingId: 1 }));
    const query = decodeFingerprint(
      await createFingerprint(songPeaks, context),
    );
    const [match] = rankRecordings(query, postings);
    return isSameRecording(match, 1000 * recordingSeconds);
  }

  it.each([0, 45, 101, 210])(
    'is named by its 30-second excerpt from %i s',
    async startSeconds => {
      expect(
        await matchRecording({
          startSeconds,
          sharedSeconds: 30,
          recordingSeconds: 30,
        }),
      ).toBe(true);
    },
  );

  it.each([
    { sharedSeconds: 30, recordingSeconds: 240 },
    { sharedSeconds: 24, recordingSeconds: 40 },
    { sharedSeconds: 15, recordingSeconds: 15 },
  ])(
    'is not named by $sharedSeconds s sampled from a recording of $recordingSeconds s',
    async durations => {
      expect(await matchRecording(durations)).toBe(false);
    },
  );
});

describe('extractIndexLandmarks', () => {
  it('returns hashes that fit a signed 32-bit integer', async () => {
    const landmarks = await extractIndexLandmarks(
      createRandomPeaks(10_000),
      context,
    );
    const hashes = landmarks.map(({ hash }) => hash);

    expect(hashes).not.toHaveLength(0);
    expect([...Int32Array.from(hashes)]).toEqual(hashes);
  });

  it('returns times that fit a signed 16-bit integer for the longest track', async () => {
    const landmarks = await extractIndexLandmarks(longestTrackPeaks, context);

    expect(landmarks[landmarks.length - 1].timeIndex).toBeLessThan(2 ** 15);
  });
});

describe('decodeFingerprint', () => {
  function createBytes({ peakCount, frameStep }) {
    const frames = Array.from(
      { length: peakCount },
      (_, index) => index * frameStep,
    );
    return [1, ...frames.flatMap(frame => [frame >> 8, frame & 255, 0, 0, 1])];
  }

  it('reads a view into a larger buffer', async () => {
    const fingerprint = await createFingerprint(
      createRandomPeaks(1000),
      context,
    );
    const view = Uint8Array.of(9, 9, 9, ...fingerprint).subarray(3);

    expect(decodeFingerprint(view)).toEqual(decodeFingerprint(fingerprint));
  });

  it.each([14, 30, 100, 900])(
    'returns at most 27,000 landmarks for %i seconds',
    async seconds => {
      const fingerprint = await createFingerprint(
        createRandomPeaks(1000 * seconds),
        context,
      );

      expect(decodeFingerprint(fingerprint).length).toBeLessThanOrEqual(27_000);
    },
  );

  it('returns no landmarks for a track without peaks', async () => {
    const fingerprint = await createFingerprint(createRandomPeaks(0), context);

    expect(decodeFingerprint(fingerprint)).toEqual([]);
  });

  it.each([
    ['no bytes', []],
    ['an unknown version', [2, 0, 0, 0, 0, 1]],
    ['a truncated peak', [1, 0, 0, 0]],
    ['a bin out of range', [1, 0, 0, 255, 255, 1]],
    ['peaks out of order', [1, 0, 9, 0, 0, 1, 0, 8, 0, 0, 1]],
    ['too many peaks', createBytes({ peakCount: 2241, frameStep: 2 })],
    [
      'too many peaks in one block',
      createBytes({ peakCount: 9, frameStep: 1 }),
    ],
  ])('rejects %s', (_, bytes) => {
    expect(() => decodeFingerprint(Uint8Array.from(bytes))).toThrow(
      FingerprintFormatError,
    );
  });
});
