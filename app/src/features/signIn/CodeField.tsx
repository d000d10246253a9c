import { CODE_LENGTH } from '@akin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/Text';
import { LINE_WIDTH, SPACING, useColors } from '../../theme';

interface CodeFieldProps {
  readonly code: string;
  readonly isLocked: boolean;
  readonly onChange: (code: string) => void;
  readonly onSubmit: () => void;
}

/** Keeps the digits. A whole code pasted after `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isWholeCodePasted = digits.length - previousCode.length >= CODE_LENGTH;
  const startIndex = isWholeCodePasted ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}

/** Six digit cells under one invisible input, so that paste and autofill work. */
export function CodeField({
  code,
  isLocked,
  onChange,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = !isLocked && index === code.length;
          return (
            <View
              key={index}
              style={[
                styles.cell,
                isActive && styles.activeCell,
                { borderColor: isActive ? colors.foreground : colors.disabled },
              ]}
            >
              <Text
                variant="wordmark"
                color={isLocked ? 'disabled' : 'foreground'}
              >
                {code[index]}
              </Text>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        readOnly={isLocked}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        onChangeText={text => onChange(extractCode(text, code))}
        onSubmitEditing={onSubmit}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { color: colors.background },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    borderBottomWidth: LINE_WIDTH,
  },
  activeCell: { borderBottomWidth: 2 * LINE_WIDTH },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02 },
});
