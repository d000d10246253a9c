import { SAMPLE_RATE_HZ } from '@akin/engine';

import type {
  AudioSession,
  PitchShiftOptions,
  PitchShiftSource,
  WebAudioBuffer,
  WebAudioContext,
} from '../capabilities/audioOutput';
import type { Clip } from './clip';

/** A time stretcher drops its buffered output when its input ends, so the input ends in silence. */
const PADDING_SAMPLES = SAMPLE_RATE_HZ;

type SourceFactory = (
  clip: Clip,
  options: PitchShiftOptions,
) => Promise<PitchShiftSource>;

/** Returns a function that creates a source for a clip. Each clip is copied to a buffer once. */
export function createSourceFactory(
  session: Omit<AudioSession, 'close'>,
): SourceFactory {
  const buffers = new WeakMap<Clip, WebAudioBuffer>();
  return async (clip, { playbackRate, detuneSemitones }) => {
    const buffer =
      buffers.get(clip) ?? createPaddedBuffer(session.context, clip);
    buffers.set(clip, buffer);
    return playbackRate === 1 && detuneSemitones === 0
      ? createDirectSource(session.context, buffer)
      : session.createPitchShiftSource(buffer, {
          playbackRate,
          detuneSemitones,
        });
  };
}

/** Plays `buffer` without the delay and the colouration of a pitch shifter. */
function createDirectSource(
  context: WebAudioContext,
  buffer: WebAudioBuffer,
): PitchShiftSource {
  return Object.assign(context.createBufferSource(), {
    buffer,
    latencySeconds: 0,
  });
}

function createPaddedBuffer(
  context: WebAudioContext,
  { channelCount, sampleCount, segments }: Clip,
): WebAudioBuffer {
  const buffer = context.createBuffer(
    channelCount,
    sampleCount + PADDING_SAMPLES,
    SAMPLE_RATE_HZ,
  );
  // On the phone, `copyToChannel` ignores the offset and length of a view.
  for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
    const samples = buffer.getChannelData(channelIndex);
    for (const { channels, startIndex } of segments) {
      samples.set(channels[channelIndex], startIndex);
    }
  }
  return buffer;
}
