import { context } from '@akin/test/audio/engine';
import seedrandom from 'seedrandom';

import {
  createFingerprint,
  decodeFingerprint,
  extractIndexLandmarks,
  FingerprintFormatError,
  MAX_FINGERPRINT_BYTES,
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
  it('reads a view into a larger buffer', async () => {
    const fingerprint = await createFingerprint(
      createRandomPeaks(1000),
      context,
    );
    const view = Uint8Array.of(9, 9, 9, ...fingerprint).subarray(3);

    expect(decodeFingerprint(view)).toEqual(decodeFingerprint(fingerprint));
  });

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
    ['one peak too many', new Array(MAX_FINGERPRINT_BYTES + 5).fill(1)],
  ])('rejects %s', (_, bytes) => {
    expect(() => decodeFingerprint(Uint8Array.from(bytes))).toThrow(
      FingerprintFormatError,
    );
  });
});
