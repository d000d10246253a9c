import {
  MAX_TRACK_DURATION_MS,
  SAMPLE_RATE_HZ,
  TrackError,
  validateDuration,
  type DecodedAudio,
} from '@akin/engine';

import { getInputArguments, runFfmpegProgram } from './ffmpeg';

const MAX_CHANNEL_COUNT = 8;
/** Bounds the output for a file whose header understates its duration. */
const DECODING_LIMIT_SECONDS = MAX_TRACK_DURATION_MS / 1000 + 1;

export interface DecodingOptions {
  readonly sampleRateHz?: number;
  readonly signal?: AbortSignal;
}

interface ProbeOutput {
  readonly streams: readonly { channels?: number; duration?: string }[];
}

/** Reads the header of the first audio stream. `durationMs` is null if the header has none. */
export async function probeAudioFile(
  filePath: string,
  signal?: AbortSignal,
): Promise<{ channelCount: number; durationMs: number | null }> {
  const output = await runFfmpegProgram(
    'ffprobe',
    [
      ...getInputArguments(filePath),
      ...'-select_streams a:0 -show_entries stream=channels,duration -of json'.split(
        ' ',
      ),
    ],
    signal,
  );
  const { channels = 0, duration } =
    (JSON.parse(output.toString()) as ProbeOutput).streams[0] ?? {};
  if (channels < 1 || channels > MAX_CHANNEL_COUNT) {
    throw new TrackError(
      'unreadable',
      `channel count must be 1 to ${MAX_CHANNEL_COUNT}, received ${channels}`,
    );
  }
  return {
    channelCount: channels,
    durationMs: duration === undefined ? null : 1000 * Number(duration),
  };
}

/** Decodes an MP3, M4A, WAV or FLAC file with ffmpeg. Throws a `TrackError`. */
export async function decodeAudioFile(
  filePath: string,
  { sampleRateHz = SAMPLE_RATE_HZ, signal }: DecodingOptions = {},
): Promise<DecodedAudio> {
  const { channelCount, durationMs } = await probeAudioFile(filePath, signal);
  if (durationMs !== null) {
    validateDuration(durationMs);
  }
  const outputArguments = `-map 0:a:0 -t ${DECODING_LIMIT_SECONDS} -ac ${channelCount} -ar ${sampleRateHz} -f f32le pipe:1`;
  const bytes = await runFfmpegProgram(
    'ffmpeg',
    ['-nostdin', ...getInputArguments(filePath), ...outputArguments.split(' ')],
    signal,
  );
  const interleaved = new Float32Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Float32Array.BYTES_PER_ELEMENT,
  );
  return { channels: splitChannels(interleaved, channelCount) };
}

function splitChannels(
  interleaved: Float32Array,
  channelCount: number,
): Float32Array[] {
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(interleaved.length / channelCount);
    for (let index = 0; index < channel.length; index++) {
      channel[index] = interleaved[index * channelCount + channelIndex];
    }
    return channel;
  });
}
