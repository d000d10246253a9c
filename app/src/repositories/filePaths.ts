import { FEATURE_VERSION } from '@akin/engine';

import type { Track } from './track';

// Each file name starts with the id of its owner, so that unused files are
// found from directory listings, without reading the track records.
export const AUDIO_DIRECTORY = 'audio';
export const FEATURE_DIRECTORY = 'features';
export const COMPARISON_DIRECTORY = 'comparisons';

/** Holds a file until its hash and format are known. */
export function getImportPath(trackId: string): string {
  return `${AUDIO_DIRECTORY}/${trackId}.import`;
}

export function getAudioPath({
  id,
  sha256,
  format,
}: Pick<Track, 'id' | 'sha256' | 'format'>): string {
  return `${AUDIO_DIRECTORY}/${id}.${sha256}.${format}`;
}

export function getFeaturePath(sha256: string): string {
  return `${FEATURE_DIRECTORY}/${sha256}.v${FEATURE_VERSION}.cbor`;
}

/** Path of a cache file that is deleted with its comparison. */
export function getComparisonFilePath(
  comparisonId: string,
  suffix: string,
): string {
  return `${COMPARISON_DIRECTORY}/${comparisonId}.${suffix}`;
}

/** Returns the track id in an audio path, or the comparison id in a comparison file path. */
export function parseOwnerId(path: string): string {
  const [, fileName] = path.split('/');
  return fileName.split('.')[0];
}

export function parseSha256(audioPath: string): string {
  return audioPath.split('.')[1];
}
