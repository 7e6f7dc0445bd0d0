import times from 'lodash/times';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { parseMark } from '../../../domain/marks/parseMark';
import { isMeasured } from '../../../domain/marks/types';
import { MAX_SPLIT_COUNT } from '../../../domain/training/limits';
import { replaceElement } from '../../../domain/training/replaceElement';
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

  function replaceSplit(index: number, split: RunSplit | null) {
    store.update((current) => replaceElement(current, index, split));
  }

  const markEntry = useMarkEntry({
    // Two blank rows: committing the first one activates the second.
    rows: times(Math.min(splits.length + 2, MAX_SPLIT_COUNT), (index) => ({
      discipline: createSplitDiscipline(getDistance(index)),
      entry: splits[index] && { mark: splits[index].time },
    })),
    initialIndex,
    onCommit: (index, entry) =>
      replaceSplit(
        index,
        isMeasured(entry) ? { distanceM: getDistance(index), time: entry.mark } : null,
      ),
  });
  const { activeIndex, input } = markEntry;

  const setDistance = useLatestCallback((distanceM: number) => {
    if (activeIndex === null) return;
    const split = splits[activeIndex];
    if (split) replaceSplit(activeIndex, { ...split, distanceM });
    else setNewDistanceM(distanceM);
  });

  // Blank input such as "0" deletes its split. Later rows then move up, so the index must not change.
  const isInputBlank =
    input !== null &&
    activeIndex !== null &&
    parseMark(input.text, createSplitDiscipline(getDistance(activeIndex))).kind === 'blank';

  const selectRow = useLatestCallback((index: number | null) =>
    isInputBlank ? markEntry.commitEntry(undefined) : markEntry.selectRow(index),
  );

  const pressEnter = useLatestCallback(() => {
    if (isInputBlank) markEntry.commitEntry(undefined);
    else if (input || activeIndex !== splits.length) markEntry.pressEnter();
  });

  return { ...markEntry, selectRow, pressEnter, splits, getDistance, setDistance };
}
