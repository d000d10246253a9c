import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { LINE_WIDTH, TIMING, TYPOGRAPHY, useColors } from '../theme';

interface MeterBarProps {
  /** From 0 to 1. A number is animated to; a shared value is followed without a render. */
  readonly fraction: number | Readonly<Pick<SharedValue<number>, 'value'>>;
  /** Delays the animation to a number. */
  readonly delayMs?: number;
}

/** A bar as wide as its parent. It is decorative: its row carries the accessibility value. */
export function MeterBar({
  fraction,
  delayMs = 0,
}: MeterBarProps): ReactElement {
  const colors = useColors();
  const animatedFraction = useSharedValue(0);
  const source = typeof fraction === 'number' ? animatedFraction : fraction;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: source.value }],
  }));

  useEffect(() => {
    if (typeof fraction === 'number') {
      animatedFraction.set(
        withDelay(delayMs, withTiming(fraction, TIMING.slow)),
      );
    }
  }, [animatedFraction, delayMs, fraction]);

  return (
    <View style={styles.meter}>
      <View style={[styles.axis, { backgroundColor: colors.axis }]} />
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.foreground }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: TYPOGRAPHY.body.lineHeight, justifyContent: 'center' },
  axis: { height: LINE_WIDTH },
  fill: {
    position: 'absolute',
    width: '100%',
    height: 4,
    transformOrigin: 'left',
  },
});
