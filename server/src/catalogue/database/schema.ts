import type { Generated, Kysely } from 'kysely';

/** One row. Locking it serialises the writes of concurrent imports. */
export interface CatalogueState {
  songCount: number;
  /** The engine's `FEATURE_VERSION` at import. Null until the first song. */
  featureVersion: number | null;
  /** The bits of a landmark hash that select its posting list. */
  bucketMask: number;
}

interface SongsTable {
  id: Generated<number>;
  /** Of the imported file. In hexadecimal, it is the song's public identifier. */
  sha256: Buffer;
  title: string;
  artist: string;
}

interface SongContentsTable {
  songId: number;
  /** Encoded `CompactFeatures`. */
  features: Uint8Array;
  /** The whole song, from `encodePreviewAudio`. */
  audio: Uint8Array;
}

interface SongEmbeddingsTable {
  songId: number;
  embedding: string;
}

interface PostingListsTable {
  bucket: number;
  postings: Buffer;
}

/** The last three tables have no foreign keys, because they can be sharded. */
export interface CatalogueSchema {
  catalogueState: CatalogueState;
  songs: SongsTable;
  songContents: SongContentsTable;
  songEmbeddings: SongEmbeddingsTable;
  postingLists: PostingListsTable;
}

export type CatalogueDatabase = Kysely<CatalogueSchema>;
