import { clamp, SAMPLE_RATE_HZ } from '@akin/engine';

import type {
  AudioSession,
  PitchShiftOptions,
  PitchShiftSource,
  WebAudioContext,
  WebAudioParam,
} from '../capabilities/audioOutput';
import type { Pair, Side } from '../sides';
import type { Clip } from './clip';
import { createSourceFactory } from './clipSources';

/** Exceeds one device buffer, by which the audio clock can jump while events are being scheduled. */
const SCHEDULING_LEAD_SECONDS = 0.03;
const FADE_SECONDS = 0.01;
/** Shorter than a display frame, so that the changes of a drag do not queue up. */
const GAIN_RAMP_SECONDS = 0.005;
/** Time for a released voice to fade and to leave the buffers of the device. */
export const RELEASE_SECONDS = 0.1;

export interface Voice extends PitchShiftOptions {
  readonly side: Side;
  readonly clip: Clip;
  readonly gain: number;
}

/** When the voices are heard. Progress is the position in a clip, from 0 to 1. */
export interface Schedule {
  readonly startProgress: number;
  readonly delayMs: number;
  /** How long each side then plays. 0 for a side without a voice. */
  readonly durationsMs: Pair<number>;
}

export interface Mixer {
  /**
   * Starts `voices` together and fades the previous ones out. With a
   * `startProgress` of null they continue from the position of the previous ones.
   */
  playVoices(
    voices: readonly Voice[],
    startProgress: number | null,
  ): Promise<Schedule>;
  setGains(gains: Pair<number>): void;
  /** Time until the last voice ends, on the audio clock. */
  getRemainingMs(): number;
  /** Fades out and returns the progress reached. */
  stopVoices(): number;
}

interface ActiveVoice {
  readonly side: Side;
  readonly source: PitchShiftSource;
  readonly level: WebAudioParam;
  /** The last value scheduled on `level`. */
  gain: number;
  readonly release: WebAudioParam;
  readonly startProgress: number;
  readonly startTime: number;
  readonly endTime: number;
}

export function createMixer(session: Omit<AudioSession, 'close'>): Mixer {
  const { context } = session;
  const createSource = createSourceFactory(session);
  let activeVoices: ActiveVoice[] = [];
  let gainRampEndTime = 0;

  /** Returns the progress of the first voice at `time`. */
  function releaseVoices(time: number): number {
    for (const { release, source } of activeVoices) {
      scheduleFade(release, 1, 0, time);
      source.stop(time + RELEASE_SECONDS);
    }
    const progress =
      activeVoices.length > 0 ? getProgress(activeVoices[0], time) : 0;
    activeVoices = [];
    return progress;
  }

  return {
    async playVoices(voices, requestedProgress) {
      const sources = await Promise.all(
        voices.map(voice => createSource(voice.clip, voice)),
      );
      const delaySeconds =
        SCHEDULING_LEAD_SECONDS +
        Math.max(...sources.map(source => source.latencySeconds));
      const startTime = context.currentTime + delaySeconds;
      const reachedProgress = releaseVoices(startTime);
      const startProgress = requestedProgress ?? reachedProgress;
      activeVoices = voices.map((voice, index) =>
        startVoice(context, voice, sources[index], startProgress, startTime),
      );

      const durationsMs = { A: 0, B: 0 };
      for (const { side, endTime } of activeVoices) {
        durationsMs[side] = 1000 * (endTime - startTime);
      }
      return { startProgress, delayMs: 1000 * delaySeconds, durationsMs };
    },
    setGains(gains) {
      const startTime = Math.max(
        context.currentTime + SCHEDULING_LEAD_SECONDS,
        gainRampEndTime,
      );
      gainRampEndTime = startTime + GAIN_RAMP_SECONDS;
      for (const voice of activeVoices) {
        voice.level.setValueAtTime(voice.gain, startTime);
        voice.gain = gains[voice.side];
        voice.level.linearRampToValueAtTime(voice.gain, gainRampEndTime);
      }
    },
    getRemainingMs: () =>
      1000 *
      Math.max(
        0,
        ...activeVoices.map(({ endTime }) => endTime - context.currentTime),
      ),
    stopVoices: () =>
      releaseVoices(context.currentTime + SCHEDULING_LEAD_SECONDS),
  };
}

/** Connects source → envelope → release → level → destination, so that the voice is heard from `startTime`. */
function startVoice(
  context: WebAudioContext,
  { side, clip, gain, playbackRate }: Voice,
  source: PitchShiftSource,
  startProgress: number,
  startTime: number,
): ActiveVoice {
  const clipSeconds = clip.sampleCount / SAMPLE_RATE_HZ;
  const remainingSeconds = ((1 - startProgress) * clipSeconds) / playbackRate;
  const endTime = startTime + Math.max(remainingSeconds, 3 * FADE_SECONDS);

  const envelope = context.createGain();
  envelope.gain.value = 0;
  scheduleFade(envelope.gain, 0, 1, startTime);
  scheduleFade(envelope.gain, 1, 0, endTime - FADE_SECONDS);
  const release = context.createGain();
  const level = context.createGain();
  level.gain.value = gain;

  source.connect(envelope);
  envelope.connect(release);
  release.connect(level);
  level.connect(context.destination);
  source.start(startTime - source.latencySeconds, startProgress * clipSeconds);
  return {
    side,
    source,
    level: level.gain,
    gain,
    release: release.gain,
    startProgress,
    startTime,
    endTime,
  };
}

function scheduleFade(
  gain: WebAudioParam,
  startGain: number,
  endGain: number,
  startTime: number,
): void {
  gain.setValueAtTime(startGain, startTime);
  gain.linearRampToValueAtTime(endGain, startTime + FADE_SECONDS);
}

function getProgress(
  { startProgress, startTime, endTime }: ActiveVoice,
  time: number,
): number {
  return (
    startProgress +
    (1 - startProgress) *
      clamp((time - startTime) / (endTime - startTime), 0, 1)
  );
}
