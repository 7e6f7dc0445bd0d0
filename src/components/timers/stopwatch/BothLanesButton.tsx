import { isRunning } from '../../../domain/timers/checkpoint';
import type { Stopwatch } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { TouchDownButton } from './TouchDownButton';
import { useStopwatchActions } from './useStopwatchActions';

/** Starts, then stops, then resets both lanes of a dual `stopwatch`. */
export function BothLanesButton({ stopwatch }: { stopwatch: Stopwatch }) {
  const { startLanes, stopLanes, resetStopwatch } = useStopwatchActions();

  function getAction() {
    if (!stopwatch.run) {
      return { label: t('timers.stopwatch.startBoth'), onTouchDown: () => startLanes([1, 2]) };
    }
    return stopwatch.lanes.some(isRunning)
      ? { label: t('timers.stopwatch.stopBoth'), onTouchDown: () => stopLanes([1, 2]) }
      : { label: t('timers.stopwatch.reset'), onTouchDown: () => resetStopwatch(true) };
  }

  return (
    <TouchDownButton
      testID="stopwatch-both"
      variant={stopwatch.run ? 'secondary' : 'primary'}
      {...getAction()}
    />
  );
}
