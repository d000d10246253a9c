import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  LINE_WIDTH,
  SPACING,
  TYPOGRAPHY,
  useColors,
  useIsLargeText,
  type ColorName,
} from '../theme';
import { Text } from './Text';

/** Fits 13 capitals and the tick at the default text size. */
const LABEL_COLUMN_WIDTH = 112;
const MIN_ROW_HEIGHT = TYPOGRAPHY.body.lineHeight + 2 * SPACING.sm;

interface FactRowProps {
  readonly label: string;
  readonly labelColor?: ColorName;
  /** Body text. Anything else goes in `children`, below it. */
  readonly value?: string;
  /** A caption under `value`. */
  readonly detail?: string;
  readonly children?: ReactNode;
  /** A figure, icon or control at the right edge. */
  readonly trailing?: ReactNode;
  /** Centres the label on a control and drops the vertical padding. By default it follows the first line. */
  readonly isCentred?: boolean;
}

/** A row whose label ends on a vertical rule. Adjacent rows join their rules. */
export function FactRow({
  label,
  labelColor = 'textSecondary',
  value,
  detail,
  children,
  trailing,
  isCentred = false,
}: FactRowProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isStacked && (
        <View
          style={[
            styles.labelColumn,
            {
              width: LABEL_COLUMN_WIDTH * fontScale,
              alignSelf: isCentred ? 'center' : 'flex-start',
            },
          ]}
        >
          <Text
            variant="label"
            color={labelColor}
            align="right"
            style={styles.fill}
          >
            {label}
          </Text>
          <View style={[styles.tick, { backgroundColor: colors.axis }]} />
        </View>
      )}
      <View style={[styles.valueColumn, { borderColor: colors.axis }]}>
        <View style={[styles.fill, (isStacked || !isCentred) && styles.padded]}>
          {isStacked && (
            <Text variant="label" color={labelColor}>
              {label}
            </Text>
          )}
          {value ? <Text>{value}</Text> : null}
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: MIN_ROW_HEIGHT },
  fill: { flex: 1 },
  labelColumn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_ROW_HEIGHT,
  },
  tick: { width: SPACING.xs, height: LINE_WIDTH },
  valueColumn: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderLeftWidth: LINE_WIDTH,
  },
  padded: { paddingVertical: SPACING.sm },
});
