import { isRunning } from '../../../domain/timers/checkpoint';
import type { StopwatchLane } from '../../../domain/timers/types';
import { t } from '../../../i18n';

export function formatLaneStatus(lane: StopwatchLane): string {
  const lapCount = lane.lapsMs.length;
  if (isRunning(lane)) return t('timers.stopwatch.lapNumber', { lapNumber: lapCount + 1 });
  return t(lapCount > 0 ? 'timers.stopwatch.stopped' : 'timers.stopwatch.ready');
}
