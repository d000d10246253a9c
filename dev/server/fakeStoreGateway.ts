import type { StoreGateway } from '@akin/server';

import { decodeFakeToken } from '../billing/fakeReceipt';

/** Accepts the receipts of the fake `Billing`, and no others. */
export function createFakeStoreGateway(): StoreGateway {
  return {
    async fetchTransaction({ productId, token }) {
      const transaction = decodeFakeToken(token);
      if (transaction?.productId !== productId) {
        return null;
      }
      const { transactionId, state, userId, period } = transaction;
      return {
        transactionId: `fake/${transactionId}`,
        productId,
        token,
        quantity: 1,
        state,
        accountId: userId,
        isAcknowledged: true,
        period: period && {
          ...period,
          startedAt: new Date(period.startedAtMs),
          expiresAt: new Date(period.expiresAtMs),
        },
      };
    },
    acknowledgeTransaction: async () => {},
    listRefundedTransactionIds: async () => [],
    verifyNotification: async () => null,
  };
}
