import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TIMING } from '../theme';

/** A view that fades in when it mounts. Nothing moves, so it also runs under reduced motion. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(
      withTiming(1, { ...TIMING.fast, reduceMotion: ReduceMotion.Never }),
    );
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
