import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createStore, useStore, type StoreApi } from 'zustand';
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
  type EntryState,
  type EntryTransition,
} from '../domain/marks/entryState';
import type { MarkEntry } from '../domain/marks/types';
import { useServices } from './useServices';

export type EntryStore = StoreApi<EntryState>;

export type MarkEntryOptions = {
  rows: EntryRow[];
  /** Defaults to the first blank row. */
  initialIndex?: number;
  /** An undefined `entry` clears the row. */
  onCommit: (index: number, entry: MarkEntry | undefined) => void;
};

/**
 * Applies the keypad's entry rules to `rows`. Typing does not re-render the caller: each row reads
 * its input with `useRowInput`. Every returned function has a stable identity, and returns false
 * if invalid input keeps the row active.
 */
export function useMarkEntry({ rows, initialIndex, onCommit }: MarkEntryOptions) {
  const { haptics } = useServices();
  const [entryStore] = useState(() =>
    createStore(() => createEntryState(initialIndex ?? findFirstBlankIndex(rows))),
  );
  const { getState } = entryStore;

  function applyTransition({ state, commit }: EntryTransition): boolean {
    entryStore.setState(state);
    if (commit) onCommit(commit.index, commit.entry);
    if (state.input?.error) haptics.vibrate('error');
    return !state.input?.error;
  }

  return {
    entryStore,
    activeIndex: useStore(entryStore, (state) => state.activeIndex),
    typeCharacter: useLatestCallback((character: string) =>
      applyTransition(typeCharacter(getState(), rows, character)),
    ),
    pressEnter: useLatestCallback(() => applyTransition(pressEnter(getState(), rows))),
    pressBackspace: useLatestCallback(() => applyTransition(pressBackspace(getState(), rows))),
    selectRow: useLatestCallback((index: number | null) =>
      applyTransition(selectRow(getState(), rows, index)),
    ),
    commitEntry: useLatestCallback((entry: MarkEntry | undefined) =>
      applyTransition(commitEntry(getState(), rows, entry)),
    ),
    commitInput: useLatestCallback(() =>
      applyTransition(commitInput(getState(), rows, getState().activeIndex)),
    ),
  };
}
