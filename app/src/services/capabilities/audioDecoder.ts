/**
 * Decodes a file at a `FileStore` URI whose extension (mp3, m4a, wav or flac)
 * matches its content. Probing and decoding reject if the file cannot be read.
 */
export interface AudioDecoder {
  /** Reads the duration without decoding the samples. */
  probeDurationMs(uri: string): Promise<number>;
  /** Decodes the whole file to one array per channel, resampled to `sampleRateHz`. Surround audio may be mixed to stereo. */
  decodeFile(
    uri: string,
    sampleRateHz: number,
  ): Promise<{ readonly channels: readonly Float32Array[] }>;
  /** Frees the decoded audio that nothing refers to any more, without waiting for the garbage collector. */
  freeUnusedAudio(): void;
}
