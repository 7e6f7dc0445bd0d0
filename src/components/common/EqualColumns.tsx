import { Children, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from './Card';
import { Fill, Row } from './Layout';

/** Puts `children` side by side, in columns of equal width and height. */
export function EqualColumns({ children }: { children: ReactNode }) {
  return (
    <Row $gap="sm" $align="stretch">
      {Children.map(children, (child) => child && <Fill>{child}</Fill>)}
    </Row>
  );
}

/** A card that fills the height of its column. */
export const ColumnCard = styled(Card)`
  flex-grow: 1;
`;
