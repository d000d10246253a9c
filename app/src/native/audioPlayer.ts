import type { AudioPlayer } from '../services/capabilities/audioPlayer';
import { nitroSound } from './nitroSound';

export const audioPlayer: AudioPlayer = {
  async start(uri, listener) {
    // On iOS the progress timer stops for good if it fires without a listener.
    nitroSound.addPlayBackListener(({ currentPosition, duration }) =>
      listener.onProgress({
        positionMs: currentPosition,
        durationMs: duration,
      }),
    );
    nitroSound.addPlaybackEndListener(() => listener.onEnd());
    await nitroSound.startPlayer(uri);
  },

  async seek(positionMs) {
    await nitroSound.seekToPlayer(positionMs);
  },

  async stop() {
    nitroSound.removePlayBackListener();
    nitroSound.removePlaybackEndListener();
    await nitroSound.stopPlayer();
  },
};
