import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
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

const StyledText = styled.Text<{
  $variant: TextVariant;
  $color: ColorName;
  $weight: FontWeight;
  $align: Alignment;
  $isNumeric: boolean;
}>`
  ${({ theme, $variant, $color, $weight, $align, $isNumeric }) => `
    color: ${theme.colors[$color]};
    font-family: ${fonts[$weight]};
    font-size: ${textStyles[$variant].size}px;
    line-height: ${textStyles[$variant].lineHeight}px;
    letter-spacing: ${textStyles[$variant].letterSpacing}px;
    ${$align === 'auto' ? '' : `text-align: ${$align};`}
    ${$variant === 'label' ? 'text-transform: uppercase;' : ''}
    ${$isNumeric ? 'font-variant: tabular-nums;' : ''}
  `}
`;

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'muted' : 'text',
  weight = textStyles[variant].weight,
  align = 'auto',
  isNumeric = false,
  ...textProps
}: TextProps) {
  return (
    <StyledText
      $variant={variant}
      $color={color}
      $weight={weight}
      $align={align}
      $isNumeric={isNumeric}
      maxFontSizeMultiplier={textStyles[variant].maxScale}
      {...textProps}
    />
  );
}
