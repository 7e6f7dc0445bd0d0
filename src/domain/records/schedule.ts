import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { parseCalendarDate, type CalendarDate } from '../dates';
import type { ScheduledCompetition } from './types';

/** Negative if `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(today));
}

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
