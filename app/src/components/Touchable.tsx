import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly accessibilityLabel: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled touch target of the minimum size that dims while pressed. */
export function Touchable({
  accessibilityLabel,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.5 },
});
