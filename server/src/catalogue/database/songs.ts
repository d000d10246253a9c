import { sql } from 'kysely';

import type { CatalogueMatch, Song } from '../catalogue';
import { getPreviewByteRange } from '../previewAudio';
import type { CatalogueDatabase } from './schema';

export type SongName = Pick<Song, 'title' | 'artist'>;

export interface StoredSong extends Song {
  readonly id: number;
  readonly durationMs: number;
}

export async function findSongId(
  database: CatalogueDatabase,
  sha256: Buffer,
): Promise<number | null> {
  const song = await database
    .selectFrom('songs')
    .select('id')
    .where('sha256', '=', sha256)
    .executeTakeFirst();
  return song?.id ?? null;
}

/** Returns the songs in the order of `songIds`, without those that have been deleted. */
export async function getSongs(
  database: CatalogueDatabase,
  songIds: readonly number[],
): Promise<StoredSong[]> {
  return database
    .selectFrom('songs')
    .select([
      'id',
      'title',
      'artist',
      'durationMs',
      sql<string>`encode(sha256, 'hex')`.as('externalId'),
    ])
    .where('id', '=', sql<number>`any(${songIds})`)
    .orderBy(sql`array_position(${songIds}, id)`)
    .execute();
}

export async function readSongContent(
  database: CatalogueDatabase,
  songId: number,
  columnName: 'features' | 'fingerprint',
): Promise<Uint8Array> {
  const contents = await database
    .selectFrom('songContents')
    .select(columnName)
    .where('songId', '=', songId)
    .executeTakeFirstOrThrow();
  return contents[columnName];
}

export async function readPreview(
  database: CatalogueDatabase,
  {
    externalId,
    previewStartMs,
  }: Pick<CatalogueMatch, 'externalId' | 'previewStartMs'>,
): Promise<Buffer | null> {
  const songId = await findSongId(database, Buffer.from(externalId, 'hex'));
  if (songId === null) {
    return null;
  }
  const { offset, length } = getPreviewByteRange(previewStartMs);
  const { preview } = await database
    .selectFrom('songContents')
    .select(
      sql<Buffer>`substring(audio from ${offset + 1} for ${length})`.as(
        'preview',
      ),
    )
    .where('songId', '=', songId)
    .executeTakeFirstOrThrow();
  return preview;
}
