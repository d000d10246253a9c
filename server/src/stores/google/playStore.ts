import { isPlanId, type PlanId, type PurchaseRequest } from '@akin/protocol';

import type { StoreGateway, StoreTransaction } from '../storeGateway';
import { createPlayApi, getTokenPath, type PlayApiOptions } from './playApi';
import {
  productPurchaseSchema,
  subscriptionPurchaseSchema,
  voidedPurchasesPageSchema,
  type LineItem,
  type SubscriptionPurchase,
} from './resources';

/** Indexed by `purchaseState`. */
const PACK_STATES = ['paid', 'cancelled', 'pending'] as const;
/** Renewal orders end in "..0", "..1" and so on. */
const RENEWAL_ORDER_PATTERN = /\.\.\d+$/;

interface PlayStoreOptions extends PlayApiOptions {
  readonly acceptsTestPurchases: boolean;
}

/** A pack is identified by its token, and a plan's period by its order id. */
function qualifyId(tokenOrOrderId: string): string {
  return `google/${tokenOrOrderId}`;
}

/** A deferred downgrade has two line items. The one in force expires last. */
function findCurrentLineItem({ lineItems }: SubscriptionPurchase): LineItem {
  return lineItems.reduce((latest, item) =>
    item.expiryTime > latest.expiryTime ? item : latest,
  );
}

function getPeriodState(
  { subscriptionState }: SubscriptionPurchase,
  item: LineItem,
): StoreTransaction['state'] {
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    return 'pending';
  }
  return item.latestSuccessfulOrderId ? 'paid' : 'cancelled';
}

function getRenewalProductId(
  { subscriptionState }: SubscriptionPurchase,
  item: LineItem,
): PlanId | null {
  if (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED') {
    return null;
  }
  if (item.deferredItemReplacement) {
    return item.deferredItemReplacement.productId;
  }
  return item.autoRenewingPlan?.autoRenewEnabled ? item.productId : null;
}

export function createPlayStore(
  options: PlayStoreOptions,
): Omit<StoreGateway, 'verifyNotification'> {
  const api = createPlayApi(options);

  async function fetchPack({
    productId,
    token,
  }: PurchaseRequest): Promise<StoreTransaction | null> {
    const purchase = productPurchaseSchema
      .nullable()
      .parse(await api.getPurchase(`products/${productId}`, token));
    if (
      !purchase ||
      (purchase.productId ?? productId) !== productId ||
      (purchase.purchaseType === 0 && !options.acceptsTestPurchases)
    ) {
      return null;
    }
    return {
      transactionId: qualifyId(token),
      productId,
      token,
      quantity: purchase.quantity,
      state: PACK_STATES[purchase.purchaseState],
      accountId: purchase.obfuscatedExternalAccountId,
      isAcknowledged: purchase.consumptionState === 1,
    };
  }

  /**
   * Resubscribing or scheduling a downgrade issues a new token and order without
   * a payment. That continues the replaced period, so it keeps that period's id.
   */
  async function getPeriodId(
    token: string,
    { linkedPurchaseToken }: SubscriptionPurchase,
    { latestSuccessfulOrderId: orderId, productId }: LineItem,
  ): Promise<string> {
    if (!orderId) {
      return qualifyId(token);
    }
    if (linkedPurchaseToken && !RENEWAL_ORDER_PATTERN.test(orderId)) {
      const replacedPeriod = await fetchLatestPeriod(linkedPurchaseToken);
      if (replacedPeriod?.productId === productId) {
        return replacedPeriod.transactionId;
      }
    }
    return qualifyId(orderId);
  }

  async function fetchLatestPeriod(
    token: string,
  ): Promise<StoreTransaction | null> {
    const purchase = subscriptionPurchaseSchema
      .nullable()
      .parse(await api.getPurchase('subscriptionsv2', token));
    if (!purchase || (purchase.testPurchase && !options.acceptsTestPurchases)) {
      return null;
    }
    const { linkedPurchaseToken, acknowledgementState } = purchase;
    const item = findCurrentLineItem(purchase);
    return {
      transactionId: await getPeriodId(token, purchase, item),
      productId: item.productId,
      token,
      quantity: 1,
      state: getPeriodState(purchase, item),
      accountId:
        purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      isAcknowledged:
        acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      period: {
        subscriptionId: qualifyId(token),
        replacedSubscriptionId:
          linkedPurchaseToken && qualifyId(linkedPurchaseToken),
        expiresAt: item.expiryTime,
        renewalProductId: getRenewalProductId(purchase, item),
      },
    };
  }

  return {
    fetchTransaction: request =>
      isPlanId(request.productId)
        ? fetchLatestPeriod(request.token)
        : fetchPack(request),

    async acknowledgeTransaction({ productId, token }) {
      // Consuming a pack acknowledges it and lets the user buy another.
      const path = isPlanId(productId)
        ? `${getTokenPath(`subscriptions/${productId}`, token)}:acknowledge`
        : `${getTokenPath(`products/${productId}`, token)}:consume`;
      await api.sendRequest('POST', path);
    },

    async listRefundedTransactionIds() {
      const transactionIds: string[] = [];
      // Type 1 includes subscriptions. The default time range is the last 30 days.
      const query = new URLSearchParams({ type: '1' });
      let nextPageToken: string | undefined;
      do {
        const page = voidedPurchasesPageSchema.parse(
          await api.sendRequest('GET', `voidedpurchases?${query}`),
        );
        // An entry does not say whether it is a pack or a period, so list both ids.
        for (const { purchaseToken, orderId } of page.voidedPurchases) {
          transactionIds.push(qualifyId(purchaseToken));
          if (orderId) {
            transactionIds.push(qualifyId(orderId));
          }
        }
        nextPageToken = page.tokenPagination?.nextPageToken;
        query.set('token', nextPageToken ?? '');
      } while (nextPageToken);
      return transactionIds;
    },
  };
}
