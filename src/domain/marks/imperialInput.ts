import type { Discipline } from '../events/types';
import { convertInchesToMark, getEntryInches, INCHES_PER_FOOT, splitInches } from './imperial';
import type { MeasuredEntry } from './types';

export const IMPERIAL_FIELDS = ['feet', 'inches'] as const;
type ImperialField = (typeof IMPERIAL_FIELDS)[number];

const MAX_DIGIT_COUNT = 3;

export type ImperialInput = Record<ImperialField, string> & {
  quarterCount: number;
  activeField: ImperialField;
  /** What the next digit replaces instead of being appended. */
  selection: 'all' | 'field' | 'none';
};

export function createImperialInput(discipline: Discipline, entry?: MeasuredEntry): ImperialInput {
  const cursor = { activeField: 'feet', selection: 'all' } as const;
  if (!entry) return { ...cursor, feet: '', inches: '', quarterCount: 0 };

  const { feet, inches, quarterCount } = splitInches(getEntryInches(entry, discipline.id));
  return { ...cursor, feet: String(feet), inches: String(inches), quarterCount };
}

export function selectImperialField(input: ImperialInput, field: ImperialField): ImperialInput {
  return { ...input, activeField: field, selection: 'field' };
}

export function selectQuarterCount(input: ImperialInput, quarterCount: number): ImperialInput {
  return { ...input, quarterCount, selection: 'field' };
}

/** Activates the inches once a further digit would make the feet implausible. */
export function typeImperialDigit(
  input: ImperialInput,
  digit: string,
  discipline: Discipline,
): ImperialInput {
  const { activeField, selection } = input;
  const text = (selection === 'none' ? input[activeField] + digit : digit).slice(
    0,
    MAX_DIGIT_COUNT,
  );
  const baseInput = selection === 'all' ? createImperialInput(discipline) : input;
  const nextInput: ImperialInput = { ...baseInput, [activeField]: text, selection: 'none' };

  const areFeetComplete =
    activeField === 'feet' &&
    convertInchesToMark(Number(text) * 10 * INCHES_PER_FOOT) > discipline.plausibleMax;
  return areFeetComplete ? selectImperialField(nextInput, 'inches') : nextInput;
}

export function deleteImperialDigit(input: ImperialInput): ImperialInput {
  const activeField = input.inches === '' ? 'feet' : input.activeField;
  return {
    ...input,
    activeField,
    [activeField]: input[activeField].slice(0, -1),
    selection: 'none',
  };
}

/** Inches alone may be any number; after feet they must be under 12. */
export function hasInchesOverflow({ feet, inches }: ImperialInput): boolean {
  return Number(feet) > 0 && Number(inches) >= INCHES_PER_FOOT;
}

/**
 * Returns null for zero or invalid input. Unedited input returns `initialEntry`, because
 * converting a metric mark to inches and back can change it.
 */
export function parseImperialInput(
  input: ImperialInput,
  discipline: Discipline,
  initialEntry?: MeasuredEntry,
): MeasuredEntry | null {
  const enteredInches =
    Number(input.feet) * INCHES_PER_FOOT + Number(input.inches) + input.quarterCount / 4;
  if (enteredInches === 0 || hasInchesOverflow(input)) return null;
  if (initialEntry && enteredInches === getEntryInches(initialEntry, discipline.id)) {
    return initialEntry;
  }
  return { mark: convertInchesToMark(enteredInches), enteredInches };
}
