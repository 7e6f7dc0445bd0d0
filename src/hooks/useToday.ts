import { useEffect, useState } from 'react';
import { toCalendarDate, type CalendarDate } from '../domain/dates';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the local date, and re-renders when it changes. */
export function useToday(): CalendarDate {
  const { getWallTimeMs } = useServices().clock;
  const [today, setToday] = useState(() => toCalendarDate(getWallTimeMs()));

  useAppStateListener(() => setToday(toCalendarDate(getWallTimeMs())));

  useEffect(() => {
    const interval = setInterval(
      () => setToday(toCalendarDate(getWallTimeMs())),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [getWallTimeMs]);

  return today;
}
