import { useMemo } from 'react';
import type { CalendarDate } from '../../../domain/dates';
import type { CalendarMonth } from '../../../domain/training/calendar';
import {
  resolveScheduledSessions,
  type ResolvedScheduledSession,
} from '../../../domain/training/schedule';
import { useCollection } from '../../../hooks/useCollection';

/** Returns the scheduled sessions of one day or one month. */
export function useScheduledSessions(
  period: CalendarDate | CalendarMonth,
): ResolvedScheduledSession[] {
  const scheduledSessions = useCollection('scheduledSessions');
  const sessions = useCollection('sessions');
  return useMemo(() => {
    const periodSessions = scheduledSessions.filter(({ date }) => date.startsWith(period));
    return resolveScheduledSessions(periodSessions, sessions);
  }, [scheduledSessions, sessions, period]);
}
