import { formatTime } from '@akin/engine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import type { PreviewPlayer } from './usePreviewPlayer';

export function PreviewProgress({
  player: { durationMs, isLoading, progress },
}: {
  readonly player: PreviewPlayer;
}): ReactElement {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useAnimatedReaction(
    () => Math.floor((progress.value * durationMs) / 1000),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) {
        scheduleOnRN(setElapsedSeconds, seconds);
      }
    },
  );
  const text =
    isLoading || durationMs === 0
      ? 'Loading…'
      : `${formatTime(1000 * elapsedSeconds)} / ${formatTime(durationMs)}`;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Preview"
      aria-valuetext={text}
      style={styles.row}
    >
      <View style={styles.meter}>
        <MeterBar fraction={progress} />
      </View>
      <Text variant="figure">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  meter: { flex: 1 },
});
