import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSmallScreen } from '../theme';
import { Text } from './Text';

interface PairTitleProps {
  readonly titleA: string;
  readonly titleB: string;
}

/** "A and B", centred. Each title is truncated separately, so a long one never hides the other. */
export function PairTitle({ titleA, titleB }: PairTitleProps): ReactElement {
  const variant = useIsSmallScreen() ? 'subheading' : 'heading';
  return (
    <View
      accessible
      role="heading"
      aria-label={`${titleA} and ${titleB}`}
      style={styles.row}
    >
      <Text variant={variant} numberOfLines={1} style={styles.title}>
        {titleA}
      </Text>
      <Text variant={variant} numberOfLines={1} style={styles.title}>
        <Text variant={variant} color="textSecondary">
          {'and '}
        </Text>
        {titleB}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
  title: { maxWidth: '100%' },
});
