import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` string. It has no time zone, and string order is date order. */
export type CalendarDate = string;

export function toCalendarDate(date: Date | number): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local noon of `date`, a time that no daylight saving transition skips. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Negative if `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(today));
}

export function isCalendarDate(text: string): boolean {
  const [, year, month, day] = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(day));
}

/** Returns full years. A 29 February birthday falls on 1 March in common years. */
export function calculateAge(dateOfBirth: CalendarDate, date: CalendarDate): number {
  return differenceInYears(parseCalendarDate(date), parseCalendarDate(dateOfBirth));
}
