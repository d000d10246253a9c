import {
  BillingError,
  type Billing,
  type Receipt,
  type StoreProduct,
} from '@akin/app/src/services/capabilities/billing';
import { isPlanId, PRODUCT_IDS, type ProductId } from '@akin/protocol';

import { encodeFakeReceipt, type FakeTransaction } from './fakeReceipt';

const DISPLAY_PRICES: Record<ProductId, string> = {
  pack10: '£4.99',
  pack50: '£19.99',
  creator: '£9.99',
  studio: '£29.99',
};
const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export type PaymentChoice = 'pay' | 'defer' | 'decline' | 'cancel';

interface FakeStoreState {
  activePlan?: FakeTransaction;
  readonly unfinishedReceiptsById: Record<string, Receipt>;
  readonly deferredTransactions: FakeTransaction[];
}

export interface FakeBilling extends Billing {
  /** Plain data. Pass it to `createFakeBilling` to continue after a relaunch. */
  readonly state: FakeStoreState;
  /** Completes the deferred payments, as a parent's approval would. */
  approveDeferredPayments(): void;
}

function getProduct(productId: ProductId): StoreProduct {
  return { productId, displayPrice: DISPLAY_PRICES[productId] };
}

function createTransaction(
  productId: ProductId,
  userId: string,
  activePlan?: FakeTransaction,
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
          subscriptionId: userId,
          startedAtMs: Date.now(),
          expiresAtMs: Date.now() + PERIOD_MS,
          renewalProductId: productId,
        }
      : undefined,
  };
}

/**
 * An in-memory store whose receipts only the development server accepts.
 * `showPaymentSheet` stands in for the store's payment sheet; the default pays.
 */
export function createFakeBilling(
  showPaymentSheet: (
    product: StoreProduct,
  ) => Promise<PaymentChoice> = async () => 'pay',
  state: FakeStoreState = {
    unfinishedReceiptsById: {},
    deferredTransactions: [],
  },
): FakeBilling {
  const { unfinishedReceiptsById, deferredTransactions } = state;
  const listeners = new Set<(receipt: Receipt) => void>();

  function completeTransaction(transaction: FakeTransaction): Receipt {
    if (transaction.period) {
      state.activePlan = transaction;
    }
    const receipt = encodeFakeReceipt(transaction);
    unfinishedReceiptsById[receipt.transactionId] = receipt;
    return receipt;
  }

  function publishTransaction(transaction: FakeTransaction): void {
    const receipt = completeTransaction(transaction);
    listeners.forEach(listener => listener(receipt));
  }

  /** Unlike a real store, it sells a new plan to each test account. */
  function findCurrentPlan(userId: string): FakeTransaction | undefined {
    const { activePlan } = state;
    const isCurrent =
      activePlan?.period && activePlan.period.expiresAtMs > Date.now();
    return isCurrent && activePlan.userId === userId ? activePlan : undefined;
  }

  return {
    state,
    products: async () => PRODUCT_IDS.map(getProduct),

    async buy(productId, userId) {
      const choice = await showPaymentSheet(getProduct(productId));
      const transaction = createTransaction(
        productId,
        userId,
        findCurrentPlan(userId),
      );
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
      ...Object.values(unfinishedReceiptsById),
      ...(state.activePlan ? [encodeFakeReceipt(state.activePlan)] : []),
    ],

    getUnfinishedReceipts: async () => Object.values(unfinishedReceiptsById),

    async finishTransaction({ transactionId }) {
      delete unfinishedReceiptsById[transactionId];
    },

    addReceiptListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Cancels the plan, or resumes a cancelled one. */
    async openSubscriptionManagement() {
      const { activePlan } = state;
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
