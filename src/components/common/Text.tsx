import memoize from 'lodash/memoize';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { fonts, textStyles, type FontWeight, type TextVariant } from '../../theme/tokens';

type Alignment = 'auto' | 'center' | 'right';

export type TextProps = NativeTextProps & {
  /** `label` is the small capital caption above a number or a section. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: Alignment;
  /** Uses tabular figures, so that digits align in columns and keep their width as they change. */
  isNumeric?: boolean;
};

function createStyle(
  variant: TextVariant,
  scale: number,
  color: string,
  weight: FontWeight,
  textAlign: Alignment | undefined,
  isNumeric: boolean,
) {
  const { size, lineHeight, letterSpacing } = textStyles[variant];
  return StyleSheet.create({
    text: {
      color,
      textAlign,
      fontFamily: fonts[weight],
      fontSize: size * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: letterSpacing * scale,
      textTransform: variant === 'label' ? 'uppercase' : undefined,
      fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    },
  }).text;
}

// Text is the most frequent component, so it caches its styles instead of using a styled wrapper.
const getStyle = memoize(createStyle, (...styleArguments) => styleArguments.join());

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'label' ? 'muted' : 'text',
  weight = textStyles[variant].weight,
  align,
  isNumeric = false,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps) {
  const { colors, fontScale } = useTheme();
  // Android's own scaling caps the font size but not the line height, so it is replaced here.
  const maxScale = maxFontSizeMultiplier ?? textStyles[variant].maxScale;
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;
  const textStyle = getStyle(variant, scale, colors[color], weight, align, isNumeric);

  return <NativeText {...textProps} allowFontScaling={false} style={[textStyle, style]} />;
});
