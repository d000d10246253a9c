import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { TrackError } from '@akin/engine';

const TIMEOUT_MS = 120_000;
/** Admits 15 minutes of 7.1 audio as 32-bit samples at the engine's rate. */
const MAX_OUTPUT_BYTES = 640 * 2 ** 20;

/**
 * Arguments that open `filePath` as MP3, M4A, WAV or FLAC, whatever its extension.
 * Playlists and network protocols are refused, so a file cannot make ffmpeg open another.
 */
export function getInputArguments(filePath: string): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    'mp3,mov,wav,flac',
    '-i',
    `file:${path.resolve(filePath)}`,
  ];
}

/** Returns the standard output. A non-zero exit status becomes an `unreadable` `TrackError`. */
export async function runFfmpegProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: readonly string[],
  signal?: AbortSignal,
): Promise<Buffer> {
  try {
    const { stdout } = await promisify(execFile)(
      program,
      ['-v', 'error', ...programArguments],
      {
        encoding: 'buffer',
        maxBuffer: MAX_OUTPUT_BYTES,
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
        signal,
      },
    );
    return stdout;
  } catch (error) {
    const { code, stderr } = error as {
      code?: number | string;
      stderr?: Buffer;
    };
    if (code === 'ENOENT') {
      throw new Error(`${program} was not found on PATH; install ffmpeg`, {
        cause: error,
      });
    }
    if (typeof code === 'number') {
      const lastLine = String(stderr).trim().split('\n').at(-1);
      throw new TrackError(
        'unreadable',
        `${program} exited with status ${code}: ${lastLine}`,
      );
    }
    throw error;
  }
}
