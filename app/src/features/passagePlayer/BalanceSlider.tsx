import { clamp } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { DragArea } from '../../components/DragArea';
import { Text } from '../../components/Text';
import { LINE_WIDTH, MIN_TOUCH_SIZE, SPACING, useColors } from '../../theme';
import type { PlayerProps } from './usePassagePlayer';

const THUMB_WIDTH = 14;
const BALANCE_STEP = 0.1;
/** A thumb released this close to the centre settles on it. */
const CENTRE_TOLERANCE = 0.04;

export function BalanceSlider({ player, state }: PlayerProps): ReactElement {
  const colors = useColors();
  const { balance } = state.settings;
  const percentB = Math.round(100 * balance);
  const thumbPosition = useSharedValue(balance);
  const thumbStyle = useAnimatedStyle(() => ({
    left: `${100 * thumbPosition.value}%`,
  }));

  function previewBalance(value: number): void {
    thumbPosition.set(value);
    player.previewBalance(value);
  }

  function commitBalance(value: number): void {
    const settledValue = Math.abs(value - 0.5) < CENTRE_TOLERANCE ? 0.5 : value;
    thumbPosition.set(settledValue);
    player.setBalance(settledValue);
  }

  return (
    <View style={styles.row}>
      <Text variant="figure" aria-hidden>
        A
      </Text>
      <View style={styles.fill}>
        <DragArea
          accessibilityLabel="Balance"
          valueText={`A ${100 - percentB}%, B ${percentB}%`}
          onDrag={previewBalance}
          onDragEnd={commitBalance}
          onStep={direction =>
            commitBalance(clamp(balance + direction * BALANCE_STEP, 0, 1))
          }
        >
          <View style={styles.track}>
            <View
              style={{ height: LINE_WIDTH, backgroundColor: colors.axis }}
            />
            <View
              style={[styles.centreTick, { backgroundColor: colors.axis }]}
            />
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: colors.foreground },
                thumbStyle,
              ]}
            />
          </View>
        </DragArea>
      </View>
      <Text variant="figure" aria-hidden>
        B
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THUMB_WIDTH },
  fill: { flex: 1 },
  track: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  centreTick: {
    position: 'absolute',
    left: '50%',
    width: LINE_WIDTH,
    height: SPACING.sm,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: SPACING.lg,
    marginLeft: -THUMB_WIDTH / 2,
  },
});
