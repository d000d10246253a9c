import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import type { SavedCheck } from '../../repositories/catalogueCheck';
import type { RequestErrorCode } from '../../services/requestErrors';
import { useServices } from '../../state/services';
import { describeRequestError } from '../errors/describeRequestError';
import { CATALOGUE_CHECK_TITLE } from './checkDescriptions';
import { DeleteCheckButton } from './DeleteCheckButton';

export function PausedCheck({
  check,
  errorCode,
}: {
  readonly check: SavedCheck;
  readonly errorCode: RequestErrorCode;
}): ReactElement {
  const navigation = useNavigation();
  const { checkRunner } = useServices();
  const description = describeRequestError(errorCode);
  const needsSignIn = errorCode === 'invalid_session';

  return (
    <Screen
      header={
        <Header
          title={CATALOGUE_CHECK_TITLE}
          actions={<DeleteCheckButton checkId={check.id} />}
        />
      }
      footer={
        needsSignIn ? (
          <Button
            label="Open Account"
            onPress={() => navigation.navigate('Account')}
          />
        ) : (
          <Button
            label="Retry"
            onPress={() => void checkRunner.runCheck(check)}
          />
        )
      }
    >
      {errorCode === 'no_connection' ? (
        <MessageState
          icon={faWifi}
          title={description.title}
          message="Retry to carry on at no extra cost. If the search cannot finish, your check is returned."
        />
      ) : (
        <MessageState
          icon={needsSignIn ? faUser : faTriangleExclamation}
          {...description}
        />
      )}
    </Screen>
  );
}
