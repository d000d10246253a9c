import { isPlanId, PRODUCT_IDS, type ProductId } from '@akin/protocol';

import {
  BillingError,
  type Billing,
  type Receipt,
  type StoreProduct,
} from '@akin/app/src/services/capabilities/billing';
import { encodeFakeReceipt, type FakeTransaction } from './fakeReceipt';

const DISPLAY_PRICES: Record<ProductId, string> = {
  pack10: '£4.99',
  pack50: '£19.99',
  creator: '£9.99',
  studio: '£29.99',
};
const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export type PaymentChoice = 'pay' | 'defer' | 'decline' | 'cancel';

export interface FakeBilling extends Billing {
  /** Completes the deferred payments, as a parent's approval would. */
  approveDeferredPayments(): void;
}

function getProduct(productId: ProductId): StoreProduct {
  return { productId, displayPrice: DISPLAY_PRICES[productId] };
}

/**
 * An in-memory store whose receipts only the development server accepts.
 * `showPaymentSheet` stands in for the store's payment sheet; the default pays.
 */
export function createFakeBilling(
  showPaymentSheet: (
    product: StoreProduct,
  ) => Promise<PaymentChoice> = async () => 'pay',
): FakeBilling {
  const listeners = new Set<(receipt: Receipt) => void>();
  const unfinishedReceipts = new Map<string, Receipt>();
  const deferredTransactions: FakeTransaction[] = [];
  let activePlan: FakeTransaction | undefined;

  function createTransaction(
    productId: ProductId,
    userId: string,
  ): FakeTransaction {
    // Only an upgrade starts a new period. Any other change applies at the renewal.
    const isUpgrade =
      productId === 'studio' && activePlan?.productId === 'creator';
    if (isPlanId(productId) && activePlan?.period && !isUpgrade) {
      const period = { ...activePlan.period, renewalProductId: productId };
      return { ...activePlan, period };
    }
    return {
      transactionId: Math.random().toString(36).slice(2),
      productId,
      userId,
      state: 'paid',
      period: isPlanId(productId)
        ? {
            subscriptionId: activePlan?.period?.subscriptionId ?? userId,
            expiresAtMs: Date.now() + PERIOD_MS,
            renewalProductId: productId,
          }
        : undefined,
    };
  }

  function completeTransaction(transaction: FakeTransaction): Receipt {
    if (transaction.period) {
      activePlan = transaction;
    }
    const receipt = encodeFakeReceipt(transaction);
    unfinishedReceipts.set(receipt.transactionId, receipt);
    return receipt;
  }

  function publishTransaction(transaction: FakeTransaction): void {
    const receipt = completeTransaction(transaction);
    listeners.forEach(listener => listener(receipt));
  }

  return {
    products: async () => PRODUCT_IDS.map(getProduct),

    async buy(productId, userId) {
      const choice = await showPaymentSheet(getProduct(productId));
      const transaction = createTransaction(productId, userId);
      switch (choice) {
        case 'pay':
          return {
            status: 'purchased',
            receipt: completeTransaction(transaction),
          };
        case 'defer':
          deferredTransactions.push(transaction);
          return {
            status: 'pending',
            receipt: encodeFakeReceipt({ ...transaction, state: 'pending' }),
          };
        case 'cancel':
          return { status: 'cancelled' };
        case 'decline':
          throw new BillingError('failed', `Payment for ${productId} declined`);
      }
    },

    restore: async () => [
      ...unfinishedReceipts.values(),
      ...(activePlan ? [encodeFakeReceipt(activePlan)] : []),
    ],

    getUnfinishedReceipts: async () => [...unfinishedReceipts.values()],

    async finishTransaction({ transactionId }) {
      unfinishedReceipts.delete(transactionId);
    },

    addReceiptListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Cancels the plan, or resumes a cancelled one. */
    async openSubscriptionManagement() {
      if (activePlan?.period && isPlanId(activePlan.productId)) {
        const { period, productId } = activePlan;
        const renewalProductId = period.renewalProductId ? null : productId;
        publishTransaction({
          ...activePlan,
          period: { ...period, renewalProductId },
        });
      }
    },

    approveDeferredPayments() {
      deferredTransactions.splice(0).forEach(publishTransaction);
    },
  };
}
