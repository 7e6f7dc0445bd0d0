import type { DisciplineKind } from '../events/types';
import { isMeasured, type Mark, type MarkEntry } from './types';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatHundredths(hundredths: number): string {
  return `${Math.floor(hundredths / 100)}.${padTwoDigits(hundredths % 100)}`;
}

/** Formats `centiseconds` as ss.hh, m:ss.hh or h:mm:ss.hh. */
export function formatTime(centiseconds: number): string {
  const minutes = Math.floor(centiseconds / 6000);
  if (minutes === 0) return formatHundredths(centiseconds);

  const secondsText = formatHundredths(centiseconds % 6000).padStart(5, '0');
  if (minutes < 60) return `${minutes}:${secondsText}`;
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${secondsText}`;
}

export function roundUpToTenth(mark: Mark): Mark {
  return Math.ceil(mark / 10) * 10;
}

/** A hand time is shown in tenths with the suffix "h", as in official results. */
export function formatMark(mark: Mark, kind: DisciplineKind, isHandTimed = false): string {
  if (kind !== 'track') return formatHundredths(mark);
  return isHandTimed ? `${formatTime(roundUpToTenth(mark)).slice(0, -1)}h` : formatTime(mark);
}

export function formatEntry(entry: MarkEntry, kind: DisciplineKind): string {
  return isMeasured(entry) ? formatMark(entry.mark, kind, entry.isHandTimed) : entry.markStatus;
}

/** Formats a points difference with its sign: "+12", "+0" or "−45". */
export function formatDelta(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}
