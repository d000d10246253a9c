import { formatCount } from '@akin/engine';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { FactRow } from '../../components/FactRow';
import type { SessionState } from '../../services/account/sessionService';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { PRODUCT_NAMES } from './productLabels';

/** What exists when the sheet opens. It is a snapshot, so the text holds still during deletion. */
export interface DeletionScope {
  readonly session: SessionState;
  readonly comparisonCount: number;
}

interface DeleteDataSheetProps extends DeletionScope {
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

function describePhoneData(comparisonCount: number): string {
  if (comparisonCount === 0) {
    return 'Any songs, results and settings';
  }
  const possessive = comparisonCount === 1 ? 'its' : 'their';
  return `${formatCount(comparisonCount, 'comparison')} and ${possessive} audio`;
}

function describeAccountData(session: SessionState): string {
  if (!('token' in session)) {
    return 'Not included. Deleting an account needs sign-in.';
  }
  const checkCount = 'account' in session ? session.account.checkBalance : 0;
  return checkCount > 0
    ? `Your account, purchase history and ${formatCount(checkCount, 'unused check')}`
    : 'Your account and purchase history';
}

function describeConsequences(session: SessionState): string {
  const account = 'account' in session ? session.account : null;
  return account?.planRenewsAt && account.plan !== 'none'
    ? `This cannot be undone. Your ${PRODUCT_NAMES[account.plan]} plan keeps billing until you cancel it in the store.`
    : 'This cannot be undone.';
}

export function DeleteDataSheet({
  isVisible,
  session,
  comparisonCount,
  onClose,
}: DeleteDataSheetProps): ReactElement {
  const { deletionService } = useServices();
  const deletion = useAsyncAction(async () => {
    await deletionService.deleteAllData();
    onClose();
  });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Delete my data?"
      message={describeConsequences(session)}
      error={deletion.errorCode && 'Some data could not be deleted. Try again.'}
      cancelLabel="Keep my data"
      confirmLabel={
        'token' in session ? 'Delete everything' : 'Clear this phone'
      }
      isBusy={deletion.isRunning}
      onCancel={onClose}
      onConfirm={deletion.runAction}
    >
      <FactRow label="This phone" value={describePhoneData(comparisonCount)} />
      <FactRow label="Account" value={describeAccountData(session)} />
    </ConfirmationSheet>
  );
}
