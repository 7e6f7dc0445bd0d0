import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { spacing, type SpacingName } from '../../theme/tokens';

type FlexProps = {
  $gap?: SpacingName;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
};

export const Stack = styled.View<FlexProps>`
  ${({ $gap = 'none', $align = 'stretch', $justify = 'flex-start' }) =>
    `gap: ${spacing[$gap]}px; align-items: ${$align}; justify-content: ${$justify};`}
`;

export const Row = styled.View<FlexProps>`
  flex-direction: row;
  ${({ $gap = 'none', $align = 'center', $justify = 'flex-start' }) =>
    `gap: ${spacing[$gap]}px; align-items: ${$align}; justify-content: ${$justify};`}
`;

/** A `Stack` that takes the remaining space of its parent. */
export const Fill = styled(Stack)`
  flex: 1;
  min-width: 0;
`;

/** A `Stack` with the screen's horizontal margins. */
export const Inset = styled(Stack)`
  padding-left: ${spacing.lg}px;
  padding-right: ${spacing.lg}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('border')};
`;
