import { z } from 'zod';

import { accountSchema } from './account';
import { productIdSchema } from './products';

export const purchaseRequestSchema = z.object({
  productId: productIdSchema,
  token: z
    .string()
    .max(16_384)
    .regex(/^[!-~]+$/, 'Expected printable ASCII')
    .describe('App Store signed transaction or Google Play purchase token.'),
});

const purchaseFailureReasonSchema = z.enum([
  'invalid',
  'cancelled',
  'refunded',
  'expired',
  'already_redeemed',
  'other_account',
]);

export const purchaseResultSchema = z.object({
  status: z.enum(['granted', 'pending', 'failed']),
  reason: purchaseFailureReasonSchema
    .optional()
    .describe('Present when status is failed.'),
  account: accountSchema,
});

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type PurchaseFailureReason = z.infer<typeof purchaseFailureReasonSchema>;
export type PurchaseResult = z.infer<typeof purchaseResultSchema>;
