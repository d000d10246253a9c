import { formatTime, MIN_TRACK_DURATION_MS } from '@akin/engine';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { MeterBar } from '../../components/MeterBar';
import { RoundIcon } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_RECORDING_DURATION_MS } from '../../services/listening/recordingSession';
import { SPACING, useColors, useIsSmallScreen } from '../../theme';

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
      {renderWaveform(useIsSmallScreen() ? 64 : 130)}
      <View style={styles.details}>{children}</View>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

interface RecorderButtonProps extends Omit<
  ComponentProps<typeof RoundIcon>,
  'diameter'
> {
  readonly label: string;
  readonly onPress: () => void;
}

export function RecorderButton({
  label,
  onPress,
  ...iconProps
}: RecorderButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={iconProps.disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <RoundIcon diameter={useIsSmallScreen() ? 56 : 76} {...iconProps} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface MeterRowProps extends ComponentProps<typeof MeterBar> {
  readonly label: string;
  readonly reading: string;
}

export function MeterRow({
  label,
  reading,
  fraction,
}: MeterRowProps): ReactElement {
  return (
    <FactRow
      label={label}
      trailing={
        <Text variant="figure" align="right" style={styles.reading}>
          {reading}
        </Text>
      }
    >
      <MeterBar fraction={fraction} />
    </FactRow>
  );
}

/** Shows the way to the minimum duration, and after that the way to the limit. */
export function DurationRow({
  durationMs,
}: {
  readonly durationMs: number;
}): ReactElement {
  const isTooShort = durationMs < MIN_TRACK_DURATION_MS;
  const targetMs = isTooShort
    ? MIN_TRACK_DURATION_MS
    : MAX_RECORDING_DURATION_MS;
  return (
    <MeterRow
      key={targetMs}
      label={isTooShort ? 'Minimum' : 'Limit'}
      reading={formatTime(targetMs)}
      fraction={durationMs / targetMs}
    />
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
  button: { width: 128, alignItems: 'center', gap: SPACING.sm },
  reading: { minWidth: 40 },
});
