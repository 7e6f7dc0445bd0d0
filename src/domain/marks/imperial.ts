import type { Discipline, DisciplineId } from '../events/types';
import type { UnitSystem } from '../profile';
import type { Mark, MeasuredEntry } from './types';

export const INCHES_PER_FOOT = 12;
export const QUARTER_GLYPHS = ['', '¼', '½', '¾'] as const;

const MICROMETRES_PER_CENTIMETRE = 10_000;
const MICROMETRES_PER_INCH = 25_400;

const VERTICAL_JUMP_IDS = ['high-jump', 'pole-vault'];
const LONG_THROW_IDS = [
  'discus',
  'hammer',
  'javelin',
  'ball-throw',
  'vortex-throw',
  'javelin-ball-throw',
];

function getStepInches(disciplineId: DisciplineId): number {
  return LONG_THROW_IDS.includes(disciplineId) ? 1 : 0.25;
}

export function convertInchesToMark(inches: number): Mark {
  return Math.round((inches * MICROMETRES_PER_INCH) / MICROMETRES_PER_CENTIMETRE);
}

/**
 * A metric mark is rounded down when measured, so the conversion first adds an allowance, then
 * rounds down to a quarter inch, or to a whole inch in the long throws.
 */
export function convertMarkToInches(mark: Mark, disciplineId: DisciplineId): number {
  const allowanceMicrometres = VERTICAL_JUMP_IDS.includes(disciplineId) ? 2000 : 4990;
  const stepInches = getStepInches(disciplineId);
  const micrometres = mark * MICROMETRES_PER_CENTIMETRE + allowanceMicrometres;
  return Math.floor(micrometres / (MICROMETRES_PER_INCH * stepInches)) * stepInches;
}

/** Rounds down to a quarter inch. */
export function splitInches(totalInches: number) {
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: Math.floor(totalInches % INCHES_PER_FOOT),
    quarterCount: Math.floor(totalInches * 4) % 4,
  };
}

/** Formats 78.75 as 6′ 6¾″. */
export function formatInches(totalInches: number): string {
  const { feet, inches, quarterCount } = splitInches(totalInches);
  return `${feet}′ ${inches}${QUARTER_GLYPHS[quarterCount]}″`;
}

export function getEntryInches(entry: MeasuredEntry, disciplineId: DisciplineId): number {
  return entry.enteredInches ?? convertMarkToInches(entry.mark, disciplineId);
}

/** In imperial `units`, rounds a required `mark` up to the feet and inches that still reach it. */
export function createRequiredEntry(
  mark: Mark,
  { id }: Discipline,
  units: UnitSystem,
): MeasuredEntry {
  if (units === 'metric') return { mark };
  const inches = convertMarkToInches(mark, id);
  const isSufficient = convertInchesToMark(inches) >= mark;
  return { mark, enteredInches: isSufficient ? inches : inches + getStepInches(id) };
}

/** Returns feet and inches for a field mark, if `units` is imperial or it was entered that way. */
export function findImperialText(
  entry: MeasuredEntry,
  discipline: Discipline,
  units: UnitSystem,
): string | null {
  const isImperial = units === 'imperial' || entry.enteredInches !== undefined;
  if (discipline.kind === 'track' || !isImperial) return null;
  return formatInches(getEntryInches(entry, discipline.id));
}

/** Like `findImperialText`, for a `mark` that must be reached; see `createRequiredEntry`. */
export function findRequiredImperialText(
  mark: Mark,
  discipline: Discipline,
  units: UnitSystem,
): string | null {
  return findImperialText(createRequiredEntry(mark, discipline, units), discipline, units);
}
