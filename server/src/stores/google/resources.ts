import { planIdSchema } from '@akin/protocol';
import { z } from 'zod';

// The fields that Akin reads from the Google Play Developer API.

/** ProductPurchase */
export const productPurchaseSchema = z.object({
  /** 0 purchased, 1 cancelled, 2 pending. */
  purchaseState: z.literal([0, 1, 2]),
  /** 1 once consumed. */
  consumptionState: z.number().optional(),
  /** 0 for a licence tester's purchase. */
  purchaseType: z.number().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const lineItemSchema = z.object({
  productId: planIdSchema,
  /** Absent, like the order id, until the item has been paid for. */
  expiryTime: z.coerce.date().default(new Date(0)),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean().optional() })
    .optional(),
  deferredItemReplacement: z.object({ productId: planIdSchema }).optional(),
});

/** SubscriptionPurchaseV2 */
export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).nullish(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(lineItemSchema).min(1),
});

/** VoidedPurchasesListResponse */
export const voidedPurchasesPageSchema = z.object({
  voidedPurchases: z
    .array(
      z.object({ purchaseToken: z.string(), orderId: z.string().optional() }),
    )
    .default([]),
  tokenPagination: z
    .object({ nextPageToken: z.string().optional() })
    .optional(),
});

export type LineItem = z.infer<typeof lineItemSchema>;
export type SubscriptionPurchase = z.infer<typeof subscriptionPurchaseSchema>;
