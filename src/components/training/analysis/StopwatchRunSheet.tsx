import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { listAnalyzableLanes, omitRecoveryLaps } from '../../../domain/training/runSplits';
import { useCollection } from '../../../hooks/useCollection';
import { useCloseSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { EmptyState } from '../../common/EmptyState';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { VirtualList } from '../../common/VirtualList';
import { SwitchRow } from '../../forms/SwitchRow';
import { Sheet } from '../../sheets/Sheet';
import { formatLaneTotal, formatRunStart } from '../../timers/stopwatch/describeRun';

/** Asks for one lane of the stopwatch history. */
export function StopwatchRunSheet({ onSelect }: { onSelect: (lapsMs: number[]) => void }) {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const lanes = listAnalyzableLanes(useCollection('stopwatchRuns'));
  const [hasRecoveryLaps, setHasRecoveryLaps] = useState(false);

  function selectLaps(lapsMs: number[]) {
    closeSheet();
    onSelect(hasRecoveryLaps ? omitRecoveryLaps(lapsMs) : lapsMs);
  }

  function openStopwatch() {
    closeSheet();
    navigation.navigate('Timers', { screen: 'Stopwatch' });
  }

  const recoverySwitch = (
    <ListCard>
      <SwitchRow
        testID="skip-recoveries"
        title={t('training.analysis.stopwatch.skipRecoveries')}
        subtitle={t('training.analysis.stopwatch.skipRecoveriesHint')}
        value={hasRecoveryLaps}
        onChange={setHasRecoveryLaps}
      />
    </ListCard>
  );

  return (
    <Sheet title={t('training.analysis.stopwatch.title')} isScrollable={false} isFullHeight={false}>
      <VirtualList
        sections={[{ key: 'lanes', data: lanes }]}
        header={lanes.length > 0 ? recoverySwitch : undefined}
        renderRow={({ id, run, ...lane }) => (
          <ListRow
            testID={`lane-${id}`}
            title={joinDetails(
              run.name,
              run.lanes.length > 1 && t('timers.stopwatch.lane', { laneNumber: lane.laneNumber }),
              t('timers.stopwatch.lapCount', { count: lane.lapsMs.length }),
            )}
            subtitle={formatRunStart(run)}
            trailing={
              <Text variant="heading" weight="extraBold" isNumeric>
                {formatLaneTotal(lane)}
              </Text>
            }
            onPress={() => selectLaps(lane.lapsMs)}
          />
        )}
        emptyState={
          <EmptyState
            icon="stopwatch"
            title={t('training.analysis.stopwatch.empty.title')}
            message={t('training.analysis.stopwatch.empty.message')}
            action={{
              label: t('training.analysis.stopwatch.empty.action'),
              onPress: openStopwatch,
            }}
          />
        }
      />
    </Sheet>
  );
}
