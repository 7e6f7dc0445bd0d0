import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { isRunning } from '../../domain/timers/checkpoint';
import { formatElapsedTime, formatRemainingTime } from '../../domain/timers/duration';
import type { Checkpoint, IntervalRun, StopwatchLane } from '../../domain/timers/types';
import { useCollection } from '../../hooks/useCollection';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { IconBadge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { formatActivity, formatPlanName, formatRound } from '../timers/intervals/describePlan';
import { usePhase } from '../timers/intervals/usePhase';
import { TAB_BY_PLAN_KIND } from '../timers/intervals/useStartPlan';
import { formatLaneStatus } from '../timers/stopwatch/formatLaneStatus';
import { useElapsedMs } from '../timers/useElapsedMs';

const ICON_BY_PLAN_KIND = { repeat: 'repeat', circuit: 'barbell' } as const;

type DigitsProps = { checkpoint: Checkpoint; formatTime: (elapsedMs: number) => string };

function Digits({ checkpoint, formatTime }: DigitsProps) {
  const elapsedMs = useElapsedMs(checkpoint);
  return (
    <Text variant="stat" color={isRunning({ checkpoint }) ? 'accentText' : 'muted'} isNumeric>
      {formatTime(elapsedMs)}
    </Text>
  );
}

function TimerCard({
  checkpoint,
  formatTime,
  ...rowProps
}: DigitsProps & ComponentProps<typeof ListRow>) {
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        trailing={<Digits checkpoint={checkpoint} formatTime={formatTime} />}
      />
    </ListCard>
  );
}

function StopwatchCard({ lane, isDual }: { lane: StopwatchLane; isDual: boolean }) {
  const navigation = useNavigation();
  const { laneNumber, checkpoint } = lane;
  return (
    <TimerCard
      testID={`home-stopwatch-${laneNumber}`}
      leading={<IconBadge icon="stopwatch" />}
      title={t('timers.stopwatch.title')}
      subtitle={joinDetails(
        isDual && t('timers.stopwatch.lane', { laneNumber }),
        formatLaneStatus(lane),
      )}
      checkpoint={checkpoint}
      formatTime={formatElapsedTime}
      onPress={() => navigation.navigate('Timers', { screen: 'Stopwatch' })}
    />
  );
}

function IntervalRunCard({ run }: { run: IntervalRun }) {
  const navigation = useNavigation();
  const phase = usePhase(run);
  if (!phase) return null;

  const { plan, checkpoint } = run;
  const status = isRunning(run) ? formatActivity(plan, phase) : t('timers.paused');
  return (
    <TimerCard
      testID="home-interval-run"
      leading={<IconBadge icon={ICON_BY_PLAN_KIND[plan.kind]} />}
      title={formatPlanName(plan)}
      subtitle={joinDetails(status, formatRound(plan, phase))}
      checkpoint={checkpoint}
      formatTime={(elapsedMs) => formatRemainingTime(phase.endMs - elapsedMs)}
      onPress={() => navigation.navigate('Timers', { screen: TAB_BY_PLAN_KIND[plan.kind] })}
    />
  );
}

/** One card for each running stopwatch lane, and one for an unfinished repeat or circuit timer. */
export function RunningTimerCards() {
  const { lanes } = useCollection('stopwatch');
  const intervalRun = useCollection('intervalRun');
  return (
    <>
      {lanes.filter(isRunning).map((lane) => (
        <StopwatchCard key={lane.laneNumber} lane={lane} isDual={lanes.length > 1} />
      ))}
      {intervalRun && <IntervalRunCard run={intervalRun} />}
    </>
  );
}
