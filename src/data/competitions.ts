import uniq from 'lodash/uniq';
import type { AthleteDetails, Competition } from '../domain/competition/types';
import { canGradeEvent } from './editions';
import { getEvent } from './events';

export type CompetitionGrading = Pick<Competition, 'eventId' | 'editionId'>;

export function getDistinctAges(athletes: AthleteDetails[]): number[] {
  return uniq(athletes.map(({ age }) => age).filter((age) => age !== null));
}

/** Returns false if `editionId` lacks a factor that `eventId` needs at one of `ages`. */
export function canGradeAges({ eventId, editionId }: CompetitionGrading, ages: number[]): boolean {
  if (editionId === null) return true;
  const event = getEvent(eventId);
  return event.ageGradable && ages.every((age) => canGradeEvent(event, { age, editionId }));
}
