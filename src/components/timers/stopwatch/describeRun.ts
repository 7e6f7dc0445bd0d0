import { format } from 'date-fns/format';
import sum from 'lodash/sum';
import { formatStopwatchTime, listLaps } from '../../../domain/timers/stopwatch';
import type { LaneLaps, StopwatchRun } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';

/** Formats the start of `run` as "12 Jun 2026, 18:05". */
export function formatRunStart({ startedAt }: StopwatchRun): string {
  return format(startedAt, 'd MMM yyyy, HH:mm');
}

/** Returns the name of `run`, or else "4 laps" or "Dual · 4 laps". */
export function formatRunTitle({ name, lanes }: StopwatchRun): string {
  const count = Math.max(...lanes.map(({ lapsMs }) => lapsMs.length));
  const mode = lanes.length > 1 && t('timers.stopwatch.dual');
  return name || joinDetails(mode, t('timers.stopwatch.lapCount', { count }));
}

export function formatLaneTotal({ lapsMs }: LaneLaps): string {
  return formatStopwatchTime(sum(lapsMs));
}

function formatLaneText(lane: LaneLaps, isDual: boolean): string {
  const { laneNumber, lapsMs } = lane;
  const heading = isDual ? t('timers.stopwatch.lane', { laneNumber }) : t('timers.stopwatch.total');
  const lapLines = listLaps(lapsMs).map(({ lapNumber, lapMs, totalMs }) =>
    t('timers.history.lapLine', {
      lapNumber,
      time: formatStopwatchTime(lapMs),
      total: formatStopwatchTime(totalMs),
    }),
  );
  return [`${heading}: ${formatLaneTotal(lane)}`, ...lapLines].join('\n');
}

/** Formats `run` as a message to share. */
export function formatRunText(run: StopwatchRun): string {
  return [
    joinDetails(formatRunTitle(run), formatRunStart(run)),
    ...run.lanes.map((lane) => formatLaneText(lane, run.lanes.length > 1)),
  ].join('\n\n');
}
