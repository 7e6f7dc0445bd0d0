import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { findFirstBlankIndex, type EntryRow } from '../domain/marks/entryState';
import { t } from '../i18n';
import { useLeaveListener } from './useLeaveListener';
import { useMarkEntry, type MarkEntryOptions } from './useMarkEntry';
import { useShowToast } from './useShowToast';

/** Mark entry on a screen: the keypad can be hidden, and leaving the screen commits the input. */
export function useKeypadEntry<Row extends EntryRow>(
  rows: Row[],
  onCommit: MarkEntryOptions['onCommit'],
) {
  const showToast = useShowToast();
  const markEntry = useMarkEntry({ rows, onCommit });
  const { activeIndex, entryStore } = markEntry;
  const [isKeypadVisible, setIsKeypadVisible] = useState(activeIndex !== null);

  useLeaveListener(() => {
    if (markEntry.commitInput()) return;
    const text = entryStore.getState().input?.text;
    showToast({ message: t('marks.notScored', { text }), isError: true });
  });

  /** A null `index` hides the keypad. Returns false if invalid input keeps its row active. */
  const selectRow = useLatestCallback((index: number | null) => {
    const isSelected = markEntry.selectRow(index);
    if (isSelected) setIsKeypadVisible(index !== null);
    return isSelected;
  });

  return {
    ...markEntry,
    activeRow: activeIndex === null ? undefined : rows[activeIndex],
    isKeypadVisible,
    selectRow,
    showKeypad: () => selectRow(findFirstBlankIndex(rows) ?? 0),
  };
}

export type KeypadEntry<Row extends EntryRow = EntryRow> = ReturnType<typeof useKeypadEntry<Row>>;
