import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  LINE_WIDTH,
  SPACING,
  useColors,
  useIsLargeText,
  type TextVariant,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  readonly title: string;
  readonly titleVariant?: TextVariant;
  readonly subtitle?: string;
  readonly subtitleVariant?: TextVariant;
  /** Truncates `title` and `subtitle`. Use it for song titles, which have any length. */
  readonly isTruncated?: boolean;
  /** Further lines under the subtitle. */
  readonly children?: ReactNode;
  readonly leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Defaults to `title`, with `subtitle` as the hint. */
  readonly accessibilityLabel?: string;
}

/** A row with a divider above it. */
export function ListRow({
  title,
  titleVariant = 'heading',
  subtitle,
  subtitleVariant = 'caption',
  isTruncated,
  children,
  leading,
  onPress,
  trailing = onPress && <Icon icon={faChevronRight} size={12} />,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, { borderColor: useColors().divider }];
  const maxLineCount = useIsLargeText() ? 2 : 1;
  const numberOfLines = isTruncated ? maxLineCount : undefined;

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={subtitleVariant}
            color="textSecondary"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? title}
      accessibilityHint={accessibilityLabel ? undefined : subtitle}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderTopWidth: LINE_WIDTH,
  },
  text: { flex: 1, paddingVertical: 14 },
});
