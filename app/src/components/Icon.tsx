import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from '../theme';

interface IconProps {
  /** Import each icon from its own module, because Metro bundles the whole index otherwise. */
  readonly icon: IconDefinition;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon,
  size = 16,
  color = 'foreground',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
}
