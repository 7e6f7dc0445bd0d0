import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { addCalendarDays, parseCalendarDate, toCalendarDate, type CalendarDate } from '../dates';

export const DAYS_PER_WEEK = 7;

/** A `YYYY-MM` string, the prefix of every `CalendarDate` in that month. */
export type CalendarMonth = string;

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addCalendarWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * DAYS_PER_WEEK);
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Returns the weeks of `month`, Monday first. Days of adjacent months are null. */
export function getMonthWeeks(month: CalendarMonth): (CalendarDate | null)[][] {
  const firstDate = `${month}-01`;
  const dayCount = getDaysInMonth(parseCalendarDate(firstDate));
  const leadingCount = getISODay(parseCalendarDate(firstDate)) - 1;
  const cellCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;

  const cells = range(-leadingCount, cellCount - leadingCount).map((dayOffset) =>
    dayOffset >= 0 && dayOffset < dayCount ? addCalendarDays(firstDate, dayOffset) : null,
  );
  return chunk(cells, DAYS_PER_WEEK);
}
