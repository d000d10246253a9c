import { formatTime } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { useElapsedMs } from '../playback/useElapsedMs';
import type { PreviewPlayer } from './usePreviewPlayer';

export function PreviewProgress({
  player: { durationMs, isLoading, progress },
}: {
  readonly player: PreviewPlayer;
}): ReactElement {
  const elapsedMs = useElapsedMs(progress, durationMs);
  const text =
    isLoading || durationMs === 0
      ? 'Loading…'
      : `${formatTime(elapsedMs)} / ${formatTime(durationMs)}`;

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
