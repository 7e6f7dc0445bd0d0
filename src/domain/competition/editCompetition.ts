import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import type { CombinedEvent, DisciplineId } from '../events/types';
import { removeRecord } from '../lists';
import type { MarkEntry } from '../marks/types';
import { MAX_ATHLETE_COUNT, type Athlete, type Competition } from './types';

/** A masters event starts age graded, with WMA's tie rule. */
export function getEventDefaults(
  { category }: CombinedEvent,
  defaultEditionId: string,
): Pick<Competition, 'tieRule' | 'editionId'> {
  return category === 'masters'
    ? { tieRule: 'wma', editionId: defaultEditionId }
    : { tieRule: 'shared', editionId: null };
}

/** Sorts by date, latest first; on one date, the competition created last comes first. */
export function sortCompetitions(competitions: Competition[]): Competition[] {
  return orderBy([...competitions].reverse(), 'date', 'desc');
}

export function getRemainingCapacity({ athletes }: Competition): number {
  return MAX_ATHLETE_COUNT - athletes.length;
}

/** The caller checks `getRemainingCapacity`. `index` defaults to the end of the list. */
export function insertAthletes(
  competition: Competition,
  newAthletes: Athlete[],
  index = competition.athletes.length,
): Competition {
  return { ...competition, athletes: competition.athletes.toSpliced(index, 0, ...newAthletes) };
}

export function removeAthlete(competition: Competition, athleteId: string): Competition {
  return { ...competition, athletes: removeRecord(competition.athletes, athleteId) };
}

/** Every other athlete keeps its identity, so that its row skips scoring and rendering. */
export function updateAthlete(
  competition: Competition,
  athleteId: string,
  getChanges: (athlete: Athlete) => Partial<Athlete>,
): Competition {
  return {
    ...competition,
    athletes: competition.athletes.map((athlete) =>
      athlete.id === athleteId ? { ...athlete, ...getChanges(athlete) } : athlete,
    ),
  };
}

/** An undefined `entry` clears the mark. */
export function setAthleteEntry(
  competition: Competition,
  athleteId: string,
  disciplineId: DisciplineId,
  entry: MarkEntry | undefined,
): Competition {
  return updateAthlete(competition, athleteId, ({ entries }) => ({
    entries: entry ? { ...entries, [disciplineId]: entry } : omit(entries, [disciplineId]),
  }));
}

/** Returns the discipline id of each stored entry that `event` has no row for. */
export function listEntriesOutsideEvent(athletes: Athlete[], event: CombinedEvent): DisciplineId[] {
  return athletes
    .flatMap(({ entries }) => Object.keys(entries))
    .filter((id) => !event.rows.some(({ disciplineId }) => disciplineId === id));
}
