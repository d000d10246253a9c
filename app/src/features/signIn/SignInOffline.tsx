import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NeedsConnection } from '../../components/NeedsConnection';
import type { SignInRequest } from './useSignInRequest';

export function SignInOffline({
  request,
}: {
  readonly request: SignInRequest;
}): ReactElement {
  // Going back returns to the form, which keeps what was typed.
  usePreventRemove(!request.isRunning, request.clearFailure);
  return (
    <NeedsConnection
      headerTitle="Sign in"
      message={
        'Signing in needs the internet.\nComparing and listening still work.'
      }
      isRetrying={request.isRunning}
      onRetry={request.sendRequest}
    />
  );
}
