import type {
  AudioSession,
  PitchShiftOptions,
} from '@akin/app/src/services/capabilities/audioOutput';
import { SAMPLE_RATE_HZ } from '@akin/engine';
import { OfflineAudioContext } from 'node-web-audio-api';

const RENDER_SECONDS = 4;

interface StartedSource extends PitchShiftOptions {
  offsetSeconds: number;
  isStopped: boolean;
}

/**
 * A real Web Audio graph whose clock stays at 0 until `renderAudio`. Its sources
 * record their pitch and speed, but play unchanged. Like those of the phone, they
 * have a latency that depends on both.
 */
export function createOfflineAudioOutput() {
  let context: OfflineAudioContext;
  const startedSources: StartedSource[] = [];

  const createPitchShiftSource: AudioSession['createPitchShiftSource'] = async (
    buffer: AudioBuffer,
    options,
  ) => {
    const source = context.createBufferSource();
    source.buffer = buffer;
    const latencySeconds =
      (0.07 * 2 ** (options.detuneSemitones / 12)) / options.playbackRate;
    const record = { ...options, offsetSeconds: 0, isStopped: false };
    return {
      latencySeconds,
      connect: (destination: AudioNode) => source.connect(destination),
      start(startTime, offsetSeconds) {
        startedSources.push(Object.assign(record, { offsetSeconds }));
        source.start(startTime + latencySeconds, offsetSeconds);
      },
      stop(stopTime) {
        record.isStopped = true;
        source.stop(stopTime);
      },
    };
  };

  return {
    openSessionCount: 0,
    async openSession(): Promise<AudioSession> {
      context = new OfflineAudioContext(
        1,
        RENDER_SECONDS * SAMPLE_RATE_HZ,
        SAMPLE_RATE_HZ,
      );
      this.openSessionCount++;
      return {
        context,
        createPitchShiftSource,
        close: async () => {
          this.openSessionCount--;
        },
      };
    },
    listPlayingSources: () =>
      startedSources.filter(source => !source.isStopped),
    /** Moves the clock without rendering. */
    setCurrentTime(timeSeconds: number) {
      Object.defineProperty(context, 'currentTime', {
        value: timeSeconds,
        configurable: true,
      });
    },
    /** Makes `renderAudio` pause at `timeSeconds` to run `action`. */
    scheduleAction(timeSeconds: number, action: () => unknown) {
      void context
        .suspend(timeSeconds)
        .then(action)
        .then(() => context.resume());
    },
    /** Returns the first `RENDER_SECONDS` of the session. It can be called once. */
    renderAudio: async () =>
      Float32Array.from((await context.startRendering()).getChannelData(0)),
  };
}
