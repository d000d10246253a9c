import {
  BANDS,
  comparisonResultSchema,
  TRACK_ERROR_CODES,
  type ComparisonResult,
} from '@akin/engine';
import { z } from 'zod';

import type { RecordDefinition } from './recordFormat';

const errorCodeSchema = z.enum([
  ...TRACK_ERROR_CODES,
  'audio_missing',
  'interrupted',
  'storage_full',
  'unexpected',
]);

/** What a list row needs. The summary, dimensions and passages are in the result record. */
const comparisonSchema = z.object({
  id: z.string(),
  trackAId: z.string(),
  trackBId: z.string(),
  status: z.enum(['queued', 'analysing', 'done', 'failed', 'cancelled']),
  coverCheck: z.boolean(),
  /** A result is saved under a new id first, so one write of this record switches to it. */
  resultId: z.string().nullable(),
  score: z.int().nullable(),
  band: z.enum(BANDS).nullable(),
  errorCode: errorCodeSchema.nullable(),
  /** The track that `errorCode` is about, if any. */
  failedTrackId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;

export const comparisonDefinition: RecordDefinition<Comparison> = {
  name: 'comparison',
  schema: comparisonSchema,
};

export const resultDefinition: RecordDefinition<ComparisonResult> = {
  name: 'result',
  schema: comparisonResultSchema,
};

export function isUnfinished({ status }: Pick<Comparison, 'status'>): boolean {
  return status === 'queued' || status === 'analysing';
}
