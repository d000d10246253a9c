import { z } from 'zod';

import type { RecordDefinition } from './recordFormat';

export const MAX_TITLE_LENGTH = 200;

const trackSchema = z.object({
  id: z.string(),
  source: z.enum(['file', 'mic', 'catalogue_preview']),
  title: z.string().min(1),
  durationMs: z.int(),
  /** A `FileStore` path. It is relative, because iOS moves the data directory between updates. */
  localUri: z.string(),
  format: z.enum(['mp3', 'm4a', 'wav', 'flac']),
  sha256: z.string(),
  /** Evenly spaced levels from 0 to 100. */
  waveform: z.array(z.number()),
  createdAt: z.iso.datetime(),
});

export type Track = z.infer<typeof trackSchema>;

export const trackDefinition: RecordDefinition<Track> = {
  name: 'track',
  schema: trackSchema,
};
