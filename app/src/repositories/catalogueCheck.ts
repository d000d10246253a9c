import { catalogueCheckSchema } from '@akin/protocol';
import { z } from 'zod';

import type { RecordDefinition } from './recordFormat';

const savedCheckSchema = catalogueCheckSchema.extend({
  /** From `createRecordId`, so that Home can sort checks among comparisons. */
  id: z.string(),
  serverId: z.string(),
  /** The account that paid, which alone can fetch the status and the previews. */
  userId: z.string(),
  /** `failed` means that the server no longer has the check. */
  status: z.enum([...catalogueCheckSchema.shape.status.options, 'failed']),
});

export type SavedCheck = z.infer<typeof savedCheckSchema>;

export const checkDefinition: RecordDefinition<SavedCheck> = {
  name: 'catalogueCheck',
  schema: savedCheckSchema,
};

export function isAwaitingAudio({
  status,
}: Pick<SavedCheck, 'status'>): boolean {
  return status === 'pending' || status === 'uploading';
}

export function isCheckUnfinished(check: Pick<SavedCheck, 'status'>): boolean {
  return isAwaitingAudio(check) || check.status === 'searching';
}
