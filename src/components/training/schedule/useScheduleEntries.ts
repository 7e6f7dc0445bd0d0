import type { CalendarDate } from '../../../domain/dates';
import { useScheduledSessions } from './useScheduledSessions';

/** @deprecated Use `useScheduledSessions`. */
export function useScheduleEntries(date: CalendarDate) {
  return useScheduledSessions(date).map((resolved) => ({
    ...resolved,
    entry: resolved.scheduledSession,
  }));
}
