import { format } from 'date-fns/format';
import { parseCalendarDate, type CalendarDate } from '../../../domain/dates';

/** Formats `date` as "Tuesday 9 February". */
export function formatDay(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEEE d MMMM');
}

/** Formats `date` as "Tuesday". */
export function formatWeekday(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEEE');
}

/** Formats `date` as "February 2027". */
export function formatMonth(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMMM yyyy');
}
