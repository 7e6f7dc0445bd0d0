import type { CalendarDate } from '../domain/dates';
import type { CombinedEvent } from '../domain/events/types';
import type { Profile } from '../domain/profile';
import { createDraft, hasEntries } from '../domain/scorecard/editScorecard';
import { summarizeScorecard, type ScorecardSummary } from '../domain/scorecard/summarizeScorecard';
import type { Draft, Scorecard } from '../domain/scorecard/types';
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

/**
 * Replaces the age if it equals `previousAge`, the one that the date of birth gave; any other age
 * was typed and is kept. Grading is turned off if `nextAge` cannot be graded.
 */
export function replaceProfileAge<T extends Scorecard>(
  scorecard: T,
  previousAge: number | null,
  nextAge: number | null,
): T {
  const { ageGrading, eventId } = scorecard;
  if (ageGrading?.age !== previousAge || nextAge === previousAge) return scorecard;

  const nextGrading = nextAge === null ? null : { ...ageGrading, age: nextAge };
  const canGrade = nextGrading && canGradeEvent(getEvent(eventId), nextGrading);
  return { ...scorecard, ageGrading: canGrade ? nextGrading : null };
}

/** Sets the date, and recalculates an age that came from `dateOfBirth`. */
export function setScorecardDate<T extends Scorecard>(
  scorecard: T,
  date: CalendarDate,
  dateOfBirth: CalendarDate | null,
): T {
  const previousAge = findGradingAge(dateOfBirth, scorecard.date);
  return replaceProfileAge({ ...scorecard, date }, previousAge, findGradingAge(dateOfBirth, date));
}

/** A draft is dated `today` until it has a mark or is saved. */
export function getCurrentDraft(
  storedDraft: Draft | undefined,
  event: CombinedEvent,
  profile: Profile,
  today: CalendarDate,
): Draft {
  if (!storedDraft) {
    const ageGrading = findDefaultAgeGrading(event, profile, today);
    return { ...createDraft(event.id, today), ageGrading };
  }
  const hasOwnDate = hasEntries(storedDraft) || storedDraft.resultSetId !== null;
  return hasOwnDate ? storedDraft : setScorecardDate(storedDraft, today, profile.dateOfBirth);
}
