import { context, prepareTestSignal } from '@akin/test/audio/engine';
import { synthesiseSong, type Arrangement } from '@akin/test/audio/synthesis';

import { extractHarmony } from '..';

export async function extractTestHarmony(source: Arrangement | Float32Array) {
  const samples =
    source instanceof Float32Array ? source : synthesiseSong(source);
  return extractHarmony(await prepareTestSignal(samples), context);
}
