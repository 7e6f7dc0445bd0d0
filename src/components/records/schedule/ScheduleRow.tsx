import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import compact from 'lodash/compact';
import styled from 'styled-components/native';
import { getEvent } from '../../../data/events';
import { countDaysUntil, parseCalendarDate, type CalendarDate } from '../../../domain/dates';
import type { ScheduledCompetition } from '../../../domain/records/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { formatDate, joinDetails } from '../../../i18n/formatText';
import { Badge } from '../../common/Badge';
import { Fill, Row } from '../../common/Layout';
import { ListRow } from '../../common/ListRow';
import { RowIconButton } from '../../common/RowIconButton';
import { Text } from '../../common/Text';
import { formatCountdown } from './formatCountdown';
import { ScheduleFormSheet } from './ScheduleFormSheet';

const DateBadge = styled(Badge)`
  width: 46px;
  height: 48px;
`;

type ScheduleRowProps = {
  competition: ScheduledCompetition;
  today: CalendarDate;
  isUpcoming: boolean;
};

export function ScheduleRow({ competition, today, isUpcoming }: ScheduleRowProps) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { name, date, eventId, location } = competition;
  const timing = isUpcoming ? formatCountdown(countDaysUntil(date, today)) : formatDate(date);
  const details = joinDetails(eventId && getEvent(eventId).name, location);

  return (
    <Row>
      <Fill>
        <ListRow
          testID="scheduled-competition"
          leading={
            <DateBadge $color={isUpcoming ? 'accent' : 'muted'}>
              <Text
                variant="label"
                color={isUpcoming ? 'accentText' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {format(parseCalendarDate(date), 'MMM')}
              </Text>
              <Text variant="heading" maxFontSizeMultiplier={1.2} isNumeric>
                {format(parseCalendarDate(date), 'd')}
              </Text>
            </DateBadge>
          }
          title={name}
          subtitle={compact([timing, details]).join('\n')}
          subtitleLineCount={3}
          trailing={null}
          onPress={() => openSheet(<ScheduleFormSheet competition={competition} />)}
        />
      </Fill>
      {eventId !== null && (
        <RowIconButton
          icon="calculator-outline"
          color="accentText"
          label={t('records.schedule.openCalculatorFor', { name })}
          onPress={() => navigation.navigate('Calculator', { eventId })}
        />
      )}
    </Row>
  );
}
