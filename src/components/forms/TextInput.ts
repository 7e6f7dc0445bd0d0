import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { fonts, spacing, textStyles } from '../../theme/tokens';

/** A themed text input without a label or a box; see `TextField`. */
export const TextInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.muted,
  selectionColor: theme.colors.accent,
  keyboardAppearance: theme.scheme,
  maxFontSizeMultiplier: textStyles.body.maxScale,
}))`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 96 : 46)}px;
  max-height: 180px;
  padding: ${spacing.md}px;
  color: ${getColor('text')};
  font-family: ${fonts.regular};
  font-size: ${textStyles.body.size}px;
`;
