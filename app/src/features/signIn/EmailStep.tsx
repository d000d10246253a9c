import { emailSchema } from '@akin/protocol';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useSession } from '../../state/account';
import { useServices } from '../../state/services';
import { SignInOffline } from './SignInOffline';
import { useSignInRequest } from './useSignInRequest';

const FIRST_SIGN_IN_TITLE = {
  title: 'Enter your email',
  description:
    'We will send you a six-digit code. There is no password to remember.',
};
const EXPIRED_SESSION_TITLE = {
  title: 'Sign in again',
  description: 'Your session has ended. We will send you a new code.',
};

interface EmailStepProps {
  readonly initialEmail: string;
  /** Receives the normalised address. */
  readonly onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { signInService } = useServices();
  const isExpired = useSession().status === 'expired';
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const request = useSignInRequest(async () => {
    const { data: email } = emailSchema.safeParse(text);
    setIsInvalid(!email);
    if (email) {
      await signInService.requestCode(email);
      onCodeSent(email);
    }
  });

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
    request.clearFailure();
  }

  if (request.failure?.isOffline) {
    return <SignInOffline request={request} />;
  }
  return (
    <Screen
      header={<Header title="Sign in" />}
      footer={
        <Button
          label="Send code"
          disabled={text.trim() === ''}
          isBusy={request.isRunning}
          onPress={request.sendRequest}
        />
      }
    >
      <PageTitle
        {...(isExpired ? EXPIRED_SESSION_TITLE : FIRST_SIGN_IN_TITLE)}
      />
      <TextField
        label="Email"
        value={text}
        error={
          isInvalid
            ? 'Enter a full address, like you@example.com.'
            : request.failure?.message
        }
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={request.sendRequest}
      />
    </Screen>
  );
}
