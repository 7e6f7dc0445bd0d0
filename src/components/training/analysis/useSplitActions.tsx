import useLatestCallback from 'use-latest-callback';
import { MAX_SPLIT_COUNT } from '../../../domain/training/limits';
import { convertLaps, getDefaultDistance } from '../../../domain/training/runSplits';
import type { RunSplit } from '../../../domain/training/types';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { formatDistance } from '../formatSession';
import { DistanceSheet } from './DistanceSheet';
import { SplitEntrySheet } from './SplitEntrySheet';
import { StopwatchRunSheet } from './StopwatchRunSheet';

/** Actions on the stored splits. Those that replace all splits offer Undo. */
export function useSplitActions() {
  const openSheet = useOpenSheet();
  const { showToast, hideToast } = useStores().toast;
  const store = useCollectionStore('runSplits');
  const splits = useCollection('runSplits');

  function replaceSplits(nextSplits: RunSplit[], message: string) {
    if (store.update(() => nextSplits)) {
      showToast({ message, onUndo: () => store.update(() => splits) });
    }
  }

  function requestDistance(onSubmit: (distanceM: number) => void) {
    openSheet(
      <DistanceSheet
        title={t('training.analysis.eachDistance')}
        initialValue={getDefaultDistance(splits)}
        onSubmit={onSubmit}
      />,
    );
  }

  function importLaps(lapsMs: number[]) {
    const message =
      lapsMs.length > MAX_SPLIT_COUNT
        ? t('training.analysis.stopwatch.truncated', { maxCount: MAX_SPLIT_COUNT })
        : t('training.analysis.stopwatch.loaded');
    requestDistance((distanceM) =>
      replaceSplits(convertLaps(lapsMs.slice(0, MAX_SPLIT_COUNT), distanceM), message),
    );
  }

  const editSplit = useLatestCallback((index: number) => {
    // A pending Undo would replace the splits while they are being edited.
    hideToast();
    openSheet(<SplitEntrySheet initialIndex={index} />);
  });

  return {
    editSplit,
    importStopwatchRun: () => openSheet(<StopwatchRunSheet onSelect={importLaps} />),
    setAllDistances: () =>
      requestDistance((distanceM) =>
        replaceSplits(
          splits.map((split) => ({ ...split, distanceM })),
          t('training.analysis.distancesChanged', { distance: formatDistance(distanceM) }),
        ),
      ),
    clearSplits: () => replaceSplits([], t('training.analysis.cleared')),
  };
}
