import { calculateAge, type CalendarDate } from '../dates';
import type { Discipline, Sex } from '../events/types';

export const MIN_GRADING_AGE = 30;
export const MAX_GRADING_AGE = 100;

export type AgeGrading = { age: number; editionId: string };

export type Edition = {
  id: string;
  name: string;
  minAge: number;
  ageStep: number;
  /** Maps an event's formula id to the formula id that this edition's factors were built for. */
  formulaOverrides: Partial<Record<string, string>>;
  factors: Record<Sex, Partial<Record<string, (number | null)[]>>>;
};

export function isGradingAge(age: number): boolean {
  return Number.isInteger(age) && age >= MIN_GRADING_AGE && age <= MAX_GRADING_AGE;
}

/** Returns null without `dateOfBirth`, or if the age on `date` is outside the grading range. */
export function findGradingAge(
  dateOfBirth: CalendarDate | null,
  date: CalendarDate,
): number | null {
  const age = dateOfBirth === null ? null : calculateAge(dateOfBirth, date);
  return age !== null && isGradingAge(age) ? age : null;
}

/** Returns null if `edition` publishes no factor for `discipline`, `sex` and `age`. */
export function findAgeFactor(
  edition: Edition,
  discipline: Discipline,
  sex: Sex,
  age: number,
): number | null {
  if (discipline.ageFactorId === undefined) return null;
  const ageIndex = Math.floor((age - edition.minAge) / edition.ageStep);
  return edition.factors[sex][discipline.ageFactorId]?.[ageIndex] ?? null;
}
