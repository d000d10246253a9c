import type { ProductId } from '@akin/protocol';

import type { AccountApi } from '../../api/accountApi';
import type { Billing, Receipt } from '../capabilities/billing';
import { createObservableValue, type Observable } from '../observableValue';
import { logUnlessRecoverable } from '../recoverableErrors';
import {
  classifyPurchaseError,
  type PurchaseActivity,
  type PurchaseStatus,
} from './purchaseActivity';
import type { SessionService } from './sessionService';

/** After these results a receipt may still grant later, so the store must keep it. */
const UNSETTLED_STATUSES: readonly PurchaseStatus[] = [
  'pending',
  'invalid',
  'other_account',
];

export interface PurchaseService {
  readonly activity: Observable<PurchaseActivity | null>;
  /** Clears the activity unless it is running. */
  dismissActivity(): void;
  /** Reports through `activity`. Does nothing while a purchase or restore is running. */
  buyProduct(productId: ProductId): Promise<void>;
  /** Reports through `activity`. Does nothing while a purchase or restore is running. */
  restorePurchases(): Promise<void>;
  /** Verifies a receipt that arrived outside `buyProduct`. */
  deliverReceipt(receipt: Receipt): Promise<void>;
  /** Refreshes the account and delivers purchases that were paid for but never granted. */
  synchronisePurchases(): Promise<void>;
}

export function createPurchaseService(
  api: AccountApi,
  billing: Billing,
  sessionService: SessionService,
): PurchaseService {
  const activity = createObservableValue<PurchaseActivity | null>(null);

  function isRunning(): boolean {
    return activity.getValue()?.status === 'running';
  }

  async function runActivity(
    productId: ProductId | null,
    operation: () => Promise<PurchaseStatus>,
  ): Promise<void> {
    if (!isRunning()) {
      activity.setValue({ productId, status: 'running' });
      const status = await operation().catch(classifyPurchaseError);
      activity.setValue(status && { productId, status });
    }
  }

  /** Finishes the transaction only after the server has settled it, so a crash loses nothing. */
  async function verifyReceipt(receipt: Receipt): Promise<PurchaseStatus> {
    const result = await sessionService.updateAccount(token =>
      api.submitPurchase(token, receipt),
    );
    const status = result.reason ?? result.status;
    if (!UNSETTLED_STATUSES.includes(status)) {
      await billing.finishTransaction(receipt).catch(logUnlessRecoverable);
    }
    return status;
  }

  async function restoreAccount(): Promise<void> {
    await sessionService.updateAccount(async token => ({
      account: await api.restorePurchases(token),
    }));
  }

  async function buyProduct(productId: ProductId): Promise<PurchaseStatus> {
    // Nobody should pay while the server is unreachable or the session has expired.
    const { userId } = await sessionService.refreshAccount();
    const result = await billing.buy(productId, userId);
    if (result.status === 'purchased') {
      return verifyReceipt(result.receipt).catch(() => 'unverified');
    }
    if (result.status === 'pending' && result.receipt) {
      return verifyReceipt(result.receipt).catch(() => 'pending');
    }
    return result.status;
  }

  async function restorePurchases(): Promise<PurchaseStatus> {
    await restoreAccount();
    const receipts = await billing.restore();
    const statuses = await Promise.all(receipts.map(verifyReceipt));
    return statuses.includes('other_account') ? 'other_account' : 'restored';
  }

  async function deliverReceipt(receipt: Receipt): Promise<void> {
    const status = await verifyReceipt(receipt);
    const current = activity.getValue();
    const isAwaited =
      current?.productId === receipt.productId &&
      (current.status === 'pending' || current.status === 'unverified');
    if (isAwaited) {
      activity.setValue({ ...current, status });
    }
  }

  return {
    activity,
    deliverReceipt,
    buyProduct: productId =>
      runActivity(productId, () => buyProduct(productId)),
    restorePurchases: () => runActivity(null, restorePurchases),

    dismissActivity() {
      if (!isRunning()) {
        activity.setValue(null);
      }
    },

    async synchronisePurchases() {
      await restoreAccount();
      // The balance is current even on a phone that has no store.
      const receipts = await billing
        .getUnfinishedReceipts()
        .catch(logUnlessRecoverable);
      if (!receipts) {
        return;
      }
      // All are submitted, so a receipt that keeps failing does not block the others.
      await Promise.all(receipts.map(deliverReceipt));
      // If only the response was lost, Google Play no longer lists the receipt.
      if (activity.getValue()?.status === 'unverified') {
        activity.setValue(null);
      }
    },
  };
}
