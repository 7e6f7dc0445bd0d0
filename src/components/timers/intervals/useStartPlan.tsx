import { useNavigation } from '@react-navigation/native';
import { findPhase } from '../../../domain/timers/phases';
import type { IntervalPlan } from '../../../domain/timers/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { ConfirmSheet } from '../../sheets/ConfirmSheet';

export const TAB_BY_PLAN_KIND = { repeat: 'RepeatTimer', circuit: 'CircuitTimer' } as const;

/** Returns a function that starts `plan` and opens its tab. It asks before replacing a run. */
export function useStartPlan(): (plan: IntervalPlan) => void {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { collections, timerClock } = useStores();

  function startPlan(plan: IntervalPlan) {
    const checkpoint = timerClock.createRunningCheckpoint(0);
    collections.intervalRun.update(() => ({ plan, checkpoint }));
    navigation.navigate('Timers', { screen: TAB_BY_PLAN_KIND[plan.kind] });
  }

  return (plan) => {
    const run = collections.intervalRun.getState().value;
    if (!run || !findPhase(run.plan, timerClock.getElapsedMs(run.checkpoint))) {
      startPlan(plan);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={t(`timers.${run.plan.kind}.replaceTitle`)}
        message={t('timers.run.replaceMessage')}
        confirmLabel={t('timers.run.replaceConfirm')}
        onConfirm={() => startPlan(plan)}
      />,
    );
  };
}
