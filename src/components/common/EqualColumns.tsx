import { Children, type ReactNode } from 'react';
import { Fill, Row } from './Layout';

/** Puts `children` side by side, in columns of equal width and height. */
export function EqualColumns({ children }: { children: ReactNode }) {
  return (
    <Row $gap="sm" $align="stretch">
      {Children.map(children, (child) => child && <Fill>{child}</Fill>)}
    </Row>
  );
}
