import { useEffect } from 'react';

import { logUnlessRecoverable } from '../../services/recoverableErrors';
import {
  useAccount,
  useIsAccountStale,
  usePurchaseActivity,
} from '../../state/account';
import { useServices } from '../../state/services';
import { useAsyncAction, type AsyncAction } from '../../state/useAsyncAction';
import {
  describeActivity,
  STALE_ACCOUNT_NOTICE,
  type NoticeContent,
} from './purchaseNotices';

interface AccountNotice {
  readonly notice: NoticeContent | null;
  /** Present when the notice is about the connection. */
  readonly retry: AsyncAction<[]> | null;
}

/** Refreshes the account on mount, and describes the latest purchase or a lost connection. */
export function useAccountNotice(reloadProducts: () => void): AccountNotice {
  const { purchaseService, synchroniseAccount } = useServices();
  const account = useAccount();
  const activity = usePurchaseActivity();
  const isStale = useIsAccountStale();
  const userId = account?.userId;

  useEffect(() => {
    synchroniseAccount().catch(logUnlessRecoverable);
    return purchaseService.dismissActivity;
  }, [purchaseService, synchroniseAccount, userId]);

  const retry = useAsyncAction(async () => {
    reloadProducts();
    if (activity?.status !== 'no_connection') {
      await synchroniseAccount().catch(logUnlessRecoverable);
    } else if (activity.productId === null) {
      await purchaseService.restorePurchases();
    } else {
      await purchaseService.buyProduct(activity.productId);
    }
  });

  if (account && activity) {
    const canRetry =
      activity.status === 'no_connection' || activity.status === 'unverified';
    return {
      notice: describeActivity(activity, account),
      retry: canRetry ? retry : null,
    };
  }
  return isStale
    ? { notice: STALE_ACCOUNT_NOTICE, retry }
    : { notice: null, retry: null };
}
