import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_WIDTH, useColors } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface RoundIconProps {
  readonly icon: IconDefinition;
  readonly diameter?: number;
  readonly isFilled?: boolean;
  readonly isBusy?: boolean;
  readonly disabled?: boolean;
}

/** The circle of a transport button, for a row that is itself the touch target. */
export function RoundIcon({
  icon,
  diameter = 44,
  isFilled,
  isBusy,
  disabled,
}: RoundIconProps): ReactElement {
  const colors = useColors();
  const outlineColor = disabled ? 'disabled' : 'foreground';
  const iconColor = isFilled ? 'background' : outlineColor;
  return (
    <View
      style={[
        styles.centred,
        {
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          borderWidth: LINE_WIDTH,
          borderColor: colors[outlineColor],
          backgroundColor: colors[isFilled ? outlineColor : 'background'],
        },
      ]}
    >
      {isBusy ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon
          icon={icon}
          size={Math.round(diameter * 0.32)}
          color={iconColor}
        />
      )}
    </View>
  );
}

interface RoundButtonProps extends RoundIconProps {
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
}

export function RoundButton({
  accessibilityLabel,
  onPress,
  ...iconProps
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={iconProps.isBusy}
      disabled={iconProps.disabled}
      onPress={() => onPress()}
      style={styles.centred}
    >
      <RoundIcon {...iconProps} />
    </Touchable>
  );
}

interface PlayButtonProps extends Omit<
  RoundButtonProps,
  'icon' | 'accessibilityLabel'
> {
  /** Completes the accessibility label: "Play <title>" or "Pause <title>". */
  readonly title: string;
  readonly isPlaying: boolean;
}

export function PlayButton({
  title,
  isPlaying,
  ...buttonProps
}: PlayButtonProps): ReactElement {
  return (
    <RoundButton
      icon={isPlaying ? faPause : faPlay}
      accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${title}`}
      isFilled={isPlaying}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
