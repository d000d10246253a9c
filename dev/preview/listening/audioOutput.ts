import type {
  AudioOutput,
  AudioSession,
} from '@akin/app/src/services/capabilities/audioOutput';
import { SAMPLE_RATE_HZ } from '@akin/engine';
import createStretchNode, { type StretchNode } from 'signalsmith-stretch';

/** The analysis window of the pitch shifter, which is also its latency. */
const BLOCK_MS = 80;

/**
 * Browsers have no pitch correction on a buffer source. The source changes the
 * speed, and a pitch shifter after it corrects the pitch.
 */
export function createPitchShiftFactory(
  context: BaseAudioContext,
): AudioSession['createPitchShiftSource'] {
  // A worklet node lives as long as its context, so finished shifters are reused.
  const idleShifters: StretchNode[] = [];

  return async (buffer: AudioBuffer, { playbackRate, detuneSemitones }) => {
    const shifter = idleShifters.pop() ?? (await createStretchNode(context));
    const [latencySeconds] = await Promise.all([
      shifter.configure({ blockMs: BLOCK_MS }).then(() => shifter.latency()),
      shifter.schedule({
        active: true,
        semitones: detuneSemitones - 12 * Math.log2(playbackRate),
      }),
    ]);
    const source = new AudioBufferSourceNode(context, { buffer, playbackRate });
    source.connect(shifter);
    source.onended = () => {
      source.disconnect();
      shifter.disconnect();
      idleShifters.push(shifter);
    };
    return {
      latencySeconds,
      connect: (destination: AudioNode) => shifter.connect(destination),
      start: (startTime, offsetSeconds) =>
        source.start(startTime, offsetSeconds),
      stop: stopTime => source.stop(stopTime),
    };
  };
}

export const browserAudioOutput: AudioOutput = {
  async openSession() {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    await context.resume();
    return {
      context,
      createPitchShiftSource: createPitchShiftFactory(context),
      close: () => context.close(),
    };
  },
};
