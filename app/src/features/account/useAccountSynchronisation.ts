import { useEffect } from 'react';

import { addForegroundListener } from '../../services/addForegroundListener';
import { logUnlessRecoverable } from '../../services/recoverableErrors';
import { useSession } from '../../state/account';
import { useServices } from '../../state/services';

const DELETION_RETRY_INTERVAL_MS = 30_000;

/** Keeps the account current: at launch, after sign-in and on each return to the app. */
export function useAccountSynchronisation(): void {
  const { capabilities, purchaseService, synchroniseAccount } = useServices();
  const { status } = useSession();

  useEffect(
    () =>
      capabilities.billing.addReceiptListener(receipt => {
        purchaseService.deliverReceipt(receipt).catch(logUnlessRecoverable);
      }),
    [capabilities, purchaseService],
  );

  useEffect(() => {
    if (status !== 'signed_in' && status !== 'deletion_pending') {
      return undefined;
    }
    function synchroniseInBackground(): void {
      synchroniseAccount().catch(logUnlessRecoverable);
    }

    const removeListener = addForegroundListener(synchroniseInBackground);
    const retryTimer =
      status === 'deletion_pending'
        ? setInterval(synchroniseInBackground, DELETION_RETRY_INTERVAL_MS)
        : undefined;
    return () => {
      removeListener();
      clearInterval(retryTimer);
    };
  }, [status, synchroniseAccount]);
}
