import { pathToFileURL } from 'node:url';

import type { InterruptionCause } from '@akin/app/src/services/capabilities/audioInterruptions';
import type { PlaybackListener } from '@akin/app/src/services/capabilities/audioPlayer';
import type { RecordingProgress } from '@akin/app/src/services/capabilities/audioRecorder';
import type { ListeningCapabilities } from '@akin/app/src/services/capabilities/listeningCapabilities';
import type { PermissionStatus } from '@akin/app/src/services/capabilities/microphonePermission';

import { createTemporaryCopy } from './coreDoubles';
import { createOfflineAudioOutput } from './offlineAudioOutput';

function createFakeInterruptions() {
  const listeners = new Set<(cause: InterruptionCause) => void>();
  return {
    addListener(listener: (cause: InterruptionCause) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitInterruption: (cause: InterruptionCause) =>
      [...listeners].forEach(listener => listener(cause)),
  };
}

/** Makes no sound. A test drives it through `listener`. */
function createFakePlayer() {
  return {
    playingUri: null as string | null,
    positionMs: 0,
    listener: null as PlaybackListener | null,
    async start(uri: string, listener: PlaybackListener) {
      Object.assign(this, { playingUri: uri, positionMs: 0, listener });
    },
    async seek(positionMs: number) {
      this.positionMs = positionMs;
    },
    async stop() {
      this.playingUri = null;
    },
  };
}

/** Records the file at `takePath`. A test advances it with `reportProgress`. */
function createFakeRecorder() {
  let progressListener: (progress: RecordingProgress) => void;
  return {
    takePath: 'take.wav',
    isRecording: false,
    hasTake: false,
    reportProgress: (durationMs: number, levelDb = -12) =>
      progressListener({ durationMs, levelDb }),
    async start(onProgress: (progress: RecordingProgress) => void) {
      progressListener = onProgress;
      this.isRecording = true;
      this.hasTake = true;
    },
    async stop() {
      this.isRecording = false;
      return pathToFileURL(this.takePath).href;
    },
    async copyTake() {
      return createTemporaryCopy(this.takePath);
    },
    async deleteTake() {
      this.hasTake = false;
    },
  };
}

/** The user accepts the system prompt. */
function createFakePermission() {
  return {
    status: 'undetermined' as PermissionStatus,
    async getStatus() {
      return this.status;
    },
    async request() {
      this.status = this.status === 'denied' ? 'denied' : 'granted';
      return this.status;
    },
    openSettings: jest.fn(async () => {}),
  };
}

export function createListeningDoubles() {
  return {
    audioInterruptions: createFakeInterruptions(),
    audioOutput: createOfflineAudioOutput(),
    audioPlayer: createFakePlayer(),
    audioRecorder: createFakeRecorder(),
    microphonePermission: createFakePermission(),
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
  } satisfies ListeningCapabilities;
}
