import { Fragment } from 'react';
import styled from 'styled-components/native';
import { getColor, type ColorName } from '../../theme/colors';
import { MAX_FIXED_FONT_SCALE } from '../../theme/tokens';
import { Fill, Row } from './Layout';
import { Text } from './Text';

export type Stat = { label: string; value: string; color?: ColorName; testID?: string };

const VerticalDivider = styled.View`
  width: 1px;
  background-color: ${getColor('border')};
`;

/** Equal columns of a small capital label above a number. */
export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row $align="stretch">
      {stats.map(({ label, value, color, testID }, index) => (
        <Fragment key={label}>
          {index > 0 && <VerticalDivider />}
          <Fill accessible $justify="space-between">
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
          </Fill>
        </Fragment>
      ))}
    </Row>
  );
}
