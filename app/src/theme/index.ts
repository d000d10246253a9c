import {
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';
import { Easing } from 'react-native-reanimated';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  foreground: '#000000',
  textSecondary: '#666666',
  /** Also the unmatched part of a waveform. */
  disabled: '#A6A6A6',
  divider: '#E6E6E6',
  axis: '#D4D4D4',
  /** Means "the songs match here". Buttons, errors and progress never use it. */
  accent: '#D1350F',
  scrim: '#00000077',
};

export type Colors = Readonly<typeof LIGHT_COLORS>;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#000000',
  foreground: '#FFFFFF',
  textSecondary: '#999999',
  disabled: '#595959',
  divider: '#1F1F1F',
  axis: '#333333',
  accent: '#FF6A42',
  scrim: '#292929C0',
};

/** Each family is the PostScript name, and the file name, of a font in `assets/fonts`. */
export const FONTS = {
  display: 'CMUSerif-Roman',
  text: 'Spectral-Regular',
  mono: 'IBMPlexMono-Regular',
  accidentals: 'AkinAccidentals-Regular',
} as const;

export const TYPOGRAPHY = {
  score: { fontFamily: FONTS.display, fontSize: 72, lineHeight: 84 },
  wordmark: { fontFamily: FONTS.display, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 25 },
  subheading: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.text, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.text, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  /** Titles and times beside a chart. */
  annotation: { fontFamily: FONTS.mono, fontSize: 11, lineHeight: 16 },
  figure: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;
export const PAGE_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 48;
export const LINE_WIDTH = 1;

/** Configurations for `withTiming`, which jumps to the end value under reduced motion. */
export const TIMING = {
  fast: { duration: 200, easing: Easing.out(Easing.cubic) },
  medium: { duration: 320, easing: Easing.out(Easing.cubic) },
  slow: { duration: 600, easing: Easing.out(Easing.cubic) },
} as const;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True when the system text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}

/** True on the smallest phones, where charts and illustrations shrink. */
export function useIsSmallScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 700;
}
