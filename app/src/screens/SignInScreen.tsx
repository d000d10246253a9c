import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { CodeStep } from '../features/signIn/CodeStep';
import { EmailStep } from '../features/signIn/EmailStep';
import { useSession } from '../state/account';

/** Returns to the previous screen once the user is signed in. */
export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const [email, setEmail] = useState(
    session.status === 'expired' ? session.email : '',
  );
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isSignedIn = session.status === 'signed_in';

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
}
