import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { CombinedEvent } from '../../domain/events/types';
import { getElement } from '../../domain/lists';
import { findFirstBlankIndex, type EntryRow } from '../../domain/marks/entryState';
import { isMeasured, type MarkEntry } from '../../domain/marks/types';
import { findTargetEntry, setEntry, setTarget } from '../../domain/scorecard/editScorecard';
import type { Scorecard } from '../../domain/scorecard/types';
import type { ScoringParameters } from '../../domain/scoring/scoreMark';
import { useDraft } from '../../hooks/useDraft';
import { useKeypadEntry } from '../../hooks/useKeypadEntry';

export const ENTRY_MODES = ['results', 'targets'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export type ScorecardEntryRow = EntryRow & { parameters: ScoringParameters };

/** Connects the keypad to the marks or the targets of the draft of `event`. */
export function useScorecardEntry(event: CombinedEvent) {
  const { draft, rowParameters, summary, updateDraft } = useDraft(event);
  const [mode, setMode] = useState<EntryMode>('results');

  function getRows(scorecard: Scorecard, entryMode: EntryMode): ScorecardEntryRow[] {
    return rowParameters.map((parameters) => {
      const { discipline } = parameters;
      const entry =
        entryMode === 'results'
          ? scorecard.entries[discipline.id]
          : findTargetEntry(scorecard, discipline.id);
      return { parameters, discipline, entry };
    });
  }

  function storeEntry(index: number, entry: MarkEntry | undefined) {
    const { discipline } = getElement(rowParameters, index);
    updateDraft((current) =>
      mode === 'results'
        ? setEntry(current, discipline, entry)
        : setTarget(current, discipline.id, isMeasured(entry) ? entry : undefined),
    );
  }

  const keypadEntry = useKeypadEntry(getRows(draft, mode), storeEntry);

  /** Activates the first blank row of `scorecard`, which defaults to the current draft. */
  const selectMode = useLatestCallback((nextMode: EntryMode, scorecard: Scorecard = draft) => {
    if (keypadEntry.selectRow(findFirstBlankIndex(getRows(scorecard, nextMode)))) setMode(nextMode);
  });

  return { draft, summary, updateDraft, keypadEntry, mode, selectMode };
}

export type ScorecardEntry = ReturnType<typeof useScorecardEntry>;
