import { cutBlocks } from '@akin/app/src/services/listening/audioBlocks';
import { createClip } from '@akin/app/src/services/listening/clip';
import { SAMPLE_RATE_HZ } from '@akin/engine';

import { createSilence, createSine, toDecodedAudio } from './synthesis';

/** Returns all of `samples` as a clip for the passage mixer. */
export function toClip(samples: Float32Array) {
  const span = { startMs: 0, endMs: (1000 * samples.length) / SAMPLE_RATE_HZ };
  return createClip(cutBlocks(toDecodedAudio(samples), [span]), span);
}

/** Returns silence with one tone burst of 20 ms, centred on `fraction` of its duration. */
export function createBurst(durationSeconds: number, fraction: number) {
  const samples = createSilence(durationSeconds);
  const burst = createSine(0.02, 1000);
  samples.set(burst, fraction * samples.length - burst.length / 2);
  return samples;
}
