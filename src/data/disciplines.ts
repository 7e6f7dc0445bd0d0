import mapValues from 'lodash/mapValues';
import type { Discipline } from '../domain/events/types';
import type { Mark } from '../domain/marks/types';
import { createLookup } from './createLookup';
import disciplinesJson from './json/disciplines.json';

/** The JSON holds marks in seconds and metres, as published. */
type PublishedDiscipline = Omit<Discipline, 'worldRecord'> & {
  worldRecord?: Record<string, number>;
};

function toMark(secondsOrMetres: number): Mark {
  return Math.round(secondsOrMetres * 100);
}

export const disciplines: Discipline[] = (disciplinesJson as PublishedDiscipline[]).map(
  (discipline) => ({
    ...discipline,
    plausibleMin: toMark(discipline.plausibleMin),
    plausibleMax: toMark(discipline.plausibleMax),
    worldRecord: mapValues(discipline.worldRecord, toMark),
  }),
);

export const { get: getDiscipline, has: isDisciplineId } = createLookup(
  'disciplineId',
  disciplines,
);
