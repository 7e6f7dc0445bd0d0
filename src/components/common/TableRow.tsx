import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { Row } from './Layout';
import { Text } from './Text';

export const TABLE_ROW_HEIGHT = 44;

const Container = styled(Row)`
  min-height: ${TABLE_ROW_HEIGHT}px;
`;

const Cell = styled(Text)`
  flex: 1;
`;

function getAlignment(columnIndex: number) {
  return columnIndex === 0 ? 'auto' : 'right';
}

export function TableHeader({ labels }: { labels: string[] }) {
  return (
    <Container $gap="sm" accessible>
      {labels.map((label, index) => (
        <Cell key={index} variant="label" align={getAlignment(index)}>
          {label}
        </Cell>
      ))}
    </Container>
  );
}

type TableRowProps = Pick<ViewProps, 'style' | 'testID'> & {
  cells: string[];
  /** Defaults to the last column. */
  boldIndex?: number;
  color?: ColorName;
};

/** Equal columns of numbers: the first aligned left, the others right. */
export function TableRow({
  cells,
  boldIndex = cells.length - 1,
  color,
  ...viewProps
}: TableRowProps) {
  return (
    <Container {...viewProps} $gap="sm" accessible>
      {cells.map((cell, index) => (
        <Cell
          key={index}
          weight={index === boldIndex ? 'bold' : 'regular'}
          color={color}
          align={getAlignment(index)}
          maxFontSizeMultiplier={1.3}
          isNumeric
        >
          {cell}
        </Cell>
      ))}
    </Container>
  );
}
