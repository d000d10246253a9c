import { clamp, formatCount, formatTime } from '@akin/engine';
import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useLayoutWidth } from '../../components/useLayoutWidth';
import { Waveform } from '../../components/Waveform';
import { createPair } from '../../services/sides';
import type { FinishedComparison } from '../../state/comparisons';
import { SPACING, TIMING, useColors } from '../../theme';
import { TrackCaption } from '../charts/TrackCaption';
import {
  createRibbonPath,
  findRibbonIndex,
  getRibbonOpacity,
  listRibbons,
  type Ribbon,
} from './ribbons';

const WAVEFORM_HEIGHT = 42;
const RIBBON_HEIGHT = 60;
/** The ribbons draw after the ring has filled and the bars have grown. */
const DRAW_DELAY_MS = 700;

interface MatchMapProps {
  readonly records: FinishedComparison;
  readonly onOpenPassage: (passageIndex: number) => void;
}

/** Both songs from end to end, with a ribbon between the two spans of each passage. */
export function MatchMap({
  records,
  onOpenPassage,
}: MatchMapProps): ReactElement {
  const { trackA, trackB, result } = records;
  const { width, onLayout } = useLayoutWidth();
  const ribbons = listRibbons(result);
  const tapGesture = useTapGesture({
    testID: 'match-map',
    runOnJS: true,
    maxDistance: SPACING.sm,
    onActivate({ x, y }) {
      const index = findRibbonIndex(
        ribbons,
        x / width,
        clamp((y - WAVEFORM_HEIGHT) / RIBBON_HEIGHT, 0, 1),
      );
      if (index !== null) {
        onOpenPassage(index);
      }
    },
  });
  const waveforms = createPair(side => (
    <Waveform
      levels={records[`track${side}`].waveform}
      height={WAVEFORM_HEIGHT}
      accessibilityLabel={`Waveform of song ${side}`}
      color="disabled"
      highlights={ribbons.map(ribbon => ribbon[side])}
    />
  ));

  return (
    <View>
      <TrackCaption
        side="A"
        title={trackA.title}
        time={formatTime(trackA.durationMs)}
      />
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`Match map with ${formatCount(ribbons.length, 'passage')}`}
          onLayout={onLayout}
        >
          {waveforms.A}
          <View
            style={{ height: ribbons.length > 0 ? RIBBON_HEIGHT : SPACING.sm }}
          >
            {width > 0 && ribbons.length > 0 && (
              <Ribbons ribbons={ribbons} width={width} />
            )}
          </View>
          {waveforms.B}
        </View>
      </GestureDetector>
      <TrackCaption
        side="B"
        title={trackB.title}
        time={formatTime(trackB.durationMs)}
      />
    </View>
  );
}

function Ribbons({
  ribbons,
  width,
}: {
  readonly ribbons: readonly Ribbon[];
  readonly width: number;
}): ReactElement {
  const colors = useColors();
  const drawnHeight = useSharedValue(0);
  const drawnArea = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width,
    height: drawnHeight.value,
  }));

  useEffect(() => {
    drawnHeight.set(
      withDelay(DRAW_DELAY_MS, withTiming(RIBBON_HEIGHT, TIMING.slow)),
    );
  }, [drawnHeight]);

  return (
    <Canvas
      style={{
        position: 'absolute',
        width,
        height: RIBBON_HEIGHT,
        pointerEvents: 'none',
      }}
    >
      <Group clip={drawnArea} color={colors.accent}>
        {ribbons.map((ribbon, index) => (
          <Path
            key={index}
            path={createRibbonPath(ribbon, width, RIBBON_HEIGHT)}
            opacity={getRibbonOpacity(ribbon, index)}
          />
        ))}
      </Group>
    </Canvas>
  );
}
