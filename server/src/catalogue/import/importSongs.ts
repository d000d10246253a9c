import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { pipeline } from 'node:stream/promises';

import { TrackError, type TrackErrorCode } from '@akin/engine';
import pLimit from 'p-limit';

import { extractFileFeatures, type AnalysisPool } from '../analysisPool';
import type { CatalogueDatabase } from '../database/schema';
import { findSongId } from '../database/songs';
import { encodePreviewAudio } from '../previewAudio';
import { addSong, type NewSong } from './addSong';
import { WRITE_CONCURRENCY } from './finishImport';
import { getSongName, type SongSource } from './songSources';

type ImportOutcome =
  | { readonly status: 'imported' | 'duplicate' }
  /** `message` names the file and the cause. */
  | { readonly status: 'rejected'; readonly message: string };

const TRACK_ERROR_CAUSES: Readonly<Record<TrackErrorCode, string>> = {
  too_short: 'it is under 10 seconds',
  too_long: 'it is over 15 minutes',
  unreadable: 'it is not readable MP3, M4A, WAV or FLAC audio',
  silent: 'it is silent',
};

/** A failure of one file. Unlike a database error, it does not stop the import. */
class SourceError extends Error {}

function throwSourceError(cause: Error): never {
  throw new SourceError(
    cause instanceof TrackError
      ? TRACK_ERROR_CAUSES[cause.code]
      : cause.message,
  );
}

/**
 * Starts importing `sources` and returns one promise for each. Every song is committed
 * separately and stored files are skipped, so repeating an interrupted import resumes it.
 * Call `finishImport` afterwards.
 */
export function importSongs(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  sources: readonly SongSource[],
): Promise<ImportOutcome>[] {
  const limitConcurrency = pLimit(2 * availableParallelism());
  const limitWrites = pLimit(WRITE_CONCURRENCY);

  async function importSong(source: SongSource): Promise<ImportOutcome> {
    const sha256 = await hashFile(source.filePath).catch(throwSourceError);
    if ((await findSongId(database, sha256)) !== null) {
      return { status: 'duplicate' };
    }
    const song = await analyseSource(pool, source).catch(throwSourceError);
    const isAdded = await limitWrites(addSong, database, { ...song, sha256 });
    return { status: isAdded ? 'imported' : 'duplicate' };
  }

  return sources.map(source =>
    limitConcurrency(importSong, source).catch(error => {
      if (!(error instanceof SourceError)) {
        throw error;
      }
      return {
        status: 'rejected',
        message: `${source.description}: ${error.message}`,
      };
    }),
  );
}

async function hashFile(filePath: string): Promise<Buffer> {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error('there is no such file');
  }
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest();
}

async function analyseSource(
  pool: AnalysisPool,
  source: SongSource,
): Promise<Omit<NewSong, 'sha256'>> {
  const name = await getSongName(source);
  const features = await extractFileFeatures(pool, source.filePath);
  return {
    ...name,
    ...(await pool.runTask('createIndexEntry', features)),
    audio: await encodePreviewAudio(source.filePath),
  };
}
