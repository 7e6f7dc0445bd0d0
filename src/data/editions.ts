import type { CombinedEvent, Discipline } from '../domain/events/types';
import { findAgeFactor, type AgeGrading, type Edition } from '../domain/scoring/ageGrading';
import { createLookup } from './createLookup';
import { getEventDisciplines } from './events';
import wma2006 from './json/age-factors/wma-2006.json';
import wma2014 from './json/age-factors/wma-2014.json';
import wma2023OneYear from './json/age-factors/wma-2023-one-year.json';
import wma2023 from './json/age-factors/wma-2023.json';

export const editions: Edition[] = [wma2023, wma2023OneYear, wma2014, wma2006];

export const { get: getEdition, has: isEditionId } = createLookup('editionId', editions);

/**
 * Returns the disciplines of `event` that lack a factor.
 * An age below the edition's `minAge` scores ungraded and needs no factor.
 */
export function findUngradableDisciplines(
  event: CombinedEvent,
  { age, editionId }: AgeGrading,
): Discipline[] {
  const edition = getEdition(editionId);
  if (age < edition.minAge) return [];
  return getEventDisciplines(event).filter(
    (discipline) => findAgeFactor(edition, discipline, event.sex, age) === null,
  );
}

export function canGradeEvent(event: CombinedEvent, ageGrading: AgeGrading): boolean {
  return event.ageGradable && findUngradableDisciplines(event, ageGrading).length === 0;
}
