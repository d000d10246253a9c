import { formatTime, MIN_TRACK_DURATION_MS } from '@akin/engine';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { MAX_RECORDING_DURATION_MS } from '../../services/listening/recordingSession';

const BOUNDS_MS = {
  Minimum: MIN_TRACK_DURATION_MS,
  Limit: MAX_RECORDING_DURATION_MS,
};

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

interface DurationRowProps {
  readonly durationMs: number;
  readonly bound: keyof typeof BOUNDS_MS;
}

/** Shows how much of the shortest or the longest allowed take is recorded. */
export function DurationRow({
  durationMs,
  bound,
}: DurationRowProps): ReactElement {
  return (
    <MeterRow
      label={bound}
      reading={formatTime(BOUNDS_MS[bound])}
      fraction={Math.min(1, durationMs / BOUNDS_MS[bound])}
    />
  );
}

const styles = StyleSheet.create({
  reading: { minWidth: 40 },
});
