import type { Landmark } from '@akin/engine/src/fingerprint';

export interface Song {
  readonly externalId: string;
  readonly title: string;
  readonly artist: string;
}

export interface CatalogueMatch extends Song {
  /** From 0 to 100, as the score of a comparison. */
  readonly similarity: number;
  readonly previewStartMs: number;
}

/** The released songs that the server searches. */
export interface Catalogue {
  countSongs(): Promise<number>;
  /** Returns the recording that `landmarks` come from, or null. */
  identifySong(landmarks: readonly Landmark[]): Promise<Song | null>;
  /**
   * Returns up to `MAX_RESULT_COUNT` songs, most similar first; none if the file has
   * no melody, no chords and no known audio. Rejects with a `TrackError`.
   */
  searchSongs(audioPath: string): Promise<CatalogueMatch[]>;
  /** Returns an MP3 file, or null if the song has left the catalogue. */
  readPreview(match: CatalogueMatch): Promise<Buffer | null>;
  close(): Promise<void>;
}
