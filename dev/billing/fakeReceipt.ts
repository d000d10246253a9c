import type { PlanId, ProductId } from '@akin/protocol';

import type { Receipt } from '@akin/app/src/services/capabilities/billing';

const TOKEN_PREFIX = 'fake:';

/** A purchase in the fake store. Its token carries all of it, so the store keeps no state. */
export interface FakeTransaction {
  readonly transactionId: string;
  readonly productId: ProductId;
  readonly userId?: string;
  readonly state: 'paid' | 'pending' | 'cancelled' | 'refunded';
  readonly period?: {
    readonly subscriptionId: string;
    readonly startedAtMs: number;
    readonly expiresAtMs: number;
    readonly renewalProductId: PlanId | null;
  };
}

export function encodeFakeReceipt(transaction: FakeTransaction): Receipt {
  return {
    productId: transaction.productId,
    transactionId: transaction.transactionId,
    token: TOKEN_PREFIX + JSON.stringify(transaction),
  };
}

/** Returns null for a token that the fake store did not issue. */
export function decodeFakeToken(token: string): FakeTransaction | null {
  return token.startsWith(TOKEN_PREFIX)
    ? JSON.parse(token.slice(TOKEN_PREFIX.length))
    : null;
}
