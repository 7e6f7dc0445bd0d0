import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  commitEntry,
  commitInput,
  createEntryState,
  findFirstBlankIndex,
  pressBackspace,
  pressEnter,
  selectRow,
  typeCharacter,
  type EntryRow,
  type EntryTransition,
} from '../domain/marks/entryState';
import type { MarkEntry } from '../domain/marks/types';
import { useServices } from './useServices';

type MarkEntryOptions = {
  rows: EntryRow[];
  /** Defaults to the first blank row. */
  initialIndex?: number | null;
  /** An undefined `entry` clears the row. */
  onCommit: (index: number, entry: MarkEntry | undefined) => void;
};

/**
 * Applies the keypad's entry rules to `rows`. Every returned function has a stable identity, and
 * returns false if invalid input keeps the row active.
 */
export function useMarkEntry({ rows, initialIndex, onCommit }: MarkEntryOptions) {
  const { haptics } = useServices();
  const [state, setState] = useState(() =>
    createEntryState(initialIndex === undefined ? findFirstBlankIndex(rows) : initialIndex),
  );

  function applyTransition({ state: nextState, commit }: EntryTransition): boolean {
    setState(nextState);
    if (commit) onCommit(commit.index, commit.entry);
    if (nextState.input?.error) haptics.vibrate('error');
    return !nextState.input?.error;
  }

  return {
    activeIndex: state.activeIndex,
    input: state.input,
    typeCharacter: useLatestCallback((character: string) =>
      applyTransition(typeCharacter(state, rows, character)),
    ),
    pressEnter: useLatestCallback(() => applyTransition(pressEnter(state, rows))),
    pressBackspace: useLatestCallback(() => applyTransition(pressBackspace(state, rows))),
    selectRow: useLatestCallback((index: number | null) =>
      applyTransition(selectRow(state, rows, index)),
    ),
    commitEntry: useLatestCallback((entry: MarkEntry | undefined) =>
      applyTransition(commitEntry(state, rows, entry)),
    ),
    commitInput: useLatestCallback(() =>
      applyTransition(commitInput(state, rows, state.activeIndex)),
    ),
  };
}

export type MarkEntryController = ReturnType<typeof useMarkEntry>;
