import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { Row, Stack } from '../common/Layout';
import { Text } from '../common/Text';

type HeadlineProps = {
  label: string;
  value: string;
  unit?: string;
  /** Follows the unit, on the same baseline. */
  children?: ReactNode;
  testID?: string;
};

const ValueRow = styled(Row)`
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;

/** The main number of a card, under its label. */
export function Headline({ label, value, unit, children, testID }: HeadlineProps) {
  return (
    <Stack accessible>
      <Text variant="label">{label}</Text>
      <ValueRow $align="baseline">
        <Text testID={testID} variant="display" isNumeric>
          {value}
        </Text>
        {unit ? (
          <Text weight="semiBold" color="muted">
            {unit}
          </Text>
        ) : null}
        {children}
      </ValueRow>
    </Stack>
  );
}
