import { useTranslation } from 'react-i18next';
import { isRunning } from '../../../domain/timers/checkpoint';
import type { Stopwatch } from '../../../domain/timers/types';
import { Button } from '../../common/Button';
import { TouchDownButton } from './TouchDownButton';
import { useStopwatchActions } from './useStopwatchActions';

/** Starts, then stops, then resets both lanes of a dual `stopwatch`. */
export function BothLanesButton({ stopwatch }: { stopwatch: Stopwatch }) {
  const { t } = useTranslation();
  const { startLanes, stopLanes, resetStopwatch } = useStopwatchActions();

  if (!stopwatch.run) {
    return (
      <TouchDownButton
        testID="stopwatch-both"
        label={t('timers.stopwatch.startBoth')}
        onTouchDown={() => startLanes([1, 2])}
      />
    );
  }
  if (stopwatch.lanes.some(isRunning)) {
    return (
      <TouchDownButton
        testID="stopwatch-both"
        variant="secondary"
        label={t('timers.stopwatch.stopBoth')}
        onTouchDown={() => stopLanes([1, 2])}
      />
    );
  }
  return (
    <Button
      testID="stopwatch-reset"
      variant="secondary"
      label={t('timers.stopwatch.reset')}
      onPress={() => resetStopwatch(true)}
    />
  );
}
