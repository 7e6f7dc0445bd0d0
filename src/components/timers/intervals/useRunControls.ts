import { createStoppedCheckpoint, isRunning } from '../../../domain/timers/checkpoint';
import { findPhase } from '../../../domain/timers/phases';
import type { IntervalRun } from '../../../domain/timers/types';
import { useShowToast } from '../../../hooks/useShowToast';
import { useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';

export function useRunControls(run: IntervalRun) {
  const { collections, timerClock } = useStores();
  const showToast = useShowToast();
  const store = collections.intervalRun;

  function setCheckpoint(elapsedMs: number, shouldRun: boolean) {
    const checkpoint = shouldRun
      ? timerClock.createRunningCheckpoint(elapsedMs)
      : createStoppedCheckpoint(elapsedMs);
    store.update(() => ({ ...run, checkpoint }));
  }

  function togglePause() {
    setCheckpoint(timerClock.getElapsedMs(run.checkpoint), !isRunning(run));
  }

  function skipPhase() {
    const phase = findPhase(run.plan, timerClock.getElapsedMs(run.checkpoint));
    if (phase) setCheckpoint(phase.endMs, isRunning(run));
  }

  function endRun() {
    store.update(() => null);
    showToast({
      message: t(`timers.${run.plan.kind}.ended`),
      onUndo: () => store.update((laterRun) => laterRun ?? run),
    });
  }

  return { togglePause, skipPhase, endRun };
}
