import type { CalendarDate } from '../../../domain/dates';
import { getMonth } from '../../../domain/training/calendar';
import { useCollection } from '../../../hooks/useCollection';
import { t } from '../../../i18n';
import { IconBadge } from '../../common/Badge';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { ScrollContent } from '../../common/ScrollContent';
import { Section } from '../../common/Section';
import { formatDay } from './formatCalendar';
import { MonthCalendar, type Activity } from './MonthCalendar';
import { ScheduledCompetitionRow } from './ScheduledCompetitionRow';
import { ScheduledSessionRow } from './ScheduledSessionRow';
import { useScheduledSessions } from './useScheduledSessions';

type ScheduleViewProps = { selectedDate: CalendarDate; onSelect: (date: CalendarDate) => void };

/** The month calendar, and the competitions and sessions of `selectedDate`. */
export function ScheduleView({ selectedDate, onSelect }: ScheduleViewProps) {
  const month = getMonth(selectedDate);
  const scheduledSessions = useScheduledSessions(month);
  const competitions = useCollection('scheduledCompetitions').filter(
    ({ date }) => getMonth(date) === month,
  );
  const doneCount = scheduledSessions.filter(
    ({ scheduledSession }) => scheduledSession.completion,
  ).length;
  const daySessions = scheduledSessions.filter(
    ({ scheduledSession }) => scheduledSession.date === selectedDate,
  );
  const dayCompetitions = competitions.filter(({ date }) => date === selectedDate);

  return (
    <ScrollContent>
      <MonthCalendar
        selectedDate={selectedDate}
        subtitle={
          scheduledSessions.length > 0
            ? t('training.schedule.monthProgress', {
                doneCount,
                sessionCount: scheduledSessions.length,
              })
            : t('training.schedule.emptyMonth')
        }
        activities={[
          ...scheduledSessions.map(({ scheduledSession, session }) => ({
            date: scheduledSession.date,
            type: session.type,
          })),
          ...competitions.map(({ date }): Activity => ({ date, type: 'competition' })),
        ]}
        onSelect={onSelect}
      />
      <Section title={formatDay(selectedDate)}>
        <ListCard>
          {dayCompetitions.map((competition) => (
            <ScheduledCompetitionRow key={competition.id} competition={competition} />
          ))}
          {daySessions.map(({ scheduledSession, session }) => (
            <ScheduledSessionRow
              key={scheduledSession.id}
              scheduledSession={scheduledSession}
              session={session}
            />
          ))}
          {daySessions.length + dayCompetitions.length === 0 && (
            <ListRow
              title={t('training.schedule.restDay')}
              subtitle={t('training.schedule.restDayHint')}
              leading={<IconBadge icon="moon" color="muted" />}
            />
          )}
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
