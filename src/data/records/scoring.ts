import groupBy from 'lodash/groupBy';
import type { CombinedEvent } from '../../domain/events/types';
import { getElement } from '../../domain/lists';
import type { Profile } from '../../domain/profile';
import { getAdultAgeGroup, isMastersGroup } from '../../domain/records/ageGroups';
import { findBestPerformance } from '../../domain/records/performances';
import type { AgeGroup, Best, RecordedMark } from '../../domain/records/types';
import { findGradingAge, type AgeGrading } from '../../domain/scoring/ageGrading';
import { scoreEntry, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { canGradeEvent } from '../editions';
import { events } from '../events';
import { resolveScoringParameters } from '../resolveScoringParameters';
import { createComparator } from './comparator';
import { findRowIndex, getMarkSeriesKey, getRecordEvent } from './equipment';

const standardEvents = events.filter(({ category }) => category !== 'national');

/** A masters mark is graded at the athlete's age on its date, if that age is in its group. */
function findMarkGrading({ ageGroup, date }: RecordedMark, profile: Profile): AgeGrading | null {
  if (!isMastersGroup(ageGroup)) return null;
  const age = findGradingAge(profile.dateOfBirth, date);
  const isAgeInGroup = age !== null && getAdultAgeGroup(age) === ageGroup;
  return { age: isAgeInGroup ? age : ageGroup, editionId: profile.defaultEditionId };
}

/** Uses the tables of the mark's event, then the standard tables; undefined if neither scores it. */
export function findMarkParameters(
  mark: RecordedMark,
  profile: Profile,
): ScoringParameters | undefined {
  const ownEvent = getRecordEvent(mark, profile);
  const ageGrading = findMarkGrading(mark, profile);
  const event = [ownEvent, ...standardEvents].find(
    (candidate) =>
      candidate.sex === ownEvent.sex &&
      findRowIndex(candidate, mark.disciplineId) !== -1 &&
      (!ageGrading || canGradeEvent(candidate, ageGrading)),
  );
  if (!event) return undefined;
  const rowParameters = resolveScoringParameters(event, ageGrading);
  return getElement(rowParameters, findRowIndex(event, mark.disciplineId));
}

export function findMarkPoints(mark: RecordedMark, profile: Profile): number | undefined {
  const parameters = findMarkParameters(mark, profile);
  return parameters && scoreEntry(mark, parameters);
}

/** Pairs each row of `event` with the best of `bests` made with the equipment of `ageGroup`. */
export function matchBestsToRows(
  bests: Best[],
  event: CombinedEvent,
  ageGroup: AgeGroup,
  profile: Profile,
) {
  const comparator = createComparator(profile);
  const bestsBySeriesKey = groupBy(bests, comparator.getSeriesKey);
  return event.rows.map(({ disciplineId }) => {
    const context = { disciplineId, ageGroup, eventId: event.id };
    const series = bestsBySeriesKey[getMarkSeriesKey(context, profile)] ?? [];
    return { context, best: findBestPerformance(series, comparator) };
  });
}
