import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import type { CalendarDate } from '../../domain/dates';
import type { CombinedEvent, DisciplineId } from '../../domain/events/types';
import { getElement } from '../../domain/lists';
import type { Profile } from '../../domain/profile';
import {
  findAthleteAgeGroup,
  getEventAgeGroup,
  isMastersGroup,
} from '../../domain/records/ageGroups';
import { getSubjectId } from '../../domain/records/performances';
import type { Performance, RecordedMark, RecordedTotal } from '../../domain/records/types';
import { disciplines } from '../disciplines';
import { getEventDisciplines } from '../events';
import { getMainEvent } from './equipment';

/** Returns the main event's first discipline outside `usedIds`, or its first if all are used. */
export function getDefaultDisciplineId(profile: Profile, usedIds: string[] = []): DisciplineId {
  const disciplineIds = getMainEvent(profile).rows.map((row) => row.disciplineId);
  return disciplineIds.find((id) => !usedIds.includes(id)) ?? getElement(disciplineIds, 0);
}

/** Sorts into the main event's order. Elements for which `getId` returns an event id come first. */
export function sortByDiscipline<T>(
  elements: T[],
  getId: (element: T) => string,
  profile: Profile,
): T[] {
  const mainDisciplines = getEventDisciplines(getMainEvent(profile));
  const disciplineIds = union(mainDisciplines, disciplines).map(({ id }) => id);
  return sortBy(elements, (element) => disciplineIds.indexOf(getId(element)));
}

/** Returns the distinct events and disciplines of `performances`, the main event first. */
export function listSubjectIds(performances: Performance[], profile: Profile): string[] {
  const mainEventId = getMainEvent(profile).id;
  const subjectIds = sortBy(uniq(performances.map(getSubjectId)), (id) => id !== mainEventId);
  return sortByDiscipline(subjectIds, (id) => id, profile);
}

/** Returns a zero mark in the athlete's age group on `date`. */
export function createBlankMark(
  disciplineId: DisciplineId,
  date: CalendarDate,
  profile: Profile,
): RecordedMark {
  const event = getMainEvent(profile);
  const eventGroup = getEventAgeGroup(event);
  const blank = { disciplineId, mark: 0, date };
  if (eventGroup === null) return { ...blank, ageGroup: null, eventId: event.id };

  const ageGroup = findAthleteAgeGroup(profile.dateOfBirth, date) ?? eventGroup;
  return { ...blank, ageGroup, eventId: null };
}

/** Returns a zero total in the age group that the athlete contests `event` in on `date`. */
export function createBlankTotal(
  event: CombinedEvent,
  date: CalendarDate,
  { dateOfBirth }: Profile,
): RecordedTotal {
  const ageGroup = getEventAgeGroup(event, findAthleteAgeGroup(dateOfBirth, date));
  return { eventId: event.id, total: 0, date, ageGroup, isAgeGraded: isMastersGroup(ageGroup) };
}
