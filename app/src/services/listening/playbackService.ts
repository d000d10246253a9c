import pLimit from 'p-limit';

import type { PlaybackProgress } from '../capabilities/audioPlayer';
import type { ListeningCapabilities } from '../capabilities/listeningCapabilities';
import { logError } from '../errors';
import { addInterruptionListener } from './interruptions';

type StopReason = 'ended' | 'stopped' | 'failed';

interface PlaybackRequest {
  readonly uri: string;
  readonly startMs: number;
  onStart(): void;
  onProgress(progress: PlaybackProgress): void;
  /** Called once. No other callback follows it. */
  onStop(reason: StopReason): void;
}

/** Plays one whole file at a time, and stops on any interruption. */
export interface PlaybackService {
  /** Stops any other file first. Returns a function that stops this playback. */
  playFile(request: PlaybackRequest): () => void;
  /** Resolves once the player has released the audio device. */
  stopPlayback(): Promise<void>;
}

export function createPlaybackService({
  audioInterruptions,
  audioPlayer,
}: ListeningCapabilities): PlaybackService {
  const enqueue = pLimit(1);
  let stopCurrentPlayback: (() => void) | undefined;

  return {
    playFile(request) {
      stopCurrentPlayback?.();
      let isActive = true;
      const removeInterruptionListener = addInterruptionListener(
        audioInterruptions,
        () => endPlayback('stopped'),
      );

      function endPlayback(reason: StopReason): void {
        if (isActive) {
          isActive = false;
          removeInterruptionListener();
          enqueue(() => audioPlayer.stop()).catch(logError);
          request.onStop(reason);
        }
      }

      async function startPlayback(): Promise<void> {
        if (!isActive) {
          return;
        }
        let isPositioned = false;
        await audioPlayer.start(request.uri, {
          onProgress(progress) {
            if (isActive && isPositioned) {
              request.onProgress(progress);
            }
          },
          onEnd: () => endPlayback('ended'),
        });
        if (request.startMs > 0) {
          await audioPlayer.seek(request.startMs);
        }
        isPositioned = true;
        if (isActive) {
          request.onStart();
        }
      }

      enqueue(startPlayback).catch(error => {
        logError(error);
        endPlayback('failed');
      });
      stopCurrentPlayback = () => endPlayback('stopped');
      return stopCurrentPlayback;
    },
    stopPlayback() {
      stopCurrentPlayback?.();
      return enqueue(() => undefined);
    },
  };
}
