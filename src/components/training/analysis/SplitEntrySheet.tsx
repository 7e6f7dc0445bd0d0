import range from 'lodash/range';
import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { formatTime } from '../../../domain/marks/formatMark';
import { analyzeRun } from '../../../domain/training/analyzeRun';
import { MAX_SPLIT_COUNT } from '../../../domain/training/limits';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Notice } from '../../common/Notice';
import { WindowedList } from '../../common/WindowedList';
import { ConfirmSheet } from '../../sheets/ConfirmSheet';
import { Sheet } from '../../sheets/Sheet';
import { describeFade } from './describeAnalysis';
import { DistanceChips } from './DistanceChips';
import { SPLIT_ROW_HEIGHT, SplitInputRow } from './SplitInputRow';
import { SplitKeypad } from './SplitKeypad';
import { useSplitEntry } from './useSplitEntry';

/** The number of rows kept in view above the active row. */
const PRECEDING_ROW_COUNT = 2;

function getRowLayout(_data: unknown, index: number) {
  return { index, length: SPLIT_ROW_HEIGHT, offset: index * SPLIT_ROW_HEIGHT };
}

/** Edits the stored splits with the calculator's entry rules, starting at `initialIndex`. */
export function SplitEntrySheet({ initialIndex }: { initialIndex: number }) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const listRef = useRef<FlatList<number>>(null);
  const entry = useSplitEntry(initialIndex);
  const { splits, activeIndex } = entry;
  const analysis = analyzeRun(splits);

  const scrollToActiveRow = useLatestCallback(() => {
    const topIndex = Math.max(0, (activeIndex ?? splits.length) - PRECEDING_ROW_COUNT);
    listRef.current?.scrollToOffset({ offset: topIndex * SPLIT_ROW_HEIGHT, animated: false });
  });
  useEffect(scrollToActiveRow, [scrollToActiveRow, activeIndex]);

  // Deletion asks first, because an undo would shift the rows under input in progress.
  const confirmDeletion = useLatestCallback(() =>
    openSheet(
      <ConfirmSheet
        title={t('training.analysis.delete.title')}
        message={t('training.analysis.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={entry.deleteActiveSplit}
      />,
    ),
  );

  const finishEntry = useLatestCallback(() => {
    if (entry.selectRow(activeIndex)) closeSheet();
  });

  return (
    <Sheet
      title={t('training.analysis.splits')}
      subtitle={
        analysis
          ? t('training.analysis.liveSummary', {
              mean: formatTime(analysis.meanPace),
              fade: describeFade(analysis.fadePercent).text,
            })
          : t('training.analysis.entryHint')
      }
      isScrollable={false}
      onDismiss={finishEntry}
      footer={
        activeIndex === null ? (
          <Notice message={t('training.analysis.splitLimit', { maxCount: MAX_SPLIT_COUNT })} />
        ) : (
          <DistanceChips value={entry.getDistance(activeIndex)} onChange={entry.setDistance} />
        )
      }
      keypad={
        <SplitKeypad
          onCharacter={entry.typeCharacter}
          onBackspace={entry.pressBackspace}
          onEnter={entry.pressEnter}
          onDone={finishEntry}
        />
      }
    >
      <WindowedList
        ref={listRef}
        data={range(Math.min(splits.length + 1, MAX_SPLIT_COUNT))}
        keyExtractor={String}
        getItemLayout={getRowLayout}
        onContentSizeChange={scrollToActiveRow}
        renderItem={({ index }) => (
          <SplitInputRow
            index={index}
            distanceM={entry.getDistance(index)}
            time={splits[index]?.time}
            entryStore={entry.entryStore}
            onSelect={entry.selectRow}
            onDelete={confirmDeletion}
          />
        )}
      />
    </Sheet>
  );
}
