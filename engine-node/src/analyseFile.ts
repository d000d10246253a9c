import {
  extractFeatures,
  TrackError,
  type TrackErrorCode,
  type TrackFeatures,
} from '@akin/engine';

import { decodeAudioFile } from './decodeAudioFile';
import { createNodeInferenceRuntime } from './nodeInferenceRuntime';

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
