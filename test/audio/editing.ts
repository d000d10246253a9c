import { execFileSync } from 'node:child_process';

import { SAMPLE_RATE_HZ } from '@akin/engine';

export function concatenateAudio(...parts: Float32Array[]) {
  const samples = new Float32Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let startIndex = 0;
  for (const part of parts) {
    samples.set(part, startIndex);
    startIndex += part.length;
  }
  return samples;
}

/** Returns `samples` with `excerpt` replacing its audio from `startSeconds`. */
export function spliceAudio(
  samples: Float32Array,
  excerpt: Float32Array,
  startSeconds: number,
) {
  const spliced = samples.slice();
  spliced.set(excerpt, Math.round(startSeconds * SAMPLE_RATE_HZ));
  return spliced;
}

/** Returns `samples` with `excerpt` added from `startSeconds`. */
export function mixAudio(
  samples: Float32Array,
  excerpt: Float32Array,
  startSeconds = 0,
  gain = 1,
) {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE_HZ);
  const mixed = excerpt.map(
    (sample, index) => samples[startIndex + index] + gain * sample,
  );
  return spliceAudio(samples, mixed, startSeconds);
}

/** Applies an ffmpeg filter graph, such as `atempo=1.1`. */
export function filterAudio(samples: Float32Array, filterGraph: string) {
  const format = `-f f32le -ar ${SAMPLE_RATE_HZ}`;
  const output = execFileSync(
    'ffmpeg',
    `-v error ${format} -i pipe:0 -af ${filterGraph} ${format} pipe:1`.split(
      ' ',
    ),
    { input: samples, maxBuffer: Infinity },
  );
  return new Float32Array(new Uint8Array(output).buffer);
}
