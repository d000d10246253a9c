import { z } from 'zod';

export const MAX_RESULT_COUNT = 25;

export const catalogueSizeSchema = z.object({
  songCount: z.int().nonnegative(),
});

export const checkRequestSchema = z.object({
  trackId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .describe("The phone's id of the song. A retry repeats it."),
});

const similaritySchema = z.int().min(0).max(100);

const catalogueResultSchema = z.object({
  title: z.string(),
  artist: z.string(),
  similarity: similaritySchema.describe(
    'On the scale of a comparison with the other-version check.',
  ),
  previewUrl: z
    .string()
    .startsWith('/')
    .describe('Relative to the address of the API.'),
  externalId: z.string(),
});

const refundReasonSchema = z.enum([
  'upload_incomplete',
  'upload_too_large',
  'unreadable_audio',
  'no_music',
  'empty_catalogue',
  'search_failed',
  'search_timeout',
]);

export const catalogueCheckSchema = z.object({
  id: z.uuid(),
  trackId: z.string(),
  status: z.enum(['pending', 'uploading', 'searching', 'done', 'refunded']),
  refundReason: refundReasonSchema.nullable(),
  results: z
    .array(catalogueResultSchema)
    .max(MAX_RESULT_COUNT)
    .describe('Most similar first. Empty unless status is done.'),
  chanceSimilarity: similaritySchema
    .nullable()
    .describe(
      'The highest similarity that chance explains in this search. Null with fewer than 25 results.',
    ),
  createdAt: z.iso.datetime(),
});

export type CatalogueResult = z.infer<typeof catalogueResultSchema>;
export type RefundReason = z.infer<typeof refundReasonSchema>;
export type CatalogueCheck = z.infer<typeof catalogueCheckSchema>;
