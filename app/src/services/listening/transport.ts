import pLimit from 'p-limit';

import type { AudioSession } from '../capabilities/audioOutput';
import type { ListeningCapabilities } from '../capabilities/listeningCapabilities';
import { logError } from '../errors';
import type { Pair } from '../sides';
import { addInterruptionListener } from './interruptions';
import {
  createMixer,
  RELEASE_SECONDS,
  type Mixer,
  type Schedule,
  type Voice,
} from './mixer';

interface TransportListener {
  /** Reports each start, stop and seek. */
  onSchedule(schedule: Schedule): void;
  onEnd(): void;
  onInterruption(): void;
  /** The audio device could not be opened, as during a call. */
  onFailure(): void;
}

/**
 * Runs the mixer on the audio device. Commands take effect in order. A
 * `progress` of null keeps the current position.
 */
export interface Transport {
  /** Opens the audio device ahead of `playVoices`. Interruptions are reported from then on. */
  openDevice(): void;
  playVoices(voices: readonly Voice[], progress: number | null): void;
  stopVoices(progress: number | null): void;
  setGains(gains: Pair<number>): void;
  /** Releases the audio device. The next `playVoices` opens it again. */
  closeDevice(): void;
}

export function createStoppedSchedule(progress: number): Schedule {
  return { startProgress: progress, delayMs: 0, durationsMs: { A: 0, B: 0 } };
}

export function createTransport(
  { audioInterruptions, audioOutput }: ListeningCapabilities,
  listener: TransportListener,
): Transport {
  const enqueue = pLimit(1);
  let device: {
    session: AudioSession;
    mixer: Mixer;
    removeInterruptionListener(): void;
  } | null = null;
  /** Null while the mixer is playing and therefore knows the position. */
  let stoppedProgress: number | null = 0;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  async function openMixer(): Promise<Mixer> {
    if (!device) {
      const session = await audioOutput.openSession();
      device = {
        session,
        mixer: createMixer(session),
        removeInterruptionListener: addInterruptionListener(
          audioInterruptions,
          () => {
            // After an interruption, iOS does not restart the engine of an open session.
            runCommand(closeDeviceImmediately);
            listener.onInterruption();
          },
        ),
      };
    }
    return device.mixer;
  }

  async function playVoices(
    voices: readonly Voice[],
    progress: number | null,
  ): Promise<void> {
    clearTimeout(endTimer);
    const mixer = await openMixer();
    const schedule = await mixer.playVoices(
      voices,
      progress ?? stoppedProgress,
    );
    stoppedProgress = null;
    listener.onSchedule(schedule);
    waitForEnd(mixer);
  }

  /** The audio clock lags behind a timer while the device starts, so the timer only prompts a check. */
  function waitForEnd(mixer: Mixer): void {
    const remainingMs = mixer.getRemainingMs();
    endTimer = setTimeout(
      remainingMs > 0 ? () => waitForEnd(mixer) : listener.onEnd,
      remainingMs,
    );
  }

  function stopVoices(progress: number | null): void {
    clearTimeout(endTimer);
    const reachedProgress = device?.mixer.stopVoices() ?? 0;
    stoppedProgress = progress ?? stoppedProgress ?? reachedProgress;
    listener.onSchedule(createStoppedSchedule(stoppedProgress));
  }

  async function closeSession(): Promise<void> {
    if (device) {
      const { session, removeInterruptionListener } = device;
      device = null;
      removeInterruptionListener();
      await session.close();
    }
  }

  /** Waits for no fade, because Android runs no timer while the app is in the background. */
  async function closeDeviceImmediately(): Promise<void> {
    stopVoices(null);
    await closeSession();
  }

  async function fadeOutAndCloseDevice(): Promise<void> {
    stopVoices(null);
    await new Promise<void>(resolve =>
      setTimeout(resolve, 1000 * RELEASE_SECONDS),
    );
    await closeSession();
  }

  function runCommand(command: () => unknown): void {
    enqueue(command).catch(error => {
      logError(error);
      enqueue(closeDeviceImmediately).catch(logError);
      listener.onFailure();
    });
  }

  return {
    openDevice: () => runCommand(openMixer),
    playVoices: (voices, progress) =>
      runCommand(() => playVoices(voices, progress)),
    stopVoices: progress => runCommand(() => stopVoices(progress)),
    setGains: gains => runCommand(() => device?.mixer.setGains(gains)),
    closeDevice: () => runCommand(fadeOutAndCloseDevice),
  };
}
