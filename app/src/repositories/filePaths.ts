import { FEATURE_VERSION } from '@akin/engine';

import type { Track } from './track';

export const AUDIO_DIRECTORY = 'audio';
export const FEATURE_DIRECTORY = 'features';

/** Holds a file until its hash and format are known. */
export function getImportPath(trackId: string): string {
  return `${AUDIO_DIRECTORY}/${trackId}.import`;
}

/** The name holds the id and the hash, so that unused files are found without reading track records. */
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

export function parseTrackId(audioPath: string): string {
  return audioPath.slice(`${AUDIO_DIRECTORY}/`.length).split('.')[0];
}

export function parseSha256(audioPath: string): string {
  return audioPath.split('.')[1];
}
