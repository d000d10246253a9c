import pLimit from 'p-limit';

import type { RecordingProgress } from '../capabilities/audioRecorder';
import type { ListeningCapabilities } from '../capabilities/listeningCapabilities';
import { logError } from '../errors';
import { createObservableValue, type Observable } from '../observableValue';
import { addInterruptionListener } from './interruptions';
import type { PlaybackService } from './playbackService';

export const MAX_RECORDING_DURATION_MS = 10 * 60_000;

export interface Take {
  readonly uri: string;
  /** Peak levels in dBFS, evenly spaced over the take. */
  readonly levelsDb: readonly number[];
  readonly stopReason: 'user' | 'limit' | 'interruption';
}

/** `durationMs` counts whole seconds, so the state changes once a second while recording. */
export type RecordingState = { readonly durationMs: number } & (
  | { readonly status: 'ready' | 'starting' | 'failed' }
  /** `peakLevelDb` is the highest level of the last second. */
  | { readonly status: 'recording'; readonly peakLevelDb: number | null }
  | { readonly status: 'stopped'; readonly take: Take }
);

export interface RecordingSession extends Observable<RecordingState> {
  /** Replaces any earlier take. */
  startTake(): void;
  stopTake(): void;
  /** Stops recording and deletes the take. */
  discardTake(): void;
}

/** `onLevels` receives all levels of the current take after each report. */
export function createRecordingSession(
  { audioInterruptions, audioRecorder }: ListeningCapabilities,
  playbackService: PlaybackService,
  onLevels: (levelsDb: readonly number[]) => void,
): RecordingSession {
  const { getValue, setValue, subscribe } =
    createObservableValue<RecordingState>({ status: 'ready', durationMs: 0 });
  const enqueue = pLimit(1);
  let levelsDb: number[] = [];
  let reportedLevelCount = 0;
  let removeInterruptionListener: (() => void) | undefined;

  function runCommand(command: () => Promise<void>): void {
    enqueue(command).catch(error => {
      logError(error);
      setValue({ status: 'failed', durationMs: 0 });
    });
  }

  function handleProgress(progress: RecordingProgress): void {
    if (getValue().status !== 'recording') {
      return;
    }
    levelsDb.push(progress.levelDb);
    onLevels(levelsDb);
    const durationMs = 1000 * Math.floor(progress.durationMs / 1000);
    if (durationMs !== getValue().durationMs) {
      setValue({
        status: 'recording',
        durationMs,
        peakLevelDb: Math.max(...levelsDb.slice(reportedLevelCount)),
      });
      reportedLevelCount = levelsDb.length;
    }
    if (durationMs >= MAX_RECORDING_DURATION_MS) {
      runCommand(() => stopTake('limit'));
    }
  }

  async function startTake(): Promise<void> {
    if (getValue().status === 'recording') {
      return;
    }
    levelsDb = [];
    reportedLevelCount = 0;
    onLevels(levelsDb);
    setValue({ status: 'starting', durationMs: 0 });
    await playbackService.stopPlayback();
    await audioRecorder.start(handleProgress);
    removeInterruptionListener = addInterruptionListener(
      audioInterruptions,
      cause => {
        // Unplugging headphones does not affect the microphone.
        if (cause !== 'output_lost') {
          runCommand(() => stopTake('interruption'));
        }
      },
    );
    setValue({ status: 'recording', durationMs: 0, peakLevelDb: null });
  }

  async function stopTake(stopReason: Take['stopReason']): Promise<void> {
    if (getValue().status === 'recording') {
      removeInterruptionListener?.();
      const uri = await audioRecorder.stop();
      setValue({
        status: 'stopped',
        durationMs: getValue().durationMs,
        take: { uri, levelsDb, stopReason },
      });
    }
  }

  return {
    getValue,
    subscribe,
    startTake: () => runCommand(startTake),
    stopTake: () => runCommand(() => stopTake('user')),
    discardTake() {
      runCommand(() => stopTake('user'));
      runCommand(async () => {
        await audioRecorder.deleteTake();
        setValue({ status: 'ready', durationMs: 0 });
      });
    },
  };
}
