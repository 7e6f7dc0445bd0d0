import mean from 'lodash/mean';
import round from 'lodash/round';
import { SectionList, StyleSheet } from 'react-native';
import { removeRecord } from '../../../domain/lists';
import { formatStopwatchTime, listLaps, restoreRun } from '../../../domain/timers/stopwatch';
import type { LaneLaps, StopwatchRun } from '../../../domain/timers/types';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useShare } from '../../../hooks/useShare';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Fill, Row } from '../../common/Layout';
import { StatRow } from '../../common/StatRow';
import { Sheet } from '../../sheets/Sheet';
import { formatLaneTotal, formatRunStart, formatRunText, formatRunTitle } from './describeRun';
import { LapHeader, LapRow } from './LapList';
import { RunNameSheet } from './RunNameSheet';

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  summary: { marginTop: spacing.sm },
});

function LaneSummary({ lane, isDual }: { lane: LaneLaps; isDual: boolean }) {
  const { laneNumber, lapsMs } = lane;
  const totalLabel = isDual
    ? t('timers.stopwatch.lane', { laneNumber })
    : t('timers.stopwatch.total');
  return (
    <>
      <Card $tone="accent" style={styles.summary}>
        <StatRow
          stats={[
            { label: totalLabel, value: formatLaneTotal(lane) },
            {
              label: t('timers.history.meanLap'),
              value: formatStopwatchTime(round(mean(lapsMs), -1)),
            },
          ]}
        />
      </Card>
      <LapHeader />
    </>
  );
}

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
      <SectionList
        sections={run.lanes.map((lane) => ({ lane, data: listLaps(lane.lapsMs) }))}
        renderSectionHeader={({ section }) => (
          <LaneSummary lane={section.lane} isDual={run.lanes.length > 1} />
        )}
        renderItem={({ item }) => <LapRow lap={item} />}
        contentContainerStyle={styles.content}
        stickySectionHeadersEnabled={false}
        windowSize={3}
      />
    </Sheet>
  );
}
