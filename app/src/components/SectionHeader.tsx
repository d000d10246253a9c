import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, useColors } from '../theme';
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

/** Has the height of a `SectionHeader`, for a section that may turn out not to exist. */
export function PlaceholderSectionHeader(): ReactElement {
  const { divider } = useColors();
  return (
    <View style={styles.header}>
      <View style={[styles.placeholderTitle, { backgroundColor: divider }]} />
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
  placeholderTitle: { width: 56, height: 10 },
});
