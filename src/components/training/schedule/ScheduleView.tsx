import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/dates';
import { getMonth } from '../../../domain/training/calendar';
import { useCollection } from '../../../hooks/useCollection';
import { IconBadge } from '../../common/Badge';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { ScrollContent } from '../../common/ScrollContent';
import { Section } from '../../common/Section';
import { CompetitionRow } from './CompetitionRow';
import { DayEntryRow } from './DayEntryRow';
import { formatDay } from './formatCalendar';
import { MonthCalendar, type Activity } from './MonthCalendar';
import { useScheduleEntries } from './useScheduleEntries';

type ScheduleViewProps = { selectedDate: CalendarDate; onSelect: (date: CalendarDate) => void };

/** The month calendar, and the competitions and sessions of `selectedDate`. */
export function ScheduleView({ selectedDate, onSelect }: ScheduleViewProps) {
  const { t } = useTranslation();
  const month = getMonth(selectedDate);
  const entries = useScheduleEntries(month);
  const competitions = useCollection('scheduledCompetitions').filter(
    ({ date }) => getMonth(date) === month,
  );
  const doneCount = entries.filter(({ entry }) => entry.completion).length;
  const dayEntries = entries.filter(({ entry }) => entry.date === selectedDate);
  const dayCompetitions = competitions.filter(({ date }) => date === selectedDate);

  return (
    <ScrollContent>
      <MonthCalendar
        selectedDate={selectedDate}
        subtitle={
          entries.length > 0
            ? t('training.schedule.monthProgress', { doneCount, entryCount: entries.length })
            : t('training.schedule.emptyMonth')
        }
        activities={[
          ...entries.map(({ entry, session }) => ({ date: entry.date, type: session.type })),
          ...competitions.map(({ date }): Activity => ({ date, type: 'competition' })),
        ]}
        onSelect={onSelect}
      />
      <Section title={formatDay(selectedDate)}>
        <ListCard>
          {dayCompetitions.map((competition) => (
            <CompetitionRow key={competition.id} competition={competition} />
          ))}
          {dayEntries.map(({ entry, session }) => (
            <DayEntryRow key={entry.id} entry={entry} session={session} />
          ))}
          {dayEntries.length + dayCompetitions.length === 0 && (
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
