import { formatTime } from '@akin/engine';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import {
  SPACING,
  useColors,
  useIsLargeText,
  useIsSmallScreen,
} from '../../theme';

interface RecorderLayoutProps {
  readonly statusLabel: string;
  readonly isRecording?: boolean;
  readonly durationMs: number;
  readonly renderWaveform: (height: number) => ReactNode;
  /** Meters or a notice. */
  readonly children: ReactNode;
  /** `RecorderButton`s. */
  readonly buttons: ReactNode;
}

/** The arrangement that the recorder keeps before, during and after a take. */
export function RecorderLayout({
  statusLabel,
  isRecording,
  durationMs,
  renderWaveform,
  children,
  buttons,
}: RecorderLayoutProps): ReactElement {
  const colors = useColors();
  // With large text the buttons come first, so that Stop needs no scrolling.
  const isLargeText = useIsLargeText();
  const buttonRow = <View style={styles.buttons}>{buttons}</View>;
  return (
    <View style={styles.layout}>
      <View style={styles.centred}>
        <View style={styles.status}>
          {isRecording && (
            <View
              style={[styles.dot, { backgroundColor: colors.foreground }]}
            />
          )}
          <Text variant="label">{statusLabel}</Text>
        </View>
        <Text role="timer" variant="score">
          {formatTime(durationMs)}
        </Text>
      </View>
      {isLargeText && buttonRow}
      {renderWaveform(useIsSmallScreen() ? 64 : 130)}
      <View style={styles.details}>{children}</View>
      {!isLargeText && buttonRow}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.sm },
  centred: { alignItems: 'center' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  details: { minHeight: 76, justifyContent: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'center' },
});
