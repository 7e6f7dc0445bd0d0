import { useNavigation } from '@react-navigation/native';
import { IconBadge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { Stack } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { VirtualList } from '../../components/common/VirtualList';
import {
  formatLaneTotal,
  formatRunStart,
  formatRunTitle,
} from '../../components/timers/stopwatch/describeRun';
import { RunSheet } from '../../components/timers/stopwatch/RunSheet';
import { MAX_RUN_COUNT } from '../../domain/timers/stopwatch';
import type { StopwatchRun } from '../../domain/timers/types';
import { useCollection } from '../../hooks/useCollection';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';

function RunRow({ run }: { run: StopwatchRun }) {
  const openSheet = useOpenSheet();
  const isDual = run.lanes.length > 1;
  return (
    <ListRow
      testID="stopwatch-run"
      leading={isDual ? <IconBadge icon="people" color="jumps" /> : <IconBadge icon="stopwatch" />}
      title={formatRunTitle(run)}
      subtitle={formatRunStart(run)}
      trailing={
        <Stack $align="flex-end">
          {run.lanes.map((lane) => (
            <Text key={lane.laneNumber} variant="heading" isNumeric>
              {formatLaneTotal(lane)}
            </Text>
          ))}
        </Stack>
      }
      onPress={() => openSheet(<RunSheet initialRun={run} />)}
    />
  );
}

export function StopwatchHistoryScreen() {
  const navigation = useNavigation();
  const runs = useCollection('stopwatchRuns');

  return (
    <Screen title={t('timers.history.title')} isScrollable={false}>
      <VirtualList
        testID="stopwatch-runs"
        sections={[
          {
            key: 'runs',
            title: t('timers.history.count', { runCount: runs.length, max: MAX_RUN_COUNT }),
            data: [...runs].reverse(),
          },
        ]}
        renderRow={(run) => <RunRow run={run} />}
        emptyState={
          <EmptyState
            icon="time"
            title={t('timers.history.empty.title')}
            message={t('timers.history.empty.message', { max: MAX_RUN_COUNT })}
            action={{ label: t('timers.history.empty.action'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
