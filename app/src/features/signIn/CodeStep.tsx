import { formatTime } from '@akin/engine';
import { CODE_LENGTH } from '@akin/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useServices } from '../../state/services';
import { SPACING } from '../../theme';
import { CodeField } from './CodeField';
import { SignInOffline } from './SignInOffline';
import { useCountdown } from './useCountdown';
import { useSignInRequest } from './useSignInRequest';

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  readonly email: string;
  readonly onChangeEmail: () => void;
}

export function CodeStep({
  email,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { signInService } = useServices();
  const [code, setCode] = useState('');
  const { remainingMs, restartCountdown } = useCountdown(RESEND_DELAY_MS);
  const verification = useSignInRequest(() =>
    signInService.verifyCode(email, code),
  );
  const resend = useSignInRequest(async () => {
    await signInService.requestCode(email);
    restartCountdown();
    changeCode('');
  });
  const failure = resend.failure ?? verification.failure;
  const isLocked = verification.failure?.isLocked ?? false;
  const canSubmit = code.length === CODE_LENGTH && !isLocked;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    verification.clearFailure();
  }

  function submitCode(): void {
    if (canSubmit) {
      resend.clearFailure();
      verification.sendRequest();
    }
  }

  if (failure?.isOffline) {
    return <SignInOffline request={resend.failure ? resend : verification} />;
  }
  return (
    <Screen
      header={<Header title="Sign in" />}
      footer={
        <Button
          label="Sign in"
          disabled={!canSubmit}
          isBusy={verification.isRunning}
          onPress={submitCode}
        />
      }
    >
      <PageTitle
        title="Enter your code"
        description={
          <>
            We sent six digits to <Text>{email}</Text>. They work for ten
            minutes.
          </>
        }
      />
      <CodeField
        code={code}
        isLocked={isLocked}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      {failure && (
        <View style={styles.error}>
          <Notice title={failure.message} />
        </View>
      )}
      <View style={styles.links}>
        <TextLink
          label={
            remainingMs > 0
              ? `Send again in ${formatTime(remainingMs)}`
              : 'Send a new code'
          }
          disabled={remainingMs > 0 || resend.isRunning}
          onPress={resend.sendRequest}
        />
        <TextLink label="Change email" onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: SPACING.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
});
