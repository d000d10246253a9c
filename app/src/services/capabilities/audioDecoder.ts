/**
 * Decodes a file at a `FileStore` URI whose extension (mp3, m4a, wav or flac)
 * matches its content. Both methods reject if the file cannot be read.
 */
export interface AudioDecoder {
  /** Reads the duration without decoding the samples. */
  probeDurationMs(uri: string): Promise<number>;
  /** Decodes the whole file to one array per channel, resampled to `sampleRateHz`. */
  decodeFile(
    uri: string,
    sampleRateHz: number,
  ): Promise<{ readonly channels: readonly Float32Array[] }>;
}
