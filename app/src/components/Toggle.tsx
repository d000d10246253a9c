import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { LINE_WIDTH, TIMING, useColors } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
  readonly accessibilityLabel: string;
  readonly disabled?: boolean;
}

export function Toggle({
  value,
  onValueChange,
  accessibilityLabel,
  disabled,
}: ToggleProps): ReactElement {
  const colors = useColors();
  const outlineColor = disabled ? colors.disabled : colors.foreground;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING.fast) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          {
            borderColor: outlineColor,
            backgroundColor: value ? outlineColor : colors.background,
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.background : outlineColor },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-end', justifyContent: 'center' },
  track: { width: 44, padding: 3, borderWidth: LINE_WIDTH },
  thumb: { width: 16, height: 16 },
});
