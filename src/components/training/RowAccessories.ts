import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { Row } from '../common/Layout';

/** Icon buttons beside a list row. The negative margin aligns the last icon with the card's text. */
export const RowAccessories = styled(Row)`
  margin-right: -${spacing.sm}px;
`;
