import type { AudioDecoder } from '@akin/app/src/services/capabilities/audioDecoder';

export const browserAudioDecoder: AudioDecoder = {
  probeDurationMs: uri =>
    new Promise((resolve, reject) => {
      const audio = new Audio();
      audio.preload = 'metadata';
      audio.onloadedmetadata = () => resolve(1000 * audio.duration);
      audio.onerror = () => reject(new Error(audio.error?.message));
      audio.src = uri;
    }),

  async decodeFile(uri, sampleRateHz) {
    const response = await fetch(uri);
    const context = new OfflineAudioContext({
      length: 1,
      sampleRate: sampleRateHz,
    });
    const buffer = await context.decodeAudioData(await response.arrayBuffer());
    return {
      channels: Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      ),
    };
  },
  // A page cannot start a collection.
  freeUnusedAudio() {},
};
