import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'text' },
  destructive: { background: 'negativeTint', foreground: 'negative' },
  link: { background: 'transparent', foreground: 'accentText' },
} as const;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
};

const Container = styled(Touchable)<{ $background: ColorName; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TOUCH_SIZE : 52)}px;
  padding: ${spacing.xs}px ${({ $isCompact }) => ($isCompact ? spacing.md : spacing.xl)}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  ...touchableProps
}: ButtonProps) {
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Container $background={background} $isCompact={isCompact} {...touchableProps}>
      {icon && <Icon name={icon} color={foreground} size={18} />}
      <Label weight="bold" color={foreground} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Label>
    </Container>
  );
}
