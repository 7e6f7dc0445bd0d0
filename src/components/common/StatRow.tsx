import styled from 'styled-components/native';
import { getColor, type ColorName } from '../../theme/colors';
import { MAX_FIXED_FONT_SCALE } from '../../theme/tokens';
import { Fill, Row } from './Layout';
import { Text } from './Text';

export type Stat = { label: string; value: string; color?: ColorName; testID?: string };

const Column = styled(Fill)<{ $hasDivider: boolean }>`
  justify-content: space-between;
  border-left-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-color: ${getColor('border')};
`;

/** Equal columns of a small capital label above a number. */
export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row $align="stretch">
      {stats.map(({ label, value, color, testID }, index) => (
        <Column key={label} accessible $hasDivider={index > 0}>
          <Text variant="label" align="center">
            {label}
          </Text>
          <Text
            testID={testID}
            variant="title"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            align="center"
            color={color}
            isNumeric
          >
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
