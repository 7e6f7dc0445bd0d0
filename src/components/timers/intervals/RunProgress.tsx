import times from 'lodash/times';
import { formatElapsedTime, formatRemainingTime } from '../../../domain/timers/duration';
import {
  findPhase,
  getItemCount,
  getPlanDurationMs,
  LEAD_IN_MS,
  type Phase,
} from '../../../domain/timers/phases';
import type { IntervalPlan, IntervalRun } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { IconBadge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SegmentBar } from '../../common/SegmentBar';
import { StatRow } from '../../common/StatRow';
import { useElapsedMs } from '../useElapsedMs';
import { formatActivity, getStepColor } from './describePlan';

type RunProgressProps = { run: IntervalRun; phase: Phase };

function RunStats({ run: { plan, checkpoint }, phase }: RunProgressProps) {
  const elapsedMs = Math.max(0, useElapsedMs(checkpoint) - LEAD_IN_MS);
  const remainingMs = getPlanDurationMs(plan) - elapsedMs;
  return (
    <StatRow
      stats={[
        { label: t(`timers.${plan.kind}.item`), value: `${phase.index + 1}/${getItemCount(plan)}` },
        { label: t('timers.run.elapsed'), value: formatElapsedTime(elapsedMs) },
        {
          label: t('timers.run.left'),
          value: formatRemainingTime(remainingMs),
          testID: 'run-left',
        },
      ]}
    />
  );
}

function NextPhaseRow({ plan, phase }: { plan: IntervalPlan; phase: Phase }) {
  const nextPhase = findPhase(plan, phase.endMs);
  if (!nextPhase) {
    return (
      <ListRow
        leading={<IconBadge icon="flag" color="positive" />}
        title={t('timers.run.last')}
        subtitle={t('timers.run.thenFinish')}
      />
    );
  }

  const laterPhase = findPhase(plan, nextPhase.endMs);
  return (
    <ListRow
      testID="run-next"
      leading={<IconBadge icon="play-skip-forward" color={getStepColor(nextPhase)} />}
      title={joinDetails(
        t('timers.run.next', { activity: formatActivity(plan, nextPhase) }),
        formatRemainingTime(nextPhase.durationMs),
      )}
      subtitle={
        laterPhase
          ? t('timers.run.then', { activity: formatActivity(plan, laterPhase) })
          : t('timers.run.thenFinish')
      }
      subtitleLineCount={1}
    />
  );
}

/** The position of `phase` within its round and within the whole run, and what follows it. */
export function RunProgress({ run, phase }: RunProgressProps) {
  const reachedCount = phase.kind === 'ready' ? 0 : phase.index + 1;
  return (
    <>
      <SegmentBar
        colors={times(getItemCount(run.plan), (index) =>
          index < reachedCount ? 'accent' : 'raised',
        )}
      />
      <Card>
        <RunStats run={run} phase={phase} />
      </Card>
      <ListCard>
        <NextPhaseRow plan={run.plan} phase={phase} />
      </ListCard>
    </>
  );
}
