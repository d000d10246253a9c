import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_WIDTH, SPACING, useColors, useIsSmallScreen } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: {
    enabled: { fill: 'foreground', border: 'foreground', text: 'background' },
    disabled: { fill: 'divider', border: 'divider', text: 'disabled' },
  },
  secondary: {
    enabled: { fill: 'background', border: 'foreground', text: 'foreground' },
    disabled: { fill: 'background', border: 'axis', text: 'disabled' },
  },
} as const;

const DOUBLE_TAP_INTERVAL_MS = 350;

const IsInRowContext = createContext(false);

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof APPEARANCES;
  /** `large` is for footers and `small` for buttons among other content. */
  readonly size?: 'large' | 'small';
  readonly icon?: IconDefinition;
  readonly disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  /** For a button that appears where another was pressed, and must not receive the rest of a double tap. */
  readonly ignoresEarlyPress?: boolean;
  /** Defaults to `label`. */
  readonly accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  isBusy = false,
  ignoresEarlyPress = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isInRow = use(IsInRowContext);
  const isSmallScreen = useIsSmallScreen();
  const { fill, border, text } =
    APPEARANCES[variant][disabled ? 'disabled' : 'enabled'];

  const [isEarly, setIsEarly] = useState(ignoresEarlyPress);

  useEffect(() => {
    if (!isEarly) {
      return undefined;
    }
    const timer = setTimeout(() => setIsEarly(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isEarly]);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy || isEarly}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        isInRow && styles.inRow,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy ? (
        <Spinner color={text} />
      ) : (
        icon && <Icon icon={icon} size={14} color={text} />
      )}
      <Text
        variant={size === 'small' || isInRow ? 'subheading' : 'heading'}
        color={text}
        align="center"
        style={[styles.label, isInRow && isSmallScreen && styles.narrowLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Two buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <IsInRowContext value>
      <View style={styles.row}>{children}</View>
    </IsInRowContext>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: LINE_WIDTH,
  },
  large: { minHeight: 52 },
  inRow: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  label: { flexShrink: 1 },
  narrowLabel: { fontSize: 15 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
