import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FooterNote } from '../../components/Screen';
import type { Track } from '../../repositories/track';
import { useAccount } from '../../state/account';
import type { Loaded } from '../../state/recordState';
import { useServices } from '../../state/services';
import type { AsyncValue } from '../../state/useAsyncValue';
import { useRequestAction } from '../../state/useRequestAction';
import { describeRequestError } from '../errors/describeRequestError';
import { REFUND_EXPLANATIONS } from './checkDescriptions';

interface CheckFormActionProps {
  readonly track: Loaded<Track>;
  readonly catalogue: AsyncValue<{ songCount: number }>;
  /** What the user must still do or wait for. Undefined when the song is ready to upload. */
  readonly nextStep: string | undefined;
}

/** The footer of the form: sign in, get checks, retry or search. */
export function CheckFormAction({
  track,
  catalogue,
  nextStep,
}: CheckFormActionProps): ReactElement {
  const navigation = useNavigation();
  const { checkService } = useServices();
  const account = useAccount();
  const start = useRequestAction(async () => {
    if (track && account) {
      const checkId = await checkService.startCheck(track, account.userId);
      if (navigation.isFocused()) {
        navigation.dispatch(
          StackActions.replace('CatalogueResults', { checkId }),
        );
      }
    }
  });
  // The account shows these two, and also shows when they are resolved.
  const startErrorCode =
    start.errorCode === 'insufficient_balance' ||
    start.errorCode === 'invalid_session'
      ? null
      : start.errorCode;

  if (catalogue.errorCode) {
    return (
      <>
        <Notice {...describeRequestError(catalogue.errorCode)} />
        <Button
          label="Retry"
          isBusy={catalogue.isLoading}
          onPress={catalogue.retry}
        />
      </>
    );
  }
  if (catalogue.value?.songCount === 0) {
    return <FooterNote text={REFUND_EXPLANATIONS.empty_catalogue} />;
  }
  if (!account) {
    return (
      <>
        <FooterNote text="A catalogue check needs an account." />
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </>
    );
  }
  // A failed start may have reserved the last check, which a retry then uses.
  if (account.checkBalance === 0 && !startErrorCode && !start.isRunning) {
    return (
      <>
        <Notice {...describeRequestError('insufficient_balance')} />
        <Button
          label="Get checks"
          onPress={() => navigation.navigate('Account')}
        />
      </>
    );
  }
  return (
    <>
      {startErrorCode && (
        <Notice {...describeRequestError(startErrorCode, track?.title)} />
      )}
      {nextStep && <FooterNote text={nextStep} />}
      <Button
        label={startErrorCode ? 'Retry' : 'Search for 1 check'}
        disabled={nextStep !== undefined || catalogue.isLoading}
        isBusy={start.isRunning}
        onPress={start.runAction}
      />
    </>
  );
}
