import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { AudioDecoder } from '@akin/app/src/services/capabilities/audioDecoder';
import { decodeAudioFile, probeAudioFile } from '@akin/engine-node';

const outputsByKey = new Map<string, unknown>();

/** Starting ffmpeg dominates a short test, so each `operation` runs once per file content. */
async function runOncePerContent<Output>(
  uri: string,
  operation: string,
  run: (filePath: string) => Promise<Output>,
) {
  const filePath = fileURLToPath(uri);
  const key = createHash('sha256')
    .update(operation)
    .update(readFileSync(filePath))
    .digest('hex');
  if (!outputsByKey.has(key)) {
    outputsByKey.set(key, await run(filePath));
  }
  return outputsByKey.get(key) as Output;
}

export function createFfmpegDecoder(): AudioDecoder {
  return {
    async probeDurationMs(uri) {
      const { durationMs } = await runOncePerContent(
        uri,
        'probe',
        probeAudioFile,
      );
      if (durationMs === null) {
        throw new Error(`The header of ${uri} has no duration`);
      }
      return durationMs;
    },
    async decodeFile(uri, sampleRateHz) {
      const { channels } = await runOncePerContent(
        uri,
        `decode at ${sampleRateHz}`,
        filePath => decodeAudioFile(filePath, { sampleRateHz }),
      );
      return { channels: channels.map(channel => channel.slice()) };
    },
    freeUnusedAudio() {},
  };
}
