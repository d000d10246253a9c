import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LINE_WIDTH, PAGE_MARGIN, SPACING, useColors } from '../theme';
import { Text } from './Text';

interface ScreenProps {
  /** Usually a `Header`. */
  readonly header?: ReactNode;
  readonly children?: ReactNode;
  /** The main action, fixed under a double rule and above the keyboard. */
  readonly footer?: ReactNode;
  /** A centred caption at the top of the footer. */
  readonly footerNote?: string;
  /** Pass false for a virtualised list, which then applies `PAGE_MARGIN` itself. */
  readonly isScrollable?: boolean;
}

export function Screen({
  header,
  children,
  footer,
  footerNote,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer || footerNote);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {/* Android is edge-to-edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFooter && (
          <View style={styles.footer}>
            <View
              style={[styles.doubleRule, { borderColor: colors.foreground }]}
            />
            {footerNote ? <FooterNote text={footerNote} /> : null}
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export function FooterNote({ text }: { readonly text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={1.4}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md,
  },
  footer: { gap: 12, paddingHorizontal: PAGE_MARGIN, paddingBottom: 12 },
  doubleRule: {
    height: 5 * LINE_WIDTH,
    borderTopWidth: LINE_WIDTH,
    borderBottomWidth: 2 * LINE_WIDTH,
  },
});
