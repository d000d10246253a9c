import type { Generated, Kysely } from 'kysely';

/** One row. */
export interface CatalogueState {
  /** At the end of the latest import. */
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
  /** Of the title and artist in lower case. */
  nameHash: Buffer;
  durationMs: number;
}

interface SongContentsTable {
  songId: number;
  /** Encoded `CompactFeatures`. */
  features: Uint8Array;
  /** Recognises another encoding of the song during an import. */
  fingerprint: Uint8Array;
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

/** The landmarks of one song in one slice, until they are merged into the posting lists. */
interface PendingPostingsTable {
  sliceIndex: number;
  songId: number;
  hashes: number[];
  timeIndices: number[];
}

/** The last three tables have no foreign keys, because they can be sharded. */
export interface CatalogueSchema {
  catalogueState: CatalogueState;
  songs: SongsTable;
  pendingPostings: PendingPostingsTable;
  songContents: SongContentsTable;
  songEmbeddings: SongEmbeddingsTable;
  postingLists: PostingListsTable;
}

export type CatalogueDatabase = Kysely<CatalogueSchema>;
