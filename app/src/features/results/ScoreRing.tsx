import type { Band } from '@akin/engine';
import { Canvas, Points, type SkPoint } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TIMING, useColors, useIsSmallScreen } from '../../theme';

const TICK_COUNT = 100;
const TICKS_PER_BAND = 25;

interface ScoreRingProps {
  readonly score: number;
  readonly band: Band;
  readonly onPress: () => void;
}

/** Returns both ends of each tick, clockwise from the top. A long tick starts each band. */
function listTickPoints(radius: number): SkPoint[] {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / TICK_COUNT;
    const innerRadius = radius * (index % TICKS_PER_BAND === 0 ? 0.8 : 0.88);
    return [innerRadius, radius].map(distance => ({
      x: radius + distance * Math.sin(angle),
      y: radius - distance * Math.cos(angle),
    }));
  }).flat();
}

/** A dial with one tick per point of the score. */
export function ScoreRing({
  score,
  band,
  onPress,
}: ScoreRingProps): ReactElement {
  const colors = useColors();
  const diameter = useIsSmallScreen() ? 176 : 200;
  const size = { width: diameter, height: diameter };
  const points = useMemo(() => listTickPoints(diameter / 2), [diameter]);
  const filledTickCount = useSharedValue(0);
  const filledPoints = useDerivedValue(() =>
    points.slice(0, 2 * Math.round(filledTickCount.value)),
  );

  useEffect(() => {
    filledTickCount.set(withTiming(score, TIMING.slow));
  }, [filledTickCount, score]);

  return (
    <Touchable
      accessibilityLabel={`Similarity score ${score} out of 100, ${band}`}
      accessibilityHint="Explains the score"
      onPress={onPress}
      style={[styles.ring, size]}
    >
      <Canvas style={{ ...size, position: 'absolute', pointerEvents: 'none' }}>
        <Points
          mode="lines"
          points={points}
          color={colors.axis}
          strokeWidth={1}
        />
        <Points
          mode="lines"
          points={filledPoints}
          color={colors.accent}
          strokeWidth={2}
        />
      </Canvas>
      <Text variant="score">{score}</Text>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {band}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
