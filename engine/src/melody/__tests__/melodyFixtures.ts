import { context, prepareTestSignal } from '@akin/test/audio/engine';
import { synthesiseSong, type Arrangement } from '@akin/test/audio/synthesis';

import { extractMelody } from '../extractMelody';

export async function extractFromSamples(samples: Float32Array) {
  return extractMelody(await prepareTestSignal(samples), context);
}

export function extractFromArrangement(arrangement: Arrangement) {
  return extractFromSamples(synthesiseSong(arrangement));
}
