import type { CombinedEvent, Discipline } from '../domain/events/types';
import { createLookup } from './createLookup';
import { getDiscipline } from './disciplines';
import eventsJson from './json/events.json';
import nationalEventsJson from './json/national-events.json';

export const events = [...eventsJson, ...nationalEventsJson] as CombinedEvent[];

export const { get: getEvent, has: isEventId } = createLookup('eventId', events);

export function getEventDisciplines(event: CombinedEvent): Discipline[] {
  return event.rows.map((row) => getDiscipline(row.disciplineId));
}
