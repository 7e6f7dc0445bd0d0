import { useMemo } from 'react';
import { getEvent } from '../../../data/events';
import { partitionSchedule } from '../../../domain/records/schedule';
import { useCollection } from '../../../hooks/useCollection';
import { useToday } from '../../../hooks/useToday';

function getEventDayCount(eventId: string): number {
  return getEvent(eventId).rowCountsByDay.length;
}

export function useSchedule() {
  const competitions = useCollection('scheduledCompetitions');
  const today = useToday();
  return useMemo(
    () => ({ ...partitionSchedule(competitions, today, getEventDayCount), today }),
    [competitions, today],
  );
}
