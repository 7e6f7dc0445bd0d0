import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import styled from 'styled-components/native';
import type { CalendarDate } from '../../../domain/dates';
import { addCalendarMonths, getMonth, getMonthWeeks } from '../../../domain/training/calendar';
import { useAnnounceChange } from '../../../hooks/useAnnounceChange';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Fill, Row } from '../../common/Layout';
import { Text } from '../../common/Text';
import { ACTIVITY_STYLES, ACTIVITY_TYPES, type ActivityType } from '../activityStyles';
import { CELL_WIDTH, DayCell, MARKER_SIZE } from './DayCell';
import { formatMonth } from './formatCalendar';

export type Activity = { date: CalendarDate; type: ActivityType };

type MonthCalendarProps = {
  /** The calendar displays the month of this date. */
  selectedDate: CalendarDate;
  subtitle: string;
  activities: Activity[];
  onSelect: (date: CalendarDate) => void;
};

// The narrow padding leaves seven 44-point cells on a 360-point screen.
const Container = styled(Card)`
  padding: ${spacing.sm}px;
`;

const Header = styled(Row)`
  padding: ${spacing.xs}px 0 ${spacing.sm}px ${spacing.sm}px;
`;

const Weekday = styled(Text)`
  width: ${CELL_WIDTH};
  padding: ${spacing.xs}px 0;
`;

const BlankCell = styled.View`
  width: ${CELL_WIDTH};
`;

const Legend = styled(Row)`
  flex-wrap: wrap;
  column-gap: 2px;
  padding: ${spacing.xs}px 0;
`;

const LegendItem = styled(Row)`
  gap: 2px;
`;

function listTypes(activities: Activity[] = []): ActivityType[] {
  return ACTIVITY_TYPES.filter((type) => activities.some((activity) => activity.type === type));
}

export function MonthCalendar({
  selectedDate,
  subtitle,
  activities,
  onSelect,
}: MonthCalendarProps) {
  const today = useToday();
  const month = getMonth(selectedDate);
  const weeks = useMemo(() => getMonthWeeks(month), [month]);
  useAnnounceChange(formatMonth(selectedDate));
  const activitiesByDate = groupBy(activities, 'date');

  return (
    <Container>
      <Header>
        <Fill>
          <Text testID="calendar-month" variant="title" role="heading">
            {formatMonth(selectedDate)}
          </Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </Fill>
        <IconButton
          testID="calendar-previous"
          icon="chevron-back"
          size={20}
          label={t('training.schedule.previousMonth')}
          onPress={() => onSelect(addCalendarMonths(selectedDate, -1))}
        />
        <IconButton
          testID="calendar-next"
          icon="chevron-forward"
          size={20}
          label={t('training.schedule.nextMonth')}
          onPress={() => onSelect(addCalendarMonths(selectedDate, 1))}
        />
      </Header>
      <Row aria-hidden>
        {t('training.schedule.weekdayInitials')
          .split(' ')
          .map((initial, index) => (
            <Weekday key={index} variant="label" align="center">
              {initial}
            </Weekday>
          ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} $align="stretch">
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={dayIndex}
                date={date}
                activityTypes={listTypes(activitiesByDate[date])}
                isSelected={date === selectedDate}
                isToday={date === today}
                onSelect={onSelect}
              />
            ) : (
              <BlankCell key={dayIndex} />
            ),
          )}
        </Row>
      ))}
      <Legend $justify="space-evenly" aria-hidden>
        {listTypes(activities).map((type) => (
          <LegendItem key={type}>
            <Icon
              name={ACTIVITY_STYLES[type].marker}
              size={MARKER_SIZE}
              color={ACTIVITY_STYLES[type].color}
            />
            <Text variant="micro" color="muted">
              {t(`training.types.${type}`)}
            </Text>
          </LegendItem>
        ))}
      </Legend>
    </Container>
  );
}
