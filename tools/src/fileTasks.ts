import {
  compareFeatures,
  extractFeatures,
  TrackError,
  type ComparisonResult,
  type TrackErrorCode,
  type TrackFeatures,
} from '@akin/engine';
import { createNodeInferenceRuntime, decodeAudioFile } from '@akin/engine-node';

const runtime = createNodeInferenceRuntime();

/** A `TrackError` as plain data, which can pass between threads. */
export interface FileRejection {
  readonly errorCode: TrackErrorCode;
  readonly message: string;
}

export async function analyseFile(
  filePath: string,
): Promise<TrackFeatures | FileRejection> {
  try {
    return await extractFeatures(await decodeAudioFile(filePath), { runtime });
  } catch (error) {
    if (error instanceof TrackError) {
      return {
        errorCode: error.code,
        message: `${filePath}: ${error.message}`,
      };
    }
    throw error;
  }
}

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
