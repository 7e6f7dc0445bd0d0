import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import { hasEntries, hasTargets } from './editScorecard';
import type { Draft, ResultSet, Scorecard } from './types';

export const MAX_RESULT_SETS_PER_EVENT = 10;

/** Drops the fields that a draft or result set adds to its scorecard. */
export function extractScorecard(source: Scorecard): Scorecard {
  return {
    eventId: source.eventId,
    date: source.date,
    entries: source.entries,
    targets: source.targets,
    targetInches: source.targetInches ?? {},
    targetTotal: source.targetTotal,
    ageGrading: source.ageGrading,
    areSprintsHandTimed: source.areSprintsHandTimed,
  };
}

/** Returns the sets of `eventId`, latest date first. */
export function getEventResultSets(resultSets: ResultSet[], eventId: string): ResultSet[] {
  const eventSets = resultSets.filter((resultSet) => resultSet.eventId === eventId);
  return orderBy(eventSets, ['date', 'createdAt'], ['desc', 'desc']);
}

/** Returns the oldest set of `eventId` by `createdAt`, if the event is at its limit. */
export function findSetToOverwrite(
  resultSets: ResultSet[],
  eventId: string,
): ResultSet | undefined {
  const eventSets = resultSets.filter((resultSet) => resultSet.eventId === eventId);
  return eventSets.length < MAX_RESULT_SETS_PER_EVENT ? undefined : minBy(eventSets, 'createdAt');
}

/** True if `draft` has marks or targets and differs from every saved set. */
export function hasUnsavedChanges(draft: Draft, resultSets: ResultSet[]): boolean {
  if (!hasEntries(draft) && !hasTargets(draft)) return false;
  const scorecard = extractScorecard(draft);
  return !resultSets.some((resultSet) => isEqual(extractScorecard(resultSet), scorecard));
}
