import {
  Canvas,
  DashPathEffect,
  Line,
  Points,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { Playhead } from '../../components/Playhead';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { BAR_SPACING, BAR_WIDTH } from '../../components/Waveform';
import { LINE_WIDTH, useColors } from '../../theme';

/** The cursor advances to this fraction of the width, and then the bars scroll. */
const MAX_CURSOR_FRACTION = 0.85;

interface LiveWaveformProps {
  /** Oldest first, from 0 to 100. */
  readonly levels: SharedValue<number[]>;
  readonly height: number;
}

export function LiveWaveform({
  levels,
  height,
}: LiveWaveformProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const maxBarCount = Math.floor((MAX_CURSOR_FRACTION * width) / BAR_SPACING);
  const barPoints = useDerivedValue(() =>
    levels.value.slice(-maxBarCount).flatMap((level, index) => {
      const x = index * BAR_SPACING + BAR_WIDTH / 2;
      const barHeight = Math.max(BAR_WIDTH, (height * level) / 100);
      return [
        { x, y: (height - barHeight) / 2 },
        { x, y: (height + barHeight) / 2 },
      ];
    }),
  );
  const cursorX = useDerivedValue(
    () => Math.min(levels.value.length, maxBarCount) * BAR_SPACING,
  );
  const axisStart = useDerivedValue(() => ({
    x: cursorX.value,
    y: height / 2,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label="Live waveform"
      onLayout={onLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Canvas
          style={{ position: 'absolute', width, height, pointerEvents: 'none' }}
        >
          <Line
            p1={{ x: width, y: height / 2 }}
            p2={axisStart}
            color={colors.disabled}
            strokeWidth={LINE_WIDTH}
          >
            <DashPathEffect intervals={[1, 3]} />
          </Line>
          <Points
            mode="lines"
            points={barPoints}
            color={colors.foreground}
            strokeWidth={BAR_WIDTH}
          />
        </Canvas>
      )}
      <Playhead x={cursorX} />
    </View>
  );
}
