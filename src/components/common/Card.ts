import styled, { css } from 'styled-components/native';
import { radii, spacing, type SpacingName } from '../../theme/tokens';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  plain: { background: 'card', border: 'border' },
  accent: { background: 'accentTint', border: 'accentBorder' },
  positive: { background: 'positiveTint', border: 'positiveTint' },
  negative: { background: 'negativeTint', border: 'negativeTint' },
} as const;

export type CardTone = keyof typeof TONE_COLORS;

type CardProps = { $tone?: CardTone; $gap?: SpacingName };

const cardStyle = css<CardProps>`
  padding: ${spacing.lg}px;
  border-radius: ${radii.lg}px;
  border-width: 1px;
  ${({ theme, $tone = 'plain', $gap = 'none' }) => `
    gap: ${spacing[$gap]}px;
    border-color: ${theme.colors[TONE_COLORS[$tone].border]};
    background-color: ${theme.colors[TONE_COLORS[$tone].background]};
  `}
`;

export const Card = styled.View<CardProps>`
  ${cardStyle}
`;

export const TouchableCard = styled(Touchable)<CardProps>`
  ${cardStyle}
`;
