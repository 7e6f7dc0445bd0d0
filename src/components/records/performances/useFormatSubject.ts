import { getEvent, isEventId } from '../../../data/events';
import { createBlankMark } from '../../../data/records/defaults';
import { useCollection } from '../../../hooks/useCollection';
import { useToday } from '../../../hooks/useToday';
import { formatDisciplineName, formatEventName } from './formatPerformance';

/** Returns a function that names an event, or a discipline as the athlete contests it today. */
export function useFormatSubject() {
  const profile = useCollection('profile');
  const today = useToday();

  return (subjectId: string): string =>
    isEventId(subjectId)
      ? formatEventName(getEvent(subjectId), profile)
      : formatDisciplineName(createBlankMark(subjectId, today, profile), profile);
}
