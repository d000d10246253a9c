import {
  decodeFingerprint,
  isSameRecording,
  rankRecordings,
} from '@akin/engine/src/fingerprint';
import { sql } from 'kysely';

import { hashText } from '../../hashing';
import type { IndexEntry } from '../analysisTasks';
import { recordFeatureVersion } from '../database/catalogueState';
import { insertEmbeddings } from '../database/embeddings';
import { insertPendingPostings } from '../database/pendingPostings';
import type { CatalogueDatabase } from '../database/schema';
import { readSongContent, type SongName } from '../database/songs';

/** Encodings of a recording differ by the silence at their ends. A larger difference makes an edit. */
const DUPLICATE_DURATION_TOLERANCE_MS = 5000;

export interface NewSong extends SongName, IndexEntry {
  readonly sha256: Buffer;
  readonly audio: Uint8Array;
}

/**
 * Stores a song in one transaction, and returns false for a duplicate. Any number of
 * calls can run at once. Fingerprints find the song after `finishImport`.
 */
export async function addSong(
  database: CatalogueDatabase,
  song: NewSong,
): Promise<boolean> {
  const { sha256, title, artist, durationMs, features, fingerprint, audio } =
    song;
  const nameHash = hashText(`${title}\n${artist}`.toLowerCase());
  await recordFeatureVersion(database);
  return database.transaction().execute(async transaction => {
    // Songs with one name take turns, so that each sees the earlier ones.
    await sql`select pg_advisory_xact_lock(${nameHash.readBigInt64BE()})`.execute(
      transaction,
    );
    if (await hasOtherEncoding(transaction, nameHash, song)) {
      return false;
    }
    const insertedSong = await transaction
      .insertInto('songs')
      .values({ sha256, title, artist, nameHash, durationMs })
      .onConflict(conflict => conflict.column('sha256').doNothing())
      .returning('id as songId')
      .executeTakeFirst();
    if (!insertedSong) {
      return false;
    }
    const { songId } = insertedSong;
    await transaction
      .insertInto('songContents')
      .values({ songId, features, fingerprint, audio })
      .execute();
    await insertEmbeddings(transaction, songId, song.embeddings);
    await insertPendingPostings(transaction, songId, song.landmarks);
    return true;
  });
}

/** Compares fingerprints directly, because the posting lists lack the songs of a running import. */
async function hasOtherEncoding(
  database: CatalogueDatabase,
  nameHash: Buffer,
  { durationMs, landmarks }: NewSong,
): Promise<boolean> {
  const candidates = await database
    .selectFrom('songs')
    .select('id')
    .where('nameHash', '=', nameHash)
    .where(
      sql`abs(duration_ms - ${durationMs})`,
      '<=',
      DUPLICATE_DURATION_TOLERANCE_MS,
    )
    .execute();
  for (const { id } of candidates) {
    const matches = rankRecordings(
      decodeFingerprint(await readSongContent(database, id, 'fingerprint')),
      landmarks.map(landmark => ({ ...landmark, recordingId: null })),
    );
    if (matches.some(match => isSameRecording(match, durationMs))) {
      return true;
    }
  }
  return false;
}
