import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { Header } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import type { DeletionResult } from '../../services/account/deletionService';
import { useServices } from '../../state/services';

const MESSAGES = {
  complete: {
    title: 'Your data is deleted',
    message:
      'This phone is cleared, and your account and its history are gone.',
  },
  phone_only: {
    title: 'This phone is cleared',
    message:
      'Deleting an account needs sign-in. If you have one, sign in and choose “Delete my data” again.',
  },
};

export function DeletionDone({
  result,
}: {
  readonly result: DeletionResult;
}): ReactElement {
  const navigation = useNavigation();
  const { deletionService } = useServices();
  useEffect(() => deletionService.dismissResult, [deletionService]);

  const doneButton = (
    <Button
      label="Done"
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
  const footer =
    result === 'complete' ? (
      doneButton
    ) : (
      <ButtonRow>
        <Button
          variant="secondary"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
        {doneButton}
      </ButtonRow>
    );

  return (
    <Screen header={<Header title="Account" />} footer={footer}>
      <MessageState icon={faCheck} {...MESSAGES[result]} />
    </Screen>
  );
}
