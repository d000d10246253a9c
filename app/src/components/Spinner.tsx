import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors, type ColorName } from '../theme';

export function Spinner({
  color = 'foreground',
}: {
  readonly color?: ColorName;
}): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} />;
}
