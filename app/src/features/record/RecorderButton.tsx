import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RoundIcon } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING, useIsSmallScreen } from '../../theme';

interface RecorderButtonProps extends Omit<
  ComponentProps<typeof RoundIcon>,
  'diameter'
> {
  readonly label: string;
  readonly onPress: () => void;
}

export function RecorderButton({
  label,
  onPress,
  ...iconProps
}: RecorderButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={iconProps.disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <RoundIcon diameter={useIsSmallScreen() ? 56 : 76} {...iconProps} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 128, alignItems: 'center', gap: SPACING.sm },
});
