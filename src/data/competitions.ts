import uniq from 'lodash/uniq';
import { calculateProgress, type Progress } from '../domain/competition/progress';
import { scoreAthlete } from '../domain/competition/scoreAthlete';
import { calculateStandings, type Standings } from '../domain/competition/standings';
import type { AthleteDetails, Competition } from '../domain/competition/types';
import { calculateAge, type CalendarDate } from '../domain/dates';
import { isGradingAge } from '../domain/scoring/ageGrading';
import type { ScoringParameters } from '../domain/scoring/scoreMark';
import { canGradeEvent } from './editions';
import { getEvent } from './events';
import { resolveScoringParameters } from './resolveScoringParameters';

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

/** Returns `age`, or null if `grading` cannot score it. */
export function findGradableAge(grading: CompetitionGrading, age: number | null): number | null {
  return age !== null && isGradingAge(age) && canGradeAges(grading, [age]) ? age : null;
}

/** The rows are ungraded if `editionId` or `age` is null. */
export function resolveAthleteParameters(
  { eventId, editionId }: CompetitionGrading,
  age: number | null,
): ScoringParameters[] {
  const ageGrading = editionId === null || age === null ? null : { age, editionId };
  return resolveScoringParameters(getEvent(eventId), ageGrading);
}

export function getProgress(competition: Competition): Progress {
  return calculateProgress(competition.athletes, resolveAthleteParameters(competition, null));
}

/** Scores the whole field. A null `requestedIndex` selects the last contested row. */
export function getStandings(
  competition: Competition,
  requestedIndex: number | null = null,
): Standings {
  const { athletes, handTimedDisciplineIds, tieRule } = competition;
  const latestIndex = getProgress(competition).latestIndex ?? 0;
  const rowIndex = requestedIndex ?? latestIndex;
  const scoredAthletes = athletes.map((athlete) =>
    scoreAthlete(
      athlete,
      resolveAthleteParameters(competition, athlete.age),
      handTimedDisciplineIds,
    ),
  );
  return calculateStandings(scoredAthletes, {
    rowIndex,
    tieRule,
    isCurrent: rowIndex === latestIndex,
  });
}

/**
 * Advances `age` by the full years from `sourceDate` to the date of `target`.
 * Returns null if `target` is ungraded or cannot grade the result.
 */
export function findCopiedAge(
  age: number | null,
  sourceDate: CalendarDate,
  target: Competition,
): number | null {
  if (age === null || target.editionId === null) return null;
  return findGradableAge(target, age + calculateAge(sourceDate, target.date));
}
