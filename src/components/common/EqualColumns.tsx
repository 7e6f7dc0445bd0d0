import { Children, type ReactNode } from 'react';
import { Fill, Row } from './Layout';

/** Puts `children` side by side, in equal widths. */
export function EqualColumns({ children }: { children: ReactNode }) {
  return (
    <Row $gap="sm" $align="flex-start">
      {Children.map(children, (child) => child && <Fill>{child}</Fill>)}
    </Row>
  );
}
