import type { Discipline } from '../events/types';

const MIN_DISTANCE_DIGIT_COUNT = 3;

/** Matches input that has no separator and at least one non-zero digit. */
function isDigitInput(text: string): boolean {
  return /^0*[1-9]\d*$/.test(text);
}

/** Splits `digits` into [h, mm, ss] from the right, omitting empty fields. */
export function splitClockFields(digits: string): string[] {
  return [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)].filter(Boolean);
}

export function sumClockSeconds(clockFields: string[]): number {
  return clockFields.reduce((seconds, field) => seconds * 60 + Number(field), 0);
}

/** Input is complete when no further digit can give a plausible mark. */
export function isCompleteInput(text: string, discipline: Discipline): boolean {
  if (!isDigitInput(text)) return false;
  if (discipline.kind !== 'track') return Number(text) * 10 > discipline.plausibleMax;

  const seconds = sumClockSeconds(splitClockFields(text.slice(0, -2)));
  return seconds * 100 + Number(text.slice(-2)) >= discipline.plausibleMin;
}

function padDigits(digits: string, discipline: Discipline): string {
  if (isCompleteInput(digits, discipline)) return digits;
  if (discipline.kind !== 'track') return digits.padEnd(MIN_DISTANCE_DIGIT_COUNT, '0');
  return padDigits(`${digits}0`, discipline);
}

export type ExpandedInput = { typedText: string; paddingText: string };

/**
 * Adds the separators and trailing zeros that digit input implies: "43" in the 1500 m expands to
 * `typedText` "4:3" and `paddingText` "0.00". Any other `text` is returned unchanged.
 */
export function expandInput(text: string, discipline: Discipline): ExpandedInput {
  if (!isDigitInput(text)) return { typedText: text, paddingText: '' };

  const digits = padDigits(text, discipline);
  const wholeDigits = digits.slice(0, -2) || '0';
  const wholeText =
    discipline.kind === 'track' ? splitClockFields(wholeDigits).join(':') : wholeDigits;
  const fullText = `${wholeText}.${digits.slice(-2)}`;

  const paddingPattern = new RegExp(`([.:]?0){${digits.length - text.length}}$`);
  const paddingIndex = fullText.search(paddingPattern);
  return { typedText: fullText.slice(0, paddingIndex), paddingText: fullText.slice(paddingIndex) };
}
