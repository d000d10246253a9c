import { formatCount } from '@akin/engine';
import { isPlanId, type Account, type ProductId } from '@akin/protocol';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ComponentProps } from 'react';

import { NEEDS_CONNECTION_TITLE } from '../../components/NeedsConnection';
import type { Notice } from '../../components/Notice';
import type { PurchaseActivity } from '../../services/account/purchaseActivity';
import {
  describeRenewal,
  hasScheduledChange,
  PRODUCT_NAMES,
} from './productLabels';

export type NoticeContent = ComponentProps<typeof Notice>;

export const STALE_ACCOUNT_NOTICE: NoticeContent = {
  icon: faWifi,
  title: NEEDS_CONNECTION_TITLE,
  message: 'This is your last known balance.',
};

export const STORE_NOTICES = {
  no_connection: {
    icon: faWifi,
    title: NEEDS_CONNECTION_TITLE,
    message: 'Buying and restoring need the internet.',
  },
  store_unavailable: {
    title: 'The store is unavailable',
    message:
      'Check that this phone is signed in to its app store and allows purchases.',
  },
};

const INCOMPLETE_PURCHASE_NOTICES = {
  ...STORE_NOTICES,
  pending: {
    icon: faClock,
    title: 'Payment pending',
    message: 'Your checks arrive as soon as the store confirms it.',
  },
  unverified: {
    icon: faWifi,
    title: NEEDS_CONNECTION_TITLE,
    message:
      'Your payment is safe. The checks arrive when Akin can confirm it.',
  },
  cancelled: {
    icon: faXmark,
    title: 'Purchase cancelled',
    message: 'You were not charged.',
  },
  failed: {
    title: 'The purchase did not go through',
    message: 'Check your payment method in the store, then try again.',
  },
  invalid: {
    title: 'The store did not confirm this purchase',
    message:
      'If you were charged, try Restore purchases later, or ask the store for a refund.',
  },
  refunded: {
    title: 'This purchase was refunded',
    message: 'Its unspent checks were removed.',
  },
  expired: {
    title: 'This plan has ended',
    message: 'Buy it again to start a new month.',
  },
  already_redeemed: {
    title: 'This purchase was already used',
    message: 'A pack adds its checks to one account, once.',
  },
  other_account: {
    title: 'A purchase belongs to another account',
    message: 'Sign in with the email address that you used to buy it.',
  },
} satisfies Record<string, NoticeContent>;

const RESTORE_FAILED_NOTICE: NoticeContent = {
  title: 'The store did not finish restoring',
  message: 'Your balance is up to date. Try again if a purchase is missing.',
};

function describeSuccess(
  productId: ProductId | null,
  account: Account,
): NoticeContent {
  const message = `You have ${formatCount(account.checkBalance, 'check')}.`;
  if (productId === null) {
    return { title: 'Purchases restored', message };
  }
  if (!isPlanId(productId)) {
    return { title: `${PRODUCT_NAMES[productId]} added`, message };
  }
  const planName = PRODUCT_NAMES[productId];
  // A downgrade takes effect when the paid month ends.
  if (account.plan !== productId) {
    return {
      title: 'Plan change confirmed',
      message: `${describeRenewal(account)}.`,
    };
  }
  // Google Play can answer that the plan is already owned, and leave a downgrade in place.
  return hasScheduledChange(account)
    ? {
        icon: faClock,
        title: 'The store still has a plan change scheduled',
        message: `Undo it in Manage subscription, or choose ${planName} again once it has changed.`,
      }
    : { title: `${planName} is active`, message };
}

/** Returns null while the activity is running. */
export function describeActivity(
  { productId, status }: PurchaseActivity,
  account: Account,
): NoticeContent | null {
  if (status === 'running') {
    return null;
  }
  if (status === 'granted' || status === 'restored') {
    return { icon: faCheck, ...describeSuccess(productId, account) };
  }
  return status === 'failed' && productId === null
    ? RESTORE_FAILED_NOTICE
    : INCOMPLETE_PURCHASE_NOTICES[status];
}
