import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getRowInput } from '../domain/marks/entryState';
import type { EntryStore } from './useMarkEntry';

const INACTIVE_STATUS = { isActive: false, error: null, isReplacingEntry: false };

/** Subscribes to the uncommitted input of the row at `index`, which changes with every key. */
export function useRowInput(entryStore: EntryStore, index: number) {
  return useStore(entryStore, (state) => getRowInput(state, index));
}

/** Subscribes to the state of the row at `index` that most keys leave unchanged. */
export function useRowStatus(entryStore: EntryStore, index: number, hasEntry: boolean) {
  return useStore(
    entryStore,
    useShallow(({ activeIndex, input }) =>
      activeIndex === index
        ? {
            isActive: true,
            error: input?.error ?? null,
            isReplacingEntry: hasEntry && input !== null,
          }
        : INACTIVE_STATUS,
    ),
  );
}
