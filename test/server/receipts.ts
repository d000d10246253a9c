import { randomUUID } from 'node:crypto';

import { isPlanId, type ProductId } from '@akin/protocol';

import {
  decodeFakeToken,
  encodeFakeReceipt,
  type FakeTransaction,
} from '../../dev/billing/fakeReceipt';

export const DAY_MS = 24 * 60 * 60 * 1000;

type Changes = Partial<Omit<FakeTransaction, 'period'>> & {
  period?: Partial<FakeTransaction['period']>;
};

/** Creates a paid receipt of the fake store. A plan lasts 30 days and renews. */
export function createReceipt(productId: ProductId, changes: Changes = {}) {
  return encodeFakeReceipt({
    transactionId: randomUUID(),
    productId,
    state: 'paid',
    ...changes,
    period: isPlanId(productId)
      ? {
          subscriptionId: randomUUID(),
          startedAtMs: Date.now(),
          expiresAtMs: Date.now() + 30 * DAY_MS,
          renewalProductId: productId,
          ...changes.period,
        }
      : undefined,
  });
}

/** Returns `receipt` as the store reports it after `changes`. */
export function updateReceipt(receipt: { token: string }, changes: Changes) {
  const transaction = decodeFakeToken(receipt.token)!;
  return createReceipt(changes.productId ?? transaction.productId, {
    ...transaction,
    ...changes,
    period: { ...transaction.period, ...changes.period },
  });
}

/** Returns the receipt of the subscription's next period. */
export function renewReceipt(
  receipt: { token: string },
  changes: Changes = {},
) {
  const { period } = decodeFakeToken(receipt.token)!;
  return updateReceipt(receipt, {
    transactionId: randomUUID(),
    state: 'paid',
    ...changes,
    period: {
      startedAtMs: period!.expiresAtMs,
      expiresAtMs: period!.expiresAtMs + 30 * DAY_MS,
      ...changes.period,
    },
  });
}
