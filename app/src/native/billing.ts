import { isPlanId, PRODUCT_IDS, type ProductId } from '@akin/protocol';
import { Linking, Platform } from 'react-native';

import {
  BillingError,
  type Billing,
  type BuyResult,
} from '../services/capabilities/billing';
import NativeBilling from './specs/NativeBilling';

const PACK_IDS = PRODUCT_IDS.filter(productId => !isPlanId(productId));
const PLAN_IDS = PRODUCT_IDS.filter(isPlanId);
const HIGHEST_PLAN_ID: ProductId = 'studio';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** The store also reports products that only another version of the app sells. */
function hasKnownProduct<Item extends { productId: string }>(
  item: Item,
): item is Item & { productId: ProductId } {
  return PRODUCT_IDS.some(productId => productId === item.productId);
}

function throwBillingError({
  code,
  message,
}: Error & { code?: string }): never {
  throw new BillingError(
    code === 'network' || code === 'unavailable' ? code : 'failed',
    message,
  );
}

export const billing: Billing = {
  async products() {
    const products = await NativeBilling.getProducts(PACK_IDS, PLAN_IDS).catch(
      throwBillingError,
    );
    return products.filter(hasKnownProduct);
  },

  async buy(productId, userId) {
    const result = await NativeBilling.buy(
      productId,
      userId,
      isPlanId(productId),
      productId === HIGHEST_PLAN_ID,
    ).catch(throwBillingError);
    return result as BuyResult;
  },

  async restore() {
    const receipts = await NativeBilling.restore().catch(throwBillingError);
    return receipts.filter(hasKnownProduct);
  },

  async getUnfinishedReceipts() {
    const receipts =
      await NativeBilling.getUnfinishedReceipts().catch(throwBillingError);
    return receipts.filter(hasKnownProduct);
  },

  finishTransaction: ({ transactionId }) =>
    NativeBilling.finishTransaction(transactionId).catch(throwBillingError),

  addReceiptListener(listener) {
    const subscription = NativeBilling.onReceipt(receipt => {
      if (hasKnownProduct(receipt)) {
        listener(receipt);
      }
    });
    NativeBilling.observeReceipts();
    return () => subscription.remove();
  },

  openSubscriptionManagement: () =>
    Linking.openURL(SUBSCRIPTIONS_URL).catch(throwBillingError),
};
