import type { ReactElement, ReactNode } from 'react';

import { NeedsConnection } from '../../components/NeedsConnection';
import { logUnlessRecoverable } from '../../services/recoverableErrors';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';

/** Shown while the phone is cleared but the server has not deleted the account. */
export function DeletionPending({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const { deletionService } = useServices();
  const retry = useAsyncAction(() =>
    deletionService.completePendingDeletion().catch(logUnlessRecoverable),
  );
  return (
    <NeedsConnection
      headerTitle="Account"
      message="This phone is cleared, but your account remains. Akin will delete it as soon as it can connect."
      isRetrying={retry.isRunning}
      onRetry={retry.runAction}
    >
      {children}
    </NeedsConnection>
  );
}
