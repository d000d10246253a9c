import type { AudioPlayer } from '@akin/app/src/services/capabilities/audioPlayer';

const PROGRESS_INTERVAL_MS = 100;

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  let progressTimer: number | undefined;
  return {
    async start(uri, listener) {
      audio.src = uri;
      audio.onended = () => listener.onEnd();
      await audio.play();
      progressTimer = window.setInterval(
        () =>
          listener.onProgress({
            positionMs: 1000 * audio.currentTime,
            durationMs: 1000 * audio.duration,
          }),
        PROGRESS_INTERVAL_MS,
      );
    },
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async stop() {
      window.clearInterval(progressTimer);
      audio.pause();
    },
  };
}
