import {
  compareFeatures,
  type ComparisonResult,
  type TrackFeatures,
} from '@akin/engine';
import { createNodeInferenceRuntime } from '@akin/engine-node';

export { analyseFile } from '@akin/engine-node';

const runtime = createNodeInferenceRuntime();

export function compareTracks(input: {
  featuresA: TrackFeatures;
  featuresB: TrackFeatures;
  coverCheck: boolean;
}): Promise<ComparisonResult> {
  return compareFeatures(input.featuresA, input.featuresB, {
    runtime,
    coverCheck: input.coverCheck,
    onCoverCheckError: console.error,
  });
}
