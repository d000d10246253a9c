import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatListDate } from '../../components/formatDate';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import {
  LINE_WIDTH,
  SPACING,
  useColors,
  useIsLargeText,
  useIsSmallScreen,
} from '../../theme';

const ROW_HEIGHT = 80;

interface HistoryRowProps {
  readonly symbol: ReactNode;
  readonly title: string;
  readonly subtitle: string;
  readonly createdAt: string;
  /** A third line, for work that has not finished. */
  readonly statusText?: string;
  /** Defaults to a chevron. */
  readonly trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  readonly trailingLabel?: string;
  readonly onPress: () => void;
}

/** Diameter of each logo circle in a row. The symbol column is two circles wide. */
export function useSymbolDiameter(): number {
  return useIsSmallScreen() ? 22 : 31;
}

export function HistoryRow({
  symbol,
  title,
  subtitle,
  createdAt,
  statusText,
  trailing,
  trailingLabel,
  onPress,
}: HistoryRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const symbolWidth = 2 * useSymbolDiameter();
  const isSmallScreen = useIsSmallScreen();
  const subtitleVariant = isSmallScreen ? 'caption' : 'body';
  const date = formatListDate(createdAt);

  return (
    <ListRow
      title={title}
      titleVariant={isSmallScreen ? 'subheading' : 'heading'}
      isTruncated
      leading={
        !isLargeText && (
          <View style={[styles.symbol, { width: symbolWidth }]}>{symbol}</View>
        )
      }
      trailing={trailing}
      accessibilityLabel={[
        `${title} ${subtitle}`,
        trailingLabel,
        statusText,
        date,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      {/* The date is separate, so that a long subtitle is truncated in its place. */}
      <View style={!isLargeText && styles.subtitle}>
        <Text
          variant={subtitleVariant}
          color="textSecondary"
          numberOfLines={1}
          style={styles.truncated}
        >
          {subtitle}
        </Text>
        <Text
          variant={subtitleVariant}
          color="textSecondary"
          numberOfLines={1}
          style={styles.date}
        >
          {isLargeText ? date : `· ${date}`}
        </Text>
      </View>
      {statusText ? (
        <Text variant="label" style={styles.status}>
          {statusText}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Has the height of a finished row, so that the list does not jump when the row has loaded. */
export function PlaceholderRow(): ReactElement {
  const { divider } = useColors();
  const diameter = useSymbolDiameter();
  return (
    <View style={[styles.placeholder, { borderColor: divider }]}>
      <View
        style={{
          width: diameter,
          height: diameter,
          marginHorizontal: diameter / 2,
          borderRadius: diameter / 2,
          backgroundColor: divider,
        }}
      />
      <View style={styles.placeholderLines}>
        <View style={[styles.placeholderTitle, { backgroundColor: divider }]} />
        <View
          style={[styles.placeholderSubtitle, { backgroundColor: divider }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  subtitle: { flexDirection: 'row', gap: SPACING.xs },
  truncated: { flexShrink: 1 },
  date: { flexShrink: 0 },
  status: { marginTop: SPACING.xs },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: ROW_HEIGHT + LINE_WIDTH,
    borderTopWidth: LINE_WIDTH,
  },
  placeholderLines: { flex: 1, gap: SPACING.sm },
  placeholderTitle: { width: '55%', height: 14 },
  placeholderSubtitle: { width: '70%', height: 10 },
});
