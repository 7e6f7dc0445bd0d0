import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { Row } from './Layout';

/** Chips that wrap onto further lines. */
export const ChipGrid = styled(Row)`
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;
