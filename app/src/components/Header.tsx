import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: faChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: faXmark, accessibilityLabel: 'Close' },
};

interface HeaderProps {
  readonly title: string;
  /** Either button goes back. A screen intercepts that with `usePreventRemove`. */
  readonly leading?: keyof typeof LEADING_BUTTONS;
  /** At most two `IconButton`s. */
  readonly actions?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  actions,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...LEADING_BUTTONS[leading]} onPress={navigation.goBack} />
      </View>
      <Text
        role="heading"
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
