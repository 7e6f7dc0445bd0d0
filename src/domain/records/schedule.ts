import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { countDaysUntil, type CalendarDate } from '../dates';
import type { ScheduledCompetition } from './types';

/** A competition is upcoming until its last day ends. Both lists start nearest to `today`. */
export function partitionSchedule(
  competitions: ScheduledCompetition[],
  today: CalendarDate,
  getEventDayCount: (eventId: string) => number,
) {
  const [upcoming, past] = partition(sortBy(competitions, 'date'), ({ date, eventId }) => {
    const dayCount = eventId === null ? 1 : getEventDayCount(eventId);
    return countDaysUntil(date, today) + dayCount > 0;
  });
  return { upcoming, past: past.reverse() };
}
