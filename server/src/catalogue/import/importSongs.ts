import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { availableParallelism } from 'node:os';
import { pipeline } from 'node:stream/promises';

import { TrackError } from '@akin/engine';
import pLimit from 'p-limit';

import type { AnalysisPool } from '../analysisPool';
import type { CatalogueDatabase } from '../database/schema';
import { findSongId } from '../database/songs';
import { encodePreviewAudio } from '../previewAudio';
import { addSong } from './addSong';
import { getSongName, SongSourceError, type SongSource } from './songSources';

export type ImportOutcome =
  | { readonly status: 'imported' | 'duplicate' }
  /** `message` names the file and the cause. */
  | { readonly status: 'rejected'; readonly message: string };

/**
 * Starts importing `sources` and returns one promise for each. Every song is committed
 * separately and stored files are skipped, so repeating an interrupted import resumes it.
 */
export function importSongs(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  sources: readonly SongSource[],
): Promise<ImportOutcome>[] {
  const limitConcurrency = pLimit(2 * availableParallelism());
  return sources.map(source =>
    limitConcurrency(() => importSong(database, pool, source)).catch(error => {
      if (error instanceof SongSourceError || error instanceof TrackError) {
        return {
          status: 'rejected',
          message: `${source.filePath}: ${error.message}`,
        };
      }
      throw error;
    }),
  );
}

async function importSong(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  source: SongSource,
): Promise<ImportOutcome> {
  const sha256 = await hashFile(source.filePath);
  if ((await findSongId(database, sha256)) !== null) {
    return { status: 'duplicate' };
  }
  const name = await getSongName(source);
  const features = await pool.runTask('analyseFile', source.filePath);
  if ('errorCode' in features) {
    return { status: 'rejected', message: features.message };
  }
  const entry = await pool.runTask('createIndexEntry', features);
  const audio = await encodePreviewAudio(source.filePath);
  const isAdded = await addSong(database, { ...name, ...entry, sha256, audio });
  return { status: isAdded ? 'imported' : 'duplicate' };
}

async function hashFile(filePath: string): Promise<Buffer> {
  const hash = createHash('sha256');
  try {
    await pipeline(createReadStream(filePath), hash);
  } catch (error) {
    throw new SongSourceError(
      `it cannot be read (${(error as NodeJS.ErrnoException).code})`,
    );
  }
  return hash.digest();
}
