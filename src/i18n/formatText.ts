import { format } from 'date-fns/format';
import { findCountry } from '../data/countries';
import { getEdition } from '../data/editions';
import { parseCalendarDate, type CalendarDate } from '../domain/dates';
import type { CombinedEvent } from '../domain/events/types';
import type { AgeGrading } from '../domain/scoring/ageGrading';
import { formatEventSex } from './formatEventSex';
import { t } from '.';

/** Displayed instead of a missing mark, score or rank. */
export const BLANK_TEXT = '–';

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats `date` as "12 Jun 2026". */
export function formatDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'd MMM yyyy');
}

/** Formats `ageGrading` as "Age 50 · WMA 2023". */
export function formatAgeGrading({ age, editionId }: AgeGrading): string {
  return joinDetails(t('grading.chip', { age }), getEdition(editionId).name);
}

/** Formats the sex and age group of `event`: "Men · Senior". */
export function formatEventDivision(event: CombinedEvent): string {
  return joinDetails(formatEventSex(event), event.ageGroup);
}

/** Formats `event` as "Decathlon · Men", adding the age group unless senior, and any country. */
export function formatEventTitle(event: CombinedEvent): string {
  const { name, ageGroup, country } = event;
  return joinDetails(
    name,
    formatEventSex(event),
    ageGroup !== 'Senior' && ageGroup,
    findCountry(country)?.name,
  );
}
