import styled from 'styled-components/native';
import { resolveScoringParameters } from '../../data/resolveScoringParameters';
import { splitIntoDays } from '../../domain/events/splitIntoDays';
import type { CombinedEvent } from '../../domain/events/types';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { Card } from '../common/Card';
import { Fill, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { GroupBar } from '../marks/GroupBar';

const Columns = styled(Card)`
  flex-direction: row;
`;

const Ordinal = styled(Text)`
  min-width: 17px;
`;

const Name = styled(Text)`
  flex: 1;
`;

/** Lists the disciplines of `event` in order, with one column per day. */
export function EventOrderCard({ event }: { event: CombinedEvent }) {
  const days = splitIntoDays(event, resolveScoringParameters(event, null));
  return (
    <Columns $gap="sm">
      {days.map(({ dayNumber, firstIndex, rows }) => (
        <Fill key={dayNumber} $gap="sm" accessible>
          <Text variant="label">
            {days.length === 1 ? t('calculator.about.oneDay') : t('calculator.day', { dayNumber })}
          </Text>
          {rows.map((row, index) => (
            <Row key={row.discipline.id} $gap="sm">
              <GroupBar $group={row.discipline.group} />
              <Ordinal variant="caption" color="muted" align="center" isNumeric>
                {firstIndex + index + 1}
              </Ordinal>
              <Name weight="semiBold">{formatRowName(row)}</Name>
            </Row>
          ))}
        </Fill>
      ))}
    </Columns>
  );
}
