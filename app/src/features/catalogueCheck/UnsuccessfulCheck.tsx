import { formatCount } from '@akin/engine';
import { faFileCircleQuestion } from '@fortawesome/free-solid-svg-icons/faFileCircleQuestion';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import type { SavedCheck } from '../../repositories/catalogueCheck';
import { useAccount } from '../../state/account';
import {
  CATALOGUE_CHECK_TITLE,
  REFUND_EXPLANATIONS,
} from './checkDescriptions';
import { DeleteCheckButton } from './DeleteCheckButton';
import { useRestartCheck } from './useRestartCheck';

interface UnsuccessfulCheckProps {
  readonly checkId: string;
  /** Undefined if its records are damaged. */
  readonly check?: SavedCheck;
}

/** A check that ended without results. */
export function UnsuccessfulCheck({
  checkId,
  check,
}: UnsuccessfulCheckProps): ReactElement {
  const account = useAccount();
  const restart = useRestartCheck(checkId, check?.trackId);

  return (
    <Screen
      header={
        <Header
          title={CATALOGUE_CHECK_TITLE}
          actions={<DeleteCheckButton checkId={checkId} />}
        />
      }
      footerNote={
        account
          ? `Your balance is ${formatCount(account.checkBalance, 'check')}.`
          : undefined
      }
      footer={<Button label="Try again" onPress={restart.runAction} />}
    >
      {check?.refundReason ? (
        <MessageState
          icon={faRotateLeft}
          title="Check refunded"
          message={`${REFUND_EXPLANATIONS[check.refundReason]} The uploaded audio was deleted.`}
        />
      ) : (
        <MessageState
          icon={faFileCircleQuestion}
          title="This check cannot be read"
          message="Its saved data is missing or damaged."
        />
      )}
    </Screen>
  );
}
