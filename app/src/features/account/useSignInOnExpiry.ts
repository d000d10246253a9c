import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../../state/account';

/** Opens Sign in, once, when the session has expired. Sign in returns to the calling screen. */
export function useSignInOnExpiry(): void {
  const navigation = useNavigation();
  const isExpired = useSession().status === 'expired';

  useEffect(() => {
    if (isExpired && navigation.isFocused()) {
      navigation.navigate('SignIn');
    }
  }, [isExpired, navigation]);
}
