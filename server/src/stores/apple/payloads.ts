import { planIdSchema, productIdSchema } from '@akin/protocol';
import { z } from 'zod';

// The fields that Akin reads from the App Store Server API. Dates are Unix time in milliseconds.

/** JWSTransactionDecodedPayload */
export const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  productId: productIdSchema,
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().optional(),
  purchaseDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

/** JWSRenewalInfoDecodedPayload */
export const renewalInfoSchema = z.object({
  autoRenewStatus: z.literal([0, 1]),
  autoRenewProductId: planIdSchema,
  gracePeriodExpiresDate: z.number().optional(),
});

/** TransactionInfoResponse */
export const transactionResponseSchema = z.object({
  signedTransactionInfo: z.string(),
});

/** StatusResponse */
export const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

/** responseBodyV2DecodedPayload */
export const notificationSchema = z.object({
  notificationType: z.string(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export type AppleTransaction = z.infer<typeof transactionSchema>;
