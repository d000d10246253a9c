import {
  Canvas,
  Group,
  Path,
  Rect,
  Skia,
  type SkPath,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { LINE_WIDTH, useColors, type ColorName } from '../theme';
import { Playhead } from './Playhead';
import { useLayoutWidth } from './useLayoutWidth';

export const BAR_WIDTH = 1.5;
export const BAR_SPACING = 3;
const MAX_LEVEL = 100;
const HIGHLIGHT_TINT_OPACITY = 0.09;

/** A part of a waveform, as fractions of its width. */
export interface WaveformSpan {
  readonly start: number;
  readonly end: number;
}

interface WaveformProps {
  /** Evenly spaced levels from 0 to 100, of any length. */
  readonly levels: readonly number[];
  readonly height: number;
  readonly accessibilityLabel: string;
  readonly color?: ColorName;
  /** Spans where the songs match, drawn in the accent colour. */
  readonly highlights?: readonly WaveformSpan[];
  /** Also tints the background of each highlight. */
  readonly isTinted?: boolean;
  /** Position of a vertical line, from 0 to 1. */
  readonly playhead?: Readonly<Pick<SharedValue<number>, 'value'>>;
  /** Colour of the bars to the left of `playhead`. */
  readonly playedColor?: ColorName;
}

/** Builds vertical bars, centred in `width` × `height`. Each takes the highest of its `levels`. */
function createWaveformPath(
  levels: readonly number[],
  width: number,
  height: number,
): SkPath {
  const barCount = Math.ceil((width - BAR_WIDTH) / BAR_SPACING);
  const builder = Skia.PathBuilder.Make();
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / barCount);
    const level = Math.max(
      0,
      ...levels.slice(startIndex, Math.max(endIndex, startIndex + 1)),
    );
    const barHeight = Math.max(BAR_WIDTH, (0.9 * height * level) / MAX_LEVEL);
    builder.addRect({
      x: barIndex * BAR_SPACING,
      y: (height - barHeight) / 2,
      width: BAR_WIDTH,
      height: barHeight,
    });
  }
  return builder.detach();
}

export function Waveform({
  levels,
  height,
  accessibilityLabel,
  color = 'foreground',
  highlights = [],
  isTinted,
  playhead,
  playedColor,
}: WaveformProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const path = useMemo(
    () => createWaveformPath(levels, width, height),
    [levels, width, height],
  );
  const playheadX = useDerivedValue(
    () => (playhead?.value ?? 0) * (width - LINE_WIDTH),
  );
  const playedArea = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: playheadX.value,
    height,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Canvas
          style={{ position: 'absolute', width, height, pointerEvents: 'none' }}
        >
          <Path path={path} color={colors[color]} />
          {playedColor && (
            <Path path={path} clip={playedArea} color={colors[playedColor]} />
          )}
          {highlights.map(({ start, end }, index) => {
            const area = {
              x: start * width,
              y: 0,
              width: (end - start) * width,
              height,
            };
            return (
              <Group key={index} clip={area}>
                <Rect rect={area} color={colors.background} />
                {isTinted && (
                  <Rect
                    rect={area}
                    color={colors.accent}
                    opacity={HIGHLIGHT_TINT_OPACITY}
                  />
                )}
                <Path path={path} color={colors.accent} />
              </Group>
            );
          })}
        </Canvas>
      )}
      {playhead && <Playhead x={playheadX} />}
    </View>
  );
}
