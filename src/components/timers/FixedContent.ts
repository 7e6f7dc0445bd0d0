import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';

/** The padded body of a screen that does not scroll, because it responds on touch-down. */
export const FixedContent = styled.View`
  flex: 1;
  gap: ${spacing.md}px;
  padding: ${spacing.xs}px ${spacing.lg}px;
`;
