import type { AnalysisContext } from '../inference/analysisContext';
import {
  listPeaks,
  PEAK_BIN_COUNT,
  PEAK_BLOCK_FRAME_COUNT,
  PEAKS_PER_BLOCK,
  type Peak,
  type PeakFeatures,
} from '../sharedAudio/peaks';
import { listQueryLandmarks, type Landmark } from './landmarks';

/** A fingerprint is this byte, then per peak its frame (uint16), bin (uint16) and strength (uint8), big-endian. */
const FORMAT_VERSION = 1;
const HEADER_BYTES = 1;
const PEAK_BYTES = 5;
const BIN_OFFSET = 2;
const STRENGTH_OFFSET = 4;

/** Excerpts last about 2 s, and several fall within any 30 s of a song. */
const EXCERPT_COUNT = 56;
const EXCERPT_PEAK_COUNT = 40;
const MAX_PEAK_COUNT = EXCERPT_COUNT * EXCERPT_PEAK_COUNT;

export class FingerprintFormatError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'FingerprintFormatError';
  }
}

/** Returns what the phone sends to name a track: spectral peaks, from which the audio cannot be rebuilt. */
export async function createFingerprint(
  features: PeakFeatures,
  context: AnalysisContext,
): Promise<Uint8Array> {
  const peaks = selectExcerpts(
    await listPeaks(features, PEAKS_PER_BLOCK, context),
  );
  const view = new DataView(
    new ArrayBuffer(HEADER_BYTES + peaks.length * PEAK_BYTES),
  );
  view.setUint8(0, FORMAT_VERSION);
  peaks.forEach((peak, index) => {
    const offset = HEADER_BYTES + index * PEAK_BYTES;
    view.setUint16(offset, peak.frame);
    view.setUint16(offset + BIN_OFFSET, peak.bin);
    view.setUint8(offset + STRENGTH_OFFSET, peak.strength);
  });
  return new Uint8Array(view.buffer);
}

/** Returns the landmarks to look up for untrusted `bytes`, at most 27,000. Throws a `FingerprintFormatError`. */
export function decodeFingerprint(bytes: Uint8Array): Landmark[] {
  const peakCount = (bytes.length - HEADER_BYTES) / PEAK_BYTES;
  if (!Number.isInteger(peakCount) || peakCount > MAX_PEAK_COUNT) {
    throw new FingerprintFormatError(
      `A fingerprint holds a header and at most ${MAX_PEAK_COUNT} peaks of ${PEAK_BYTES} bytes, received ${bytes.length} bytes`,
    );
  }
  if (bytes[0] !== FORMAT_VERSION) {
    throw new FingerprintFormatError(
      `The format version must be ${FORMAT_VERSION}, received ${bytes[0]}`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const peaks = Array.from({ length: peakCount }, (_, index) => {
    const offset = HEADER_BYTES + index * PEAK_BYTES;
    return {
      frame: view.getUint16(offset),
      bin: view.getUint16(offset + BIN_OFFSET),
      strength: view.getUint8(offset + STRENGTH_OFFSET),
    };
  });
  validatePeaks(peaks);
  return listQueryLandmarks(peaks);
}

/** Keeps all peaks of a short track, and those of evenly spaced excerpts of a longer one. */
function selectExcerpts(peaks: readonly Peak[]): readonly Peak[] {
  if (peaks.length <= MAX_PEAK_COUNT) {
    return peaks;
  }
  return Array.from({ length: EXCERPT_COUNT }, (_, index) => {
    const centreIndex = Math.floor(
      ((index + 0.5) * peaks.length) / EXCERPT_COUNT,
    );
    return peaks.slice(
      centreIndex - EXCERPT_PEAK_COUNT / 2,
      centreIndex + EXCERPT_PEAK_COUNT / 2,
    );
  }).flat();
}

function validatePeaks(peaks: readonly Peak[]): void {
  peaks.forEach(({ frame, bin }, index) => {
    if (bin >= PEAK_BIN_COUNT) {
      throw new FingerprintFormatError(
        `The bin of peak ${index} must be below ${PEAK_BIN_COUNT}, received ${bin}`,
      );
    }
    if (index > 0 && frame < peaks[index - 1].frame) {
      throw new FingerprintFormatError(
        `The frame of peak ${index} must be at least ${peaks[index - 1].frame}, received ${frame}`,
      );
    }
    // Pairing denser peaks would take quadratic time.
    const blockStartFrame = frame - (frame % PEAK_BLOCK_FRAME_COUNT);
    if (
      index >= PEAKS_PER_BLOCK &&
      peaks[index - PEAKS_PER_BLOCK].frame >= blockStartFrame
    ) {
      throw new FingerprintFormatError(
        `The block at frame ${blockStartFrame} must have at most ${PEAKS_PER_BLOCK} peaks`,
      );
    }
  });
}
