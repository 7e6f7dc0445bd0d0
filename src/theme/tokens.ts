export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 12, md: 14, lg: 18, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const PRESSED_OPACITY = 0.6;

/** The largest system text scale for text that can neither wrap nor scroll. */
export const MAX_FIXED_FONT_SCALE = 1.15;

/** Each weight is a separate font family: Android ignores `fontWeight` on a loaded font. */
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;
export type FontWeight = keyof typeof fonts;

type TextStyle = {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
  /** Upper bound on the system text scale. */
  maxScale: number;
};

export const textStyles = {
  label: { size: 11, lineHeight: 15, weight: 'semiBold', letterSpacing: 0.6, maxScale: 1.4 },
  micro: { size: 11, lineHeight: 15, weight: 'regular', letterSpacing: 0, maxScale: 1.4 },
  caption: { size: 13, lineHeight: 18, weight: 'regular', letterSpacing: 0, maxScale: 1.6 },
  body: { size: 15, lineHeight: 21, weight: 'regular', letterSpacing: 0, maxScale: 1.6 },
  heading: { size: 17, lineHeight: 22, weight: 'bold', letterSpacing: -0.1, maxScale: 1.4 },
  title: { size: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.3, maxScale: 1.3 },
  large: { size: 24, lineHeight: 30, weight: 'extraBold', letterSpacing: -0.5, maxScale: 1.2 },
  stat: { size: 28, lineHeight: 34, weight: 'extraBold', letterSpacing: -0.6, maxScale: 1.2 },
  display: { size: 34, lineHeight: 41, weight: 'extraBold', letterSpacing: -1, maxScale: 1.1 },
  hero: { size: 48, lineHeight: 56, weight: 'extraBold', letterSpacing: -1.5, maxScale: 1 },
  giant: { size: 76, lineHeight: 88, weight: 'extraBold', letterSpacing: -2.5, maxScale: 1 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
