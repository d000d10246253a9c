import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  readonly title: string;
  readonly count?: number;
  /** A `TextLink` or a legend at the right edge. */
  readonly trailing?: ReactNode;
}

export function SectionHeader({
  title,
  count,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="label" color="textSecondary">
          {count}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE - SPACING.sm,
    marginTop: SPACING.md,
  },
});
