import { SAMPLE_RATE_HZ } from '@akin/engine';
import {
  AudioContext,
  type AudioBuffer,
  type AudioNode,
} from 'react-native-audio-api';

import type {
  AudioOutput,
  PitchShiftOptions,
  PitchShiftSource,
} from '../services/capabilities/audioOutput';

/**
 * Returns the delay of the library's WSOLA time stretcher, which `getLatency()`
 * understates. The line fits its measured output to within 8 ms, for rates from
 * 0.5 to 2 and shifts of up to 6 semitones.
 */
function estimateLatencySeconds({
  playbackRate,
  detuneSemitones,
}: PitchShiftOptions): number {
  const stretchFactor = 2 ** (detuneSemitones / 12) / playbackRate;
  return 0.064 * stretchFactor + (stretchFactor < 1 ? 0.015 : 0.007);
}

function createPitchShiftSource(
  context: AudioContext,
  buffer: AudioBuffer,
  options: PitchShiftOptions,
): PitchShiftSource {
  const source = context.createBufferSource({ pitchCorrection: true });
  source.buffer = buffer;
  source.playbackRate.value = options.playbackRate;
  source.detune.value = options.detuneSemitones * 100;
  return {
    latencySeconds: estimateLatencySeconds(options),
    connect: (destination: AudioNode) => source.connect(destination),
    start: (startTime, offsetSeconds) => source.start(startTime, offsetSeconds),
    stop: stopTime => source.stop(stopTime),
  };
}

export const audioOutput: AudioOutput = {
  async openSession() {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    try {
      await context.resume();
    } catch (error) {
      await context.close();
      throw error;
    }
    return {
      context,
      createPitchShiftSource: async (buffer: AudioBuffer, options) =>
        createPitchShiftSource(context, buffer, options),
      close: () => context.close(),
    };
  },
};
