import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { AudioDecoder } from '../services/capabilities/audioDecoder';

/** Measures a duration to the millisecond with 14 MB per channel and hour. */
const MEASUREMENT_SAMPLE_RATE_HZ = 1000;

export const audioDecoder: AudioDecoder = {
  async probeDurationMs(uri) {
    const durationSeconds = await getAudioDuration(uri);
    if (durationSeconds > 0) {
      return durationSeconds * 1000;
    }
    // A FLAC file that was encoded as a stream has no length in its header.
    const buffer = await decodeAudioData(uri, MEASUREMENT_SAMPLE_RATE_HZ);
    return buffer.duration * 1000;
  },

  async decodeFile(uri, sampleRateHz) {
    const buffer = await decodeAudioData(uri, sampleRateHz);
    return {
      channels: Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      ),
    };
  },

  freeUnusedAudio() {
    // Only a collection frees a native buffer.
    globalThis.gc?.();
  },
};
