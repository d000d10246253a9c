import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  TYPOGRAPHY,
  useColors,
  type ColorName,
  type TextVariant,
} from '../theme';

/** Display sizes are already large, so they grow less than reading text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  score: 1.15,
  wordmark: 1.2,
  title: 1.4,
  heading: 1.7,
};
export const DEFAULT_MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
