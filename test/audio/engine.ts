import { createAnalysisContext, extractFeatures } from '@akin/engine';
import { createNodeInferenceRuntime } from '@akin/engine-node';
import { prepareSignal } from '@akin/engine/src/signal/prepareSignal';

import { toDecodedAudio } from './synthesis';

export const runtime = createNodeInferenceRuntime();
export const context = createAnalysisContext({ runtime });

export function prepareTestSignal(...channels: Float32Array[]) {
  return prepareSignal(toDecodedAudio(...channels), context);
}

export function extractTestFeatures(...channels: Float32Array[]) {
  return extractFeatures(toDecodedAudio(...channels), { runtime });
}
