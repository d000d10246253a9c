import type { ComparisonResult } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { formatAccidentals, Notation } from '../../components/Notation';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SIDES } from '../../services/sides';
import { SPACING, TYPOGRAPHY } from '../../theme';
import {
  describeInstruments,
  describeKey,
  describeProduction,
  describeTempo,
} from '../comparison/trackDescriptions';

/** Screen width, at the default text size, that two columns of keys need. */
const MIN_TWO_COLUMN_WIDTH = 360;

const ROWS = [
  { label: 'Key', variant: 'heading', describeTrack: describeKey },
  { label: 'Tempo', variant: 'heading', describeTrack: describeTempo },
  { label: 'Instruments', variant: 'body', describeTrack: describeInstruments },
  { label: 'Production', variant: 'body', describeTrack: describeProduction },
] as const;

/** Key, tempo and sound of both songs: in two columns, or A above B where they do not fit. */
export function TrackFacts({
  result,
}: {
  readonly result: ComparisonResult;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <View>
      <SectionHeader title="Key, tempo and sound" />
      {hasColumns && (
        <FactRow label="Song" isCentred>
          <View style={styles.columns}>
            {SIDES.map(side => (
              <Text key={side} variant="label" style={styles.fill}>
                {side}
              </Text>
            ))}
          </View>
        </FactRow>
      )}
      {ROWS.map(({ label, variant, describeTrack }) => (
        <FactRow key={label} label={label}>
          <View style={hasColumns ? styles.columns : styles.stack}>
            {SIDES.map(side => {
              const { value, note } = describeTrack(result[`track${side}`]);
              return (
                <View
                  key={side}
                  accessible
                  aria-label={`${label} of song ${side}: ${formatAccidentals([value, note].filter(Boolean).join(', '))}`}
                  style={[styles.cell, hasColumns && styles.fill]}
                >
                  {!hasColumns && (
                    <Text variant="label" color="textSecondary">
                      {side}
                    </Text>
                  )}
                  <View style={styles.fill}>
                    {value ? (
                      <Text variant={variant}>
                        <Notation text={value} />
                      </Text>
                    ) : null}
                    {note ? (
                      <Text
                        variant="caption"
                        color="textSecondary"
                        style={styles.note}
                      >
                        {note}
                      </Text>
                    ) : null}
                  </View>
                </View>
              );
            })}
          </View>
        </FactRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.xs },
  cell: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  fill: { flex: 1 },
  note: { lineHeight: TYPOGRAPHY.body.lineHeight },
});
