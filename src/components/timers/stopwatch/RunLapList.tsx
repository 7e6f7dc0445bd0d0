import mean from 'lodash/mean';
import round from 'lodash/round';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatStopwatchTime, listLaps } from '../../../domain/timers/stopwatch';
import type { LaneLaps } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { BATCH_CHUNK_COUNT, splitIntoChunks } from '../../common/listChunks';
import { StatRow } from '../../common/StatRow';
import { WindowedList } from '../../common/WindowedList';
import { formatLaneTotal } from './describeRun';
import { LapHeader, LapRow } from './LapList';

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  summary: { marginTop: spacing.sm },
});

type LaneSummaryProps = { lane: LaneLaps; isDual: boolean };

const LaneSummary = memo(function LaneSummary({ lane, isDual }: LaneSummaryProps) {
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
});

/** Each lane's summary, followed by its laps. */
export function RunLapList({ lanes }: { lanes: LaneLaps[] }) {
  const chunks = lanes.flatMap((lane) => {
    const section = { key: String(lane.laneNumber), data: listLaps(lane.lapsMs) };
    return splitIntoChunks([section]).map((chunk) => ({ ...chunk, lane }));
  });

  return (
    <WindowedList
      data={chunks}
      renderItem={({ item: { lane, items, isFirst } }) => (
        <>
          {isFirst && <LaneSummary lane={lane} isDual={lanes.length > 1} />}
          {items.map((lap) => (
            <LapRow key={lap.lapNumber} {...lap} />
          ))}
        </>
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={BATCH_CHUNK_COUNT}
      contentContainerStyle={styles.content}
    />
  );
}
