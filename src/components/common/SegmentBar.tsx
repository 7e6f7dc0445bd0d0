import { memo } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';

const Container = styled.View`
  flex-direction: row;
  gap: 2px;
`;

const Segment = memo(styled.View<{ $color: ColorName }>`
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`);

/** A progress bar with one equal segment per colour. Adjacent text must state the progress. */
export function SegmentBar({ colors }: { colors: ColorName[] }) {
  return (
    <Container aria-hidden>
      {colors.map((color, index) => (
        <Segment key={index} $color={color} />
      ))}
    </Container>
  );
}
