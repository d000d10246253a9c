/** Samples per level measurement: 46 ms. */
export const BLOCK_SIZE_SAMPLES = 1024;
export const CHUNK_SIZE_SAMPLES = 128 * BLOCK_SIZE_SAMPLES;
/** Samples that the decimation filter reads on each side of an output sample. */
export const FILTER_RADIUS_SAMPLES = 32;
