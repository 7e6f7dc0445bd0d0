import { Children, isValidElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Divider, Stack } from './Layout';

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

const Segment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  padding: 0 ${spacing.lg}px;
  background-color: ${getColor('card')};
  border-color: ${getColor('border')};
  border-left-width: 1px;
  border-right-width: 1px;
  ${({ $isFirst }) => $isFirst && TOP_EDGE}
  ${({ $isLast }) => $isLast && BOTTOM_EDGE}
`;

type ListCardItemProps = { index: number; itemCount: number; children: ReactNode };

/** Draws one row's part of a bordered card, so that a virtualized list can form one. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps) {
  return (
    <Segment $isFirst={index === 0} $isLast={index === itemCount - 1}>
      {index > 0 && <Divider />}
      {children}
    </Segment>
  );
}

/** A card of rows with dividers, for short lists. Long lists use `VirtualList`. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListCardItem>
      ))}
    </Stack>
  );
}
