import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { SPACING } from '../../theme';

const LABEL = 'Other-version check';

interface CoverCheckToggleProps {
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
}

export function CoverCheckToggle(
  toggleProps: CoverCheckToggleProps,
): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="heading">{LABEL}</Text>
        <Text variant="caption" color="textSecondary">
          Recognises the same song in another performance, key or arrangement.
        </Text>
      </View>
      <Toggle accessibilityLabel={LABEL} {...toggleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: 12,
  },
  text: { flex: 1, gap: SPACING.xs },
});
