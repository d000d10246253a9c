import { TrackError } from '@akin/engine';

import type { ErrorCode } from '../repositories/comparison';
import { StorageFullError } from './capabilities/storageFullError';

export class AudioMissingError extends Error {
  constructor(path: string) {
    super(`The audio file at path ${path} does not exist`);
    this.name = 'AudioMissingError';
  }
}

/** Records a fault that the user either cannot act on or is told about in other words. */
export function logError(error: unknown): void {
  console.warn(error);
}

/** Maps `error` to the code that selects its message, and logs it if it has none of its own. */
export function classifyError(error: unknown): ErrorCode {
  if (error instanceof TrackError) {
    return error.code;
  }
  if (error instanceof StorageFullError) {
    return 'storage_full';
  }
  if (error instanceof AudioMissingError) {
    return 'audio_missing';
  }
  logError(error);
  return 'unexpected';
}
