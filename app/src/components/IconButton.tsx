import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconDefinition;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
  /** Makes the button a switch, which is underlined while it is on. */
  readonly isOn?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  disabled,
  isOn,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={disabled ? 'disabled' : 'foreground'} />
      {isOn && (
        <View
          style={[styles.underline, { backgroundColor: colors.foreground }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  underline: {
    position: 'absolute',
    bottom: SPACING.sm,
    width: SPACING.md,
    height: 2,
  },
});
