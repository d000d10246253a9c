import { z } from 'zod';

const packIdSchema = z.enum(['pack10', 'pack50']);
export const planIdSchema = z.enum(['creator', 'studio']);

/** Product identifiers, the same in App Store Connect and the Play Console. */
export const productIdSchema = z.enum([
  ...packIdSchema.options,
  ...planIdSchema.options,
]);

export type PlanId = z.infer<typeof planIdSchema>;
export type ProductId = z.infer<typeof productIdSchema>;

export const PRODUCT_IDS: readonly ProductId[] = productIdSchema.options;

/** Checks in a pack, or checks per month of a plan. */
export const PRODUCT_CHECK_COUNTS: Readonly<Record<ProductId, number>> = {
  pack10: 10,
  pack50: 50,
  creator: 30,
  studio: 150,
};

export function isPlanId(productId: ProductId): productId is PlanId {
  return productId in planIdSchema.enum;
}
