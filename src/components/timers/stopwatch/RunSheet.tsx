import { removeRecord } from '../../../domain/lists';
import { restoreRun } from '../../../domain/timers/stopwatch';
import type { StopwatchRun } from '../../../domain/timers/types';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useShare } from '../../../hooks/useShare';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Fill, Row } from '../../common/Layout';
import { Sheet } from '../../sheets/Sheet';
import { formatRunStart, formatRunText, formatRunTitle } from './describeRun';
import { RunLapList } from './RunLapList';
import { RunNameSheet } from './RunNameSheet';

/** The laps of one history entry. `initialRun` is displayed while the sheet closes after Delete. */
export function RunSheet({ initialRun }: { initialRun: StopwatchRun }) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const { shareText } = useShare();
  const store = useCollectionStore('stopwatchRuns');
  const runs = useCollection('stopwatchRuns');
  const index = runs.findIndex(({ id }) => id === initialRun.id);
  const run = runs[index] ?? initialRun;

  function deleteRun() {
    closeSheet();
    store.update((currentRuns) => removeRecord(currentRuns, run.id));
    showToast({
      message: t('timers.history.deleted'),
      onUndo: () => store.update((currentRuns) => restoreRun(currentRuns, run, index)),
    });
  }

  return (
    <Sheet
      title={formatRunTitle(run)}
      subtitle={formatRunStart(run)}
      isScrollable={false}
      isFullHeight={false}
      footer={
        <>
          <Row $gap="sm">
            <Fill>
              <Button
                variant="destructive"
                icon="trash-outline"
                isCompact
                label={t('common.delete')}
                onPress={deleteRun}
              />
            </Fill>
            <Fill>
              <Button
                variant="secondary"
                icon="create-outline"
                isCompact
                label={t('timers.history.rename')}
                onPress={() => openSheet(<RunNameSheet run={run} />)}
              />
            </Fill>
          </Row>
          <Button
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareText(formatRunText(run))}
          />
        </>
      }
    >
      <RunLapList lanes={run.lanes} />
    </Sheet>
  );
}
