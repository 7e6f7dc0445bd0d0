import type { CalendarDate } from '../domain/dates';
import type { CombinedEvent } from '../domain/events/types';
import type { Profile } from '../domain/profile';
import { summarizeScorecard, type ScorecardSummary } from '../domain/scorecard/summarizeScorecard';
import type { Scorecard } from '../domain/scorecard/types';
import { findGradingAge, type AgeGrading } from '../domain/scoring/ageGrading';
import { canGradeEvent } from './editions';
import { getEvent } from './events';
import { resolveScoringParameters } from './resolveScoringParameters';

export function scoreScorecard(scorecard: Scorecard): ScorecardSummary {
  const event = getEvent(scorecard.eventId);
  return summarizeScorecard(scorecard, resolveScoringParameters(event, scorecard.ageGrading));
}

/** A masters event starts graded if the profile gives an age that its default edition covers. */
export function findDefaultAgeGrading(
  event: CombinedEvent,
  { dateOfBirth, defaultEditionId }: Profile,
  date: CalendarDate,
): AgeGrading | null {
  const age = findGradingAge(dateOfBirth, date);
  if (event.category !== 'masters' || age === null) return null;
  const ageGrading = { age, editionId: defaultEditionId };
  return canGradeEvent(event, ageGrading) ? ageGrading : null;
}

/** Sets the date. An age that came from `dateOfBirth` is recalculated; a typed age is kept. */
export function setScorecardDate<T extends Scorecard>(
  scorecard: T,
  date: CalendarDate,
  dateOfBirth: CalendarDate | null,
): T {
  const { ageGrading, eventId } = scorecard;
  const age = findGradingAge(dateOfBirth, date);
  const isAgeFromProfile = ageGrading?.age === findGradingAge(dateOfBirth, scorecard.date);
  if (!isAgeFromProfile || age === null) return { ...scorecard, date };

  const nextGrading = { ...ageGrading, age };
  const canGrade = canGradeEvent(getEvent(eventId), nextGrading);
  return { ...scorecard, date, ageGrading: canGrade ? nextGrading : ageGrading };
}
