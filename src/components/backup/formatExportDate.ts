import { lightFormat } from 'date-fns/lightFormat';
import { toCalendarDate } from '../../domain/dates';
import { formatDate, joinDetails } from '../../i18n/formatText';

/** Formats `timestamp` in local time as "12 Jun 2026 · 18:05". */
export function formatExportDate(timestamp: number): string {
  return joinDetails(formatDate(toCalendarDate(timestamp)), lightFormat(timestamp, 'HH:mm'));
}
