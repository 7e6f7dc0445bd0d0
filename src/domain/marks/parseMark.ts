import type { Discipline } from '../events/types';
import { expandInput, splitClockFields, sumClockSeconds } from './digitInput';
import type { Mark } from './types';

/** The length of "1:02:03.456". */
export const MAX_INPUT_LENGTH = 11;

export type MarkError = 'malformed' | 'seconds-overflow' | 'minutes-overflow';

export type ParsedMark =
  { kind: 'blank' } | { kind: 'mark'; mark: Mark } | { kind: 'error'; error: MarkError };

const MALFORMED: ParsedMark = { kind: 'error', error: 'malformed' };

function toParsedMark(hundredths: number): ParsedMark {
  return hundredths === 0 ? { kind: 'blank' } : { kind: 'mark', mark: hundredths };
}

function truncateToHundredths(decimals: string): number {
  return Number(decimals.padEnd(2, '0').slice(0, 2));
}

function parseDistance(text: string): ParsedMark {
  if (!/^\d*\.?\d*$/.test(text)) return MALFORMED;
  const [metres = '', decimals = ''] = text.split('.');
  return toParsedMark(Number(metres) * 100 + truncateToHundredths(decimals));
}

/** Rewrites a time typed without colons: "436.11", "4.36.11" and, in a distance race, "4.36". */
function restoreColons(text: string, discipline: Discipline): string {
  if (!/^\d*\.\d*$/.test(text)) return text.replace(/\.(?=.*\.)/g, ':');

  const [whole = '', decimals = ''] = text.split('.');
  if (whole.length > 2) return `${splitClockFields(whole).join(':')}.${decimals}`;

  const isMinutes =
    discipline.group === 'distance' && Number(whole) * 100 < discipline.plausibleMin;
  return isMinutes ? `${whole}:${decimals}` : text;
}

function parseTime(text: string): ParsedMark {
  if (!/^\d*(:\d{0,2}){0,2}(\.\d*)?$/.test(text)) return MALFORMED;

  const [clockText = '', decimals = ''] = text.split('.');
  const clockFields = clockText.split(':');
  if (clockFields.length > 1 && Number(clockFields.at(-1)) >= 60) {
    return { kind: 'error', error: 'seconds-overflow' };
  }
  if (clockFields.length > 2 && Number(clockFields.at(-2)) >= 60) {
    return { kind: 'error', error: 'minutes-overflow' };
  }

  const roundingIncrement = Number(decimals.slice(2)) > 0 ? 1 : 0;
  return toParsedMark(
    sumClockSeconds(clockFields) * 100 + truncateToHundredths(decimals) + roundingIncrement,
  );
}

/** Parses typed or published text. A third decimal rounds a time up and a distance down. */
export function parseMark(input: string, discipline: Discipline): ParsedMark {
  const text = input.trim().replaceAll(',', '.');
  if (text.length > MAX_INPUT_LENGTH) return MALFORMED;

  const { typedText, paddingText } = expandInput(text, discipline);
  const fullText = typedText + paddingText;
  return discipline.kind === 'track'
    ? parseTime(restoreColons(fullText, discipline))
    : parseDistance(fullText);
}

export function isPlausibleMark(mark: Mark, discipline: Discipline): boolean {
  return mark >= discipline.plausibleMin && mark <= discipline.plausibleMax;
}
