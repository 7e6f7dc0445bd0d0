import times from 'lodash/times';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isMeasured } from '../../../domain/marks/types';
import { MAX_SPLIT_COUNT } from '../../../domain/training/limits';
import { createSplitDiscipline, getDefaultDistance } from '../../../domain/training/runSplits';
import type { RunSplit } from '../../../domain/training/types';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useMarkEntry } from '../../../hooks/useMarkEntry';

/** Keypad entry into the stored splits. The row at index `splits.length` adds a split. */
export function useSplitEntry(initialIndex: number) {
  const store = useCollectionStore('runSplits');
  const splits = useCollection('runSplits');
  const [newDistanceM, setNewDistanceM] = useState(getDefaultDistance(splits));

  function getDistance(index: number): number {
    return splits[index]?.distanceM ?? newDistanceM;
  }

  function storeSplit(index: number, split: RunSplit) {
    store.update((current) => current.toSpliced(index, 1, split));
  }

  const markEntry = useMarkEntry({
    // Two blank rows: committing the first one activates the second.
    rows: times(Math.min(splits.length + 2, MAX_SPLIT_COUNT), (index) => ({
      discipline: createSplitDiscipline(getDistance(index)),
      entry: splits[index] && { mark: splits[index].time },
    })),
    initialIndex,
    // Blank input leaves its split unchanged: removing it would move the next one under the cursor.
    onCommit: (index, entry) => {
      if (isMeasured(entry)) storeSplit(index, { distanceM: getDistance(index), time: entry.mark });
    },
  });
  const { activeIndex } = markEntry;

  const setDistance = useLatestCallback((distanceM: number) => {
    if (activeIndex === null) return;
    const split = splits[activeIndex];
    if (split) storeSplit(activeIndex, { ...split, distanceM });
    else setNewDistanceM(distanceM);
  });

  const pressEnter = useLatestCallback(() => {
    if (activeIndex === null || !markEntry.pressEnter()) return;
    // Blank input adds no split, so its row stays active.
    if (activeIndex === store.getState().value.length) markEntry.selectRow(activeIndex);
  });

  function deleteActiveSplit() {
    markEntry.commitEntry(undefined);
    store.update((current) => current.filter((_split, index) => index !== activeIndex));
  }

  return { ...markEntry, pressEnter, deleteActiveSplit, splits, getDistance, setDistance };
}
