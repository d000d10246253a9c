import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Playhead } from '../../components/Playhead';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { LINE_WIDTH, useColors } from '../../theme';
import { toChartFraction } from './chartScale';

interface TimelineProps {
  readonly accessibilityLabel: string;
  readonly height: number;
  /** Number of horizontal rules behind the content. */
  readonly ruleCount: number;
  /** The width at which the content is legible. */
  readonly minContentWidth: number;
  readonly progress: SharedValue<number>;
  /** `scrollX` is how far the content has slid to the left. */
  readonly renderContent: (
    contentWidth: number,
    scrollX: DerivedValue<number>,
  ) => ReactNode;
}

/**
 * A chart whose playhead lines up with that of the waveforms. Content that is
 * wider than the matched span slides under the playhead as it advances.
 */
export function Timeline({
  accessibilityLabel,
  height,
  ruleCount,
  minContentWidth,
  progress,
  renderContent,
}: TimelineProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const spanX = toChartFraction(0) * width;
  const spanWidth = width - 2 * spanX;
  const contentWidth = Math.max(spanWidth, minContentWidth);
  const scrollX = useDerivedValue(
    () => progress.value * (contentWidth - spanWidth),
  );
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: spanX - scrollX.value }],
  }));
  const playheadX = useDerivedValue(
    () => toChartFraction(progress.value) * (width - LINE_WIDTH),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={[styles.timeline, { height }]}
    >
      {Array.from({ length: ruleCount }, (_, index) => (
        <View
          key={index}
          style={{ height: LINE_WIDTH, backgroundColor: colors.divider }}
        />
      ))}
      <Animated.View
        style={[styles.layer, { width: contentWidth }, contentStyle]}
      >
        {width > 0 && renderContent(contentWidth, scrollX)}
      </Animated.View>
      <Playhead x={playheadX} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { justifyContent: 'space-between', overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, bottom: 0 },
});
