import { setAthleteEntry } from '../../../domain/competition/editCompetition';
import type { Athlete } from '../../../domain/competition/types';
import type { Discipline } from '../../../domain/events/types';
import { getElement } from '../../../domain/lists';
import { type EntryRow } from '../../../domain/marks/entryState';
import { useKeypadEntry } from '../../../hooks/useKeypadEntry';
import { useUpdateCompetition } from '../useCompetitions';

/** One athlete's mark in the event row at `rowIndex`. */
export type MarkCell = EntryRow & { athlete: Athlete; rowIndex: number };

export function createMarkCell(
  athlete: Athlete,
  discipline: Discipline,
  rowIndex: number,
): MarkCell {
  return { athlete, discipline, rowIndex, entry: athlete.entries[discipline.id] };
}

/** Connects the keypad to `cells`: one discipline of every athlete, or one athlete's scorecard. */
export function useCompetitionEntry(competitionId: string, cells: MarkCell[]) {
  const updateCompetition = useUpdateCompetition(competitionId);

  return useKeypadEntry(cells, (index, entry) => {
    const { athlete, discipline } = getElement(cells, index);
    updateCompetition((current) => setAthleteEntry(current, athlete.id, discipline.id, entry));
  });
}
