import { clamp, formatTime, formatTimeRange } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { DragArea } from '../../components/DragArea';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Waveform } from '../../components/Waveform';
import { getDurationMs } from '../../services/listening/excerpts';
import { listAudibleSides } from '../../services/listening/mixSettings';
import { createPair, SIDES, type Pair, type Side } from '../../services/sides';
import { SPACING, TIMING, useIsSmallScreen } from '../../theme';
import { TrackCaption } from '../charts/TrackCaption';
import { toChartFraction, toProgress } from './chartScale';
import type { PlayerProps } from './usePassagePlayer';

const MATCHED_SPANS = [{ start: toChartFraction(0), end: toChartFraction(1) }];
const SILENT_LEVELS = [0];
const SEEK_STEP = 0.1;

interface PassageWaveformsProps extends PlayerProps {
  readonly titles: Pair<string>;
  readonly playheads: Pair<SharedValue<number>>;
}

/** Both sides of the excerpt on one time scale. Dragging seeks. */
export function PassageWaveforms({
  player,
  state,
  titles,
  playheads,
}: PassageWaveformsProps): ReactElement {
  const {
    clips,
    excerpt: { spans },
    failure,
    schedule,
    settings,
  } = state;
  const audibleSides = listAudibleSides(settings);
  const captions = createPair(side => (
    <TrackCaption
      side={side}
      title={titles[side]}
      time={formatTimeRange(spans[side].startMs, spans[side].endMs)}
      color={audibleSides.includes(side) ? 'foreground' : 'textSecondary'}
    />
  ));
  const leadSpan = spans[audibleSides[0]];
  const positionMs =
    leadSpan.startMs + schedule.startProgress * getDurationMs(leadSpan);
  const statusText = failure ? 'No audio' : 'Preparing audio';

  return (
    <View>
      {captions.A}
      <DragArea
        accessibilityLabel="Position"
        valueText={clips ? formatTime(positionMs) : statusText}
        onDrag={fraction =>
          SIDES.forEach(side => playheads[side].set(toProgress(fraction)))
        }
        onDragEnd={fraction => player.seek(toProgress(fraction))}
        onStep={direction =>
          player.seek(
            clamp(
              playheads[audibleSides[0]].get() + direction * SEEK_STEP,
              0,
              1,
            ),
          )
        }
      >
        {SIDES.map(side => (
          <SideWaveform
            key={side}
            side={side}
            levels={clips?.[side].waveform ?? SILENT_LEVELS}
            progress={playheads[side]}
            isAudible={clips !== null && audibleSides.includes(side)}
          />
        ))}
        {!clips && (
          <View style={[StyleSheet.absoluteFill, styles.status]}>
            {!failure && <Spinner />}
            <Text variant="label">{statusText}</Text>
          </View>
        )}
      </DragArea>
      {captions.B}
    </View>
  );
}

interface SideWaveformProps {
  readonly side: Side;
  readonly levels: readonly number[];
  readonly progress: SharedValue<number>;
  readonly isAudible: boolean;
}

function SideWaveform({
  side,
  levels,
  progress,
  isAudible,
}: SideWaveformProps): ReactElement {
  const playhead = useDerivedValue(() => toChartFraction(progress.value));
  const dimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isAudible ? 1 : 0.4, TIMING.fast),
  }));
  return (
    <Animated.View style={dimStyle}>
      <Waveform
        levels={levels}
        height={useIsSmallScreen() ? 40 : 66}
        accessibilityLabel={`Waveform of song ${side}`}
        color="disabled"
        highlights={MATCHED_SPANS}
        isTinted
        playhead={isAudible ? playhead : undefined}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
