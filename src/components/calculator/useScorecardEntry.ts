import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { setScorecardDate } from '../../data/scorecards';
import type { CombinedEvent } from '../../domain/events/types';
import { getElement } from '../../domain/lists';
import { findFirstBlankIndex, type EntryRow } from '../../domain/marks/entryState';
import { isMeasured, type MarkEntry } from '../../domain/marks/types';
import { hasEntries, setEntry, setTarget } from '../../domain/scorecard/editScorecard';
import type { Scorecard } from '../../domain/scorecard/types';
import { useDraft } from '../../hooks/useDraft';
import { useLeaveListener } from '../../hooks/useLeaveListener';
import { useMarkEntry } from '../../hooks/useMarkEntry';
import { useProfile } from '../../hooks/useProfile';
import { useShowToast } from '../../hooks/useShowToast';
import { useToday } from '../../hooks/useToday';

export const ENTRY_MODES = ['results', 'targets'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

/** Connects the keypad to the marks or the targets of the draft of `event`. */
export function useScorecardEntry(event: CombinedEvent) {
  const { t } = useTranslation();
  const { draft, rowParameters, summary, updateDraft } = useDraft(event);
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const today = useToday();
  const showToast = useShowToast();
  const [mode, setMode] = useState<EntryMode>('results');

  function getEntryRows({ entries, targets }: Scorecard, entryMode: EntryMode): EntryRow[] {
    return rowParameters.map(({ discipline }) => {
      const mark = targets[discipline.id];
      const targetEntry = mark === undefined ? undefined : { mark };
      return { discipline, entry: entryMode === 'results' ? entries[discipline.id] : targetEntry };
    });
  }

  function storeEntry(index: number, entry: MarkEntry | undefined) {
    const { discipline } = getElement(rowParameters, index);
    updateDraft((current) => {
      if (mode === 'targets') {
        return setTarget(current, discipline.id, isMeasured(entry) ? entry.mark : undefined);
      }
      const isFirstMark = !hasEntries(current);
      const dated = isFirstMark ? setScorecardDate(current, today, dateOfBirth) : current;
      return setEntry(dated, discipline, entry);
    });
  }

  const entryRows = getEntryRows(draft, mode);
  const markEntry = useMarkEntry({ rows: entryRows, onCommit: storeEntry });
  const [isKeypadVisible, setIsKeypadVisible] = useState(markEntry.activeIndex !== null);

  useLeaveListener(() => {
    if (markEntry.commitInput()) return;
    showToast({ message: t('marks.notScored', { text: markEntry.input?.text }), isError: true });
  });

  /** A null `index` hides the keypad. Returns false if invalid input keeps its row active. */
  const selectRow = useLatestCallback((index: number | null) => {
    const isSelected = markEntry.selectRow(index);
    if (isSelected) setIsKeypadVisible(index !== null);
    return isSelected;
  });

  /** Activates the first blank row of `scorecard`, which defaults to the current draft. */
  const selectMode = useLatestCallback((nextMode: EntryMode, scorecard: Scorecard = draft) => {
    if (selectRow(findFirstBlankIndex(getEntryRows(scorecard, nextMode)))) setMode(nextMode);
  });

  return {
    draft,
    summary,
    updateDraft,
    mode,
    entryRows,
    markEntry,
    isKeypadVisible,
    selectRow,
    selectMode,
  };
}

export type ScorecardEntry = ReturnType<typeof useScorecardEntry>;
