import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_WIDTH, useColors } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  readonly label: string;
  readonly onPress: () => void;
  /** For a link that stands alone, where its position does not show that it is a control. */
  readonly isUnderlined?: boolean;
  readonly disabled?: boolean;
  /** Defaults to `label`. */
  readonly accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  isUnderlined,
  disabled,
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  const colors = useColors();
  const color = disabled ? 'textSecondary' : 'foreground';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <View
        style={
          isUnderlined && [styles.underline, { borderColor: colors[color] }]
        }
      >
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '100%' },
  underline: { borderBottomWidth: LINE_WIDTH, paddingBottom: 1 },
});
