import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import { LINE_WIDTH, useColors } from '../theme';

interface PlayheadProps {
  /** Distance from the left edge of the parent. */
  readonly x: DerivedValue<number>;
}

/** A vertical line over the whole height of its parent. */
export function Playhead({ x }: PlayheadProps): ReactElement {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }],
  }));
  return (
    <Animated.View
      style={[
        styles.line,
        { backgroundColor: colors.foreground },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: 0, width: LINE_WIDTH },
});
