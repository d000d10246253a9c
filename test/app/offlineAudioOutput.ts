import type {
  AudioSession,
  PitchShiftOptions,
} from '@akin/app/src/services/capabilities/audioOutput';
import { SAMPLE_RATE_HZ } from '@akin/engine';
import { AudioBufferSourceNode, OfflineAudioContext } from 'node-web-audio-api';

const RENDER_SECONDS = 4;

/**
 * A real Web Audio graph whose clock stays at 0 until `renderAudio`. Its pitch
 * shifters record their options, but play unchanged. Like those of the phone,
 * they have a latency that depends on the options.
 */
export function createOfflineAudioOutput() {
  let context: OfflineAudioContext;
  const playingSources = new Map<
    AudioNode,
    PitchShiftOptions & { offsetSeconds: number }
  >();

  function createSource(options: PitchShiftOptions, latencySeconds: number) {
    const node = new AudioBufferSourceNode(context);
    return {
      buffer: null,
      latencySeconds,
      connect: (destination: AudioNode) => node.connect(destination),
      start(startTime: number, offsetSeconds: number) {
        playingSources.set(node, { ...options, offsetSeconds });
        node.buffer = this.buffer;
        node.start(startTime + latencySeconds, offsetSeconds);
      },
      stop(stopTime: number) {
        playingSources.delete(node);
        node.stop(stopTime);
      },
    };
  }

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
        context: Object.assign(context, {
          createBufferSource: () =>
            createSource({ playbackRate: 1, detuneSemitones: 0 }, 0),
        }),
        async createPitchShiftSource(buffer, options) {
          const latencySeconds =
            (0.07 * 2 ** (options.detuneSemitones / 12)) / options.playbackRate;
          return { ...createSource(options, latencySeconds), buffer };
        },
        close: async () => {
          this.openSessionCount--;
        },
      };
    },
    listPlayingSources: () => [...playingSources.values()],
    /** Makes later commands schedule their events as if `timeSeconds` had passed. */
    setCurrentTime(timeSeconds: number) {
      Object.defineProperty(context, 'currentTime', {
        value: timeSeconds,
        configurable: true,
      });
    },
    /** Returns the first `RENDER_SECONDS` of the session. It can be called once. */
    renderAudio: async () =>
      Float32Array.from((await context.startRendering()).getChannelData(0)),
  };
}
