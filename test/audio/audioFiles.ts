import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_RATE_HZ } from '@akin/engine';

/** Creates a directory that is removed after the tests of the calling file. Call it outside a test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'akin-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Encodes mono `samples` with ffmpeg, in the format that the extension or `outputArguments` select. */
export function writeAudioFile(
  filePath: string,
  samples: Float32Array,
  outputArguments: string[] = [],
): string {
  const inputArguments =
    `-v error -y -f f32le -ar ${SAMPLE_RATE_HZ} -i pipe:0`.split(' ');
  execFileSync(
    'ffmpeg',
    [...inputArguments, ...outputArguments, `file:${filePath}`],
    {
      input: Buffer.from(
        samples.buffer,
        samples.byteOffset,
        samples.byteLength,
      ),
    },
  );
  return filePath;
}
