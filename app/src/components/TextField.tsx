import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  LINE_WIDTH,
  MIN_TOUCH_SIZE,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../theme';
import { Notice } from './Notice';
import { DEFAULT_MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly error?: string | null;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();

  return (
    <View>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.foreground}
        selectionColor={colors.textSecondary}
        style={[
          styles.input,
          { color: colors.foreground, borderColor: colors.foreground },
        ]}
        {...inputProps}
      />
      {error ? (
        <View style={styles.error}>
          <Notice title={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // A line height misplaces the text of an iOS input.
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.heading.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderBottomWidth: LINE_WIDTH,
  },
  error: { marginTop: SPACING.sm },
});
