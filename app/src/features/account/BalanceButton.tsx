import { formatCount } from '@akin/engine';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount, useSession } from '../../state/account';

/** Shows the last known balance, 0 when signed out, and opens Account. */
export function BalanceButton(): ReactElement {
  const navigation = useNavigation();
  const isLoading = useSession().status === 'loading';
  const balance = formatCount(useAccount()?.checkBalance ?? 0, 'check');

  return (
    <Touchable
      accessibilityLabel={isLoading ? 'Account' : `Account, ${balance}`}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      {!isLoading && (
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {balance}
        </Text>
      )}
      <Icon icon={faUser} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
});
