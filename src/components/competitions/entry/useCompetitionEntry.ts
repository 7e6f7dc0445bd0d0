import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { setAthleteEntry } from '../../../domain/competition/editCompetition';
import type { Athlete } from '../../../domain/competition/types';
import type { Discipline } from '../../../domain/events/types';
import { getElement } from '../../../domain/lists';
import { findFirstBlankIndex, type EntryRow } from '../../../domain/marks/entryState';
import { useLeaveListener } from '../../../hooks/useLeaveListener';
import { useMarkEntry } from '../../../hooks/useMarkEntry';
import { useShowToast } from '../../../hooks/useShowToast';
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
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateCompetition = useUpdateCompetition(competitionId);

  const markEntry = useMarkEntry({
    rows: cells,
    onCommit: (index, entry) => {
      const { athlete, discipline } = getElement(cells, index);
      updateCompetition((current) => setAthleteEntry(current, athlete.id, discipline.id, entry));
    },
  });
  const [isKeypadVisible, setIsKeypadVisible] = useState(markEntry.activeIndex !== null);

  useLeaveListener(() => {
    if (markEntry.commitInput()) return;
    showToast({ message: t('marks.notScored', { text: markEntry.input?.text }), isError: true });
  });

  /** A null `index` hides the keypad. Returns false if invalid input keeps its cell active. */
  const selectCell = useLatestCallback((index: number | null) => {
    const isSelected = markEntry.selectRow(index);
    if (isSelected) setIsKeypadVisible(index !== null);
    return isSelected;
  });

  return {
    markEntry,
    activeCell: markEntry.activeIndex === null ? undefined : cells[markEntry.activeIndex],
    isKeypadVisible,
    selectCell,
    showKeypad: () => selectCell(findFirstBlankIndex(cells) ?? 0),
  };
}

export type CompetitionEntry = ReturnType<typeof useCompetitionEntry>;
