import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MIN_TOUCH_SIZE,
  PAGE_MARGIN,
  SPACING,
  TIMING,
  useColors,
} from '../theme';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;

interface SheetPanelProps {
  readonly title: string;
  /** Called for a tap outside the sheet, Android's back button and the screen reader's escape gesture. */
  readonly onClose: () => void;
  /** Scrolls when it does not fit. */
  readonly children?: ReactNode;
  /** Buttons that stay visible under the content and above the keyboard. */
  readonly footer?: ReactNode;
}

interface BottomSheetProps extends SheetPanelProps {
  readonly isVisible: boolean;
}

export function BottomSheet({
  isVisible,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={panelProps.onClose}
          style={[styles.fill, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
}: SheetPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.value }],
  }));

  useEffect(() => {
    offsetY.set(withTiming(0, TIMING.medium));
  }, [offsetY]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { backgroundColor: colors.background, paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1 },
  content: { padding: PAGE_MARGIN, paddingBottom: SPACING.md },
  title: { marginBottom: SPACING.md },
  footer: {
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: 12,
  },
});
