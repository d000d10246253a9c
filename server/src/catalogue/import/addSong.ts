import { FEATURE_VERSION } from '@akin/engine';
import { sql } from 'kysely';

import type { SearchKeys } from '../analysisTasks';
import { lockCatalogueState } from '../database/catalogueState';
import { insertEmbeddings } from '../database/embeddings';
import { appendPostings } from '../database/postingLists';
import type { CatalogueDatabase } from '../database/schema';
import { findSongId, type SongName } from '../database/songs';
import { identifySong } from '../search/identifySong';

export interface NewSong extends SongName, SearchKeys {
  readonly sha256: Buffer;
  readonly features: Uint8Array;
  readonly audio: Uint8Array;
}

/** Stores and indexes a song in one transaction. Returns false for a duplicate. */
export function addSong(
  database: CatalogueDatabase,
  song: NewSong,
): Promise<boolean> {
  const { sha256, title, artist, features, audio } = song;
  return database.transaction().execute(async transaction => {
    const { songCount } = await lockCatalogueState(transaction);
    if (await isDuplicate(transaction, song)) {
      return false;
    }
    const { songId } = await transaction
      .insertInto('songs')
      .values({ sha256, title, artist })
      .returning('id as songId')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('songContents')
      .values({ songId, features, audio })
      .execute();
    await insertEmbeddings(transaction, songId, song.embeddings);
    await appendPostings(transaction, songId, song.landmarks);
    await transaction
      .updateTable('catalogueState')
      .set({ songCount: songCount + 1, featureVersion: FEATURE_VERSION })
      .execute();
    return true;
  });
}

/** True for a stored file, and for another encoding of a stored recording with the same name. */
async function isDuplicate(
  database: CatalogueDatabase,
  { sha256, title, artist, landmarks }: NewSong,
): Promise<boolean> {
  if ((await findSongId(database, sha256)) !== null) {
    return true;
  }
  const sameNameSongs = await database
    .selectFrom('songs')
    .select('id')
    .where(
      sql<boolean>`lower(title) = lower(${title}) and lower(artist) = lower(${artist})`,
    )
    .execute();
  const recording =
    sameNameSongs.length > 0 ? await identifySong(database, landmarks) : null;
  return sameNameSongs.some(({ id }) => id === recording?.id);
}
