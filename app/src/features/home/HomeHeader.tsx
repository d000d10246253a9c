import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { BalanceButton } from '../account/BalanceButton';

export function HomeHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="wordmark">
        Akin
      </Text>
      <BalanceButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
    paddingBottom: SPACING.sm,
  },
});
