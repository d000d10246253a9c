import {
  decodeFeatures,
  encodeFeatures,
  extractFeatures,
  type ExtractionOptions,
  type TrackFeatures,
} from '@akin/engine';

import { getFeaturePath } from '../../repositories/filePaths';
import type { Track } from '../../repositories/track';
import type { CoreCapabilities } from '../capabilities/coreCapabilities';
import { logError } from '../errors';
import type { TrackService } from './trackService';

export interface FeatureService {
  /**
   * Returns the cached features of `track`, or decodes and analyses it.
   * `onProgress` is first called when decoding has finished, and never for cached features.
   */
  loadFeatures(
    track: Track,
    options?: Omit<ExtractionOptions, 'runtime'>,
  ): Promise<TrackFeatures>;
  hasCachedFeatures(track: Track): Promise<boolean>;
}

export function createFeatureService(
  { fileStore, inferenceRuntime }: CoreCapabilities,
  trackService: TrackService,
): FeatureService {
  /** Resolves to null if the file is missing, or truncated by an interrupted write. */
  async function readCache(path: string): Promise<TrackFeatures | null> {
    try {
      return decodeFeatures<TrackFeatures>(await fileStore.readFile(path));
    } catch {
      return null;
    }
  }

  /** A failure only costs time later. The partial file is deleted to leave space for the result. */
  async function writeCache(
    path: string,
    features: TrackFeatures,
  ): Promise<void> {
    try {
      await fileStore.writeFile(path, encodeFeatures(features));
    } catch {
      await fileStore.deleteFile(path).catch(logError);
    }
  }

  return {
    async loadFeatures(track, options) {
      const path = getFeaturePath(track.sha256);
      const cachedFeatures = await readCache(path);
      if (cachedFeatures) {
        return cachedFeatures;
      }
      const features = await trackService.decodeTrack(track, audio =>
        extractFeatures(audio, { ...options, runtime: inferenceRuntime }),
      );
      await writeCache(path, features);
      return features;
    },
    hasCachedFeatures: track => fileStore.hasFile(getFeaturePath(track.sha256)),
  };
}
