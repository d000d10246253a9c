import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsSmallScreen } from '../theme';
import { Text } from './Text';

/** A title may hold a song title, which has any length. */
const MAX_TITLE_LINE_COUNT = 4;

interface PageTitleProps {
  readonly title: string;
  readonly description?: ReactNode;
}

/** The large title at the top of a screen's content. */
export function PageTitle({
  title,
  description,
}: PageTitleProps): ReactElement {
  return (
    <View style={[styles.block, useIsSmallScreen() && styles.smallBlock]}>
      <Text role="heading" variant="title" numberOfLines={MAX_TITLE_LINE_COUNT}>
        {title}
      </Text>
      {description ? <Text color="textSecondary">{description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  smallBlock: { paddingTop: 0, paddingBottom: SPACING.md },
});
