import { clamp } from '@akin/engine';
import { getInputArguments, runFfmpegProgram } from '@akin/engine-node';

const PREVIEW_DURATION_MS = 30_000;

/**
 * MP3 at 24 kHz and 64 kbit/s, with no header and no bit reservoir. All frames then
 * have one size and are independent, so a byte range is a playable file.
 */
const ENCODER_ARGUMENTS =
  '-map 0:a:0 -ac 2 -ar 24000 -b:a 64k -compression_level 7 -reservoir 0 -write_xing 0 -id3v2_version 0 -f mp3 pipe:1';
const FRAME_DURATION_MS = 24;
const FRAME_BYTES = 192;

/** Encodes the whole file as the low-bit-rate copy that previews are cut from. */
export function encodePreviewAudio(filePath: string): Promise<Buffer> {
  return runFfmpegProgram('ffmpeg', [
    '-nostdin',
    ...getInputArguments(filePath),
    ...ENCODER_ARGUMENTS.split(' '),
  ]);
}

/** Returns the start of the preview that is centred on `centreMs`, as far as the song allows. */
export function getPreviewStartMs(
  centreMs: number,
  songDurationMs: number,
): number {
  const latestStartMs = Math.max(0, songDurationMs - PREVIEW_DURATION_MS);
  return Math.round(
    clamp(centreMs - PREVIEW_DURATION_MS / 2, 0, latestStartMs),
  );
}

export function getPreviewByteRange(startMs: number): {
  offset: number;
  length: number;
} {
  return {
    offset: Math.floor(startMs / FRAME_DURATION_MS) * FRAME_BYTES,
    length: (PREVIEW_DURATION_MS / FRAME_DURATION_MS) * FRAME_BYTES,
  };
}
