import sortBy from 'lodash/sortBy';
import { addCalendarDays, type CalendarDate } from '../dates';
import type { Medication } from './types';

const DECLARATION_DAY_COUNT = 7;

export const MEDICATION_STATUSES = ['current', 'planned', 'finished'] as const;

export function getMedicationStatus({ startDate, endDate }: Medication, today: CalendarDate) {
  if (startDate > today) return 'planned';
  return endDate !== null && endDate < today ? 'finished' : 'current';
}

/** What a doping control form asks for. Both dates are inclusive. */
export type Declaration = {
  startDate: CalendarDate;
  endDate: CalendarDate;
  medications: Medication[];
};

/** Covers `today` and the seven days before it, so that no dose of the last 168 hours is missed. */
export function createDeclaration(medications: Medication[], today: CalendarDate): Declaration {
  const firstDate = addCalendarDays(today, -DECLARATION_DAY_COUNT);
  const taken = medications.filter(
    ({ startDate, endDate }) => startDate <= today && (endDate === null || endDate >= firstDate),
  );
  return {
    startDate: firstDate,
    endDate: today,
    medications: sortBy(taken, ['kind', ({ name }) => name.toLowerCase()]),
  };
}
