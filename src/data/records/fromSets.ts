import type { CalendarDate } from '../../domain/dates';
import { isMeasured } from '../../domain/marks/types';
import {
  findAthleteAgeGroup,
  getAdultAgeGroup,
  getEventAgeGroup,
  isMastersGroup,
} from '../../domain/records/ageGroups';
import type { SetResults } from '../../domain/records/mergeSetResults';
import type { AgeGroup } from '../../domain/records/types';
import type { ResultSet, Scorecard } from '../../domain/scorecard/types';
import { getEvent } from '../events';
import { scoreScorecard } from '../scorecards';

/** With age grading off, a master uses masters equipment only in a masters event. */
export function getScorecardAgeGroup(
  { eventId, date, ageGrading }: Scorecard,
  dateOfBirth: CalendarDate | null,
): AgeGroup {
  if (ageGrading) return getAdultAgeGroup(ageGrading.age);
  const event = getEvent(eventId);
  const ageGroup = getEventAgeGroup(event, findAthleteAgeGroup(dateOfBirth, date));
  return isMastersGroup(ageGroup) && event.category !== 'masters' ? 'Senior' : ageGroup;
}

/** The ids derive from the set's id, so extracting a set twice gives equal results. */
export function extractSetResults(
  resultSet: ResultSet,
  dateOfBirth: CalendarDate | null,
): SetResults {
  const { id: resultSetId, name: competition, eventId, date } = resultSet;
  const { rows, total, isWithdrawn, remainingRows } = scoreScorecard(resultSet);
  const ageGroup = getScorecardAgeGroup(resultSet, dateOfBirth);
  const sharedFields = { resultSetId, competition, eventId, date, ageGroup };

  // `points` is null for a mark after a DNS.
  const marks = rows.flatMap(({ entry, points, parameters: { discipline } }) =>
    isMeasured(entry) && points !== null
      ? {
          ...sharedFields,
          ...entry,
          id: `${resultSetId}:${discipline.id}`,
          disciplineId: discipline.id,
        }
      : [],
  );

  const hasTotal = !isWithdrawn && remainingRows.length === 0 && total > 0;
  const isAgeGraded = rows.some(({ parameters }) => (parameters.ageFactor ?? 1) !== 1);
  return {
    resultSetId,
    marks,
    total: hasTotal ? { ...sharedFields, id: `${resultSetId}:total`, total, isAgeGraded } : null,
  };
}
