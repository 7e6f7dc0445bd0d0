import { splitClockFields, sumClockSeconds } from '../marks/digitInput';

/** 99:59, the longest duration that four digits can express. */
export const MAX_DURATION_S = 5999;

/** Formats the whole number `durationS` as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutesText = String(Math.floor(durationS / 60) % 60);
  const secondsText = String(durationS % 60).padStart(2, '0');
  return hours === 0
    ? `${minutesText}:${secondsText}`
    : `${hours}:${minutesText.padStart(2, '0')}:${secondsText}`;
}

/** Fills m:ss from the right: "130" is displayed as "1:30". */
export function formatDurationDigits(digits: string): string {
  return splitClockFields(digits.padStart(3, '0')).join(':');
}

/** Reads both "130" and "90" as 90 s. Returns null if 60 or more seconds follow minutes. */
export function parseDurationDigits(digits: string): number | null {
  const fields = splitClockFields(digits);
  const hasInvalidSeconds = fields.length > 1 && Number(fields.at(-1)) >= 60;
  return hasInvalidSeconds ? null : sumClockSeconds(fields);
}

/** Rounds `elapsedMs` down, as a clock does. */
export function formatElapsedTime(elapsedMs: number): string {
  return formatDuration(Math.floor(Math.max(0, elapsedMs) / 1000));
}

/** Rounds `remainingMs` up, so that 0:00 appears only when no time is left. */
export function formatRemainingTime(remainingMs: number): string {
  return formatDuration(Math.ceil(Math.max(0, remainingMs) / 1000));
}
