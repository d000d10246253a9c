import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_WIDTH, SPACING, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  readonly label: string;
  readonly detail?: string;
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
}

/** A framed statement that the user agrees to. */
export function Checkbox({
  label,
  detail,
  value,
  onValueChange,
}: CheckboxProps): ReactElement {
  const { foreground, background } = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={detail}
      onPress={() => onValueChange(!value)}
      style={[styles.frame, { borderColor: foreground }]}
    >
      <View
        style={[
          styles.box,
          {
            borderColor: foreground,
            backgroundColor: value ? foreground : background,
          },
        ]}
      >
        {value && <Icon icon={faCheck} size={12} color="background" />}
      </View>
      <View style={styles.text}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: LINE_WIDTH,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: LINE_WIDTH,
  },
  text: { flex: 1, gap: SPACING.xs },
});
