import { useMemo } from 'react';
import type { CalendarDate } from '../../../domain/dates';
import type { CalendarMonth } from '../../../domain/training/calendar';
import { resolveEntries, type ResolvedEntry } from '../../../domain/training/schedule';
import { useCollection } from '../../../hooks/useCollection';

/** Returns the scheduled sessions of one day or one month. */
export function useScheduleEntries(period: CalendarDate | CalendarMonth): ResolvedEntry[] {
  const entries = useCollection('scheduledSessions');
  const sessions = useCollection('sessions');
  return useMemo(() => {
    const periodEntries = entries.filter(({ date }) => date.startsWith(period));
    return resolveEntries(periodEntries, sessions);
  }, [entries, sessions, period]);
}
