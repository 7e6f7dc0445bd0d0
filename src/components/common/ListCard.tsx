import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Divider } from './Layout';

const TOP_EDGE = `
  border-top-width: 1px;
  border-top-left-radius: ${radii.lg}px;
  border-top-right-radius: ${radii.lg}px;
`;

const BOTTOM_EDGE = `
  border-bottom-width: 1px;
  border-bottom-left-radius: ${radii.lg}px;
  border-bottom-right-radius: ${radii.lg}px;
`;

const Container = styled.View<{ $hasTopEdge: boolean; $hasBottomEdge: boolean }>`
  padding: 0 ${spacing.lg}px;
  background-color: ${getColor('card')};
  border-color: ${getColor('border')};
  border-left-width: 1px;
  border-right-width: 1px;
  ${({ $hasTopEdge }) => $hasTopEdge && TOP_EDGE}
  ${({ $hasBottomEdge }) => $hasBottomEdge && BOTTOM_EDGE}
`;

type ListCardProps = {
  /** False where the card continues in an adjacent `ListCard`. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
  children: ReactNode;
};

/** A card of rows with dividers, for short lists. Long lists use `VirtualList`. */
export function ListCard({ hasTopEdge = true, hasBottomEdge = true, children }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Container $hasTopEdge={hasTopEdge} $hasBottomEdge={hasBottomEdge}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {(index > 0 || !hasTopEdge) && <Divider />}
          {row}
        </Fragment>
      ))}
    </Container>
  );
}
