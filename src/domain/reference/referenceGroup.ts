import range from 'lodash/range';
import { calculateAge, parseCalendarDate, type CalendarDate } from '../dates';
import { MIN_MASTERS_AGE, type EquipmentAge } from '../events/equipment';
import type { Sex } from '../events/types';

export type ReferenceGroup = { sex: Sex; age: EquipmentAge };

/** No specification changes above this age, so the last group has no upper bound. */
export const MAX_REFERENCE_AGE = 80;
export const MASTERS_AGE_STEP = 5;

const MASTERS_AGES = range(MIN_MASTERS_AGE, MAX_REFERENCE_AGE + 1, MASTERS_AGE_STEP);

/** Youngest first. A masters group is identified by its lowest age. */
export const REFERENCE_AGES: EquipmentAge[] = ['U18', 'U20', 'Senior', ...MASTERS_AGES];

/**
 * Returns the element of `REFERENCE_AGES` for an athlete. A masters group follows the age on
 * `date`; U18 and U20 follow the age on 31 December of that year.
 */
export function getReferenceAge(
  dateOfBirth: CalendarDate | null,
  date: CalendarDate,
): EquipmentAge {
  if (dateOfBirth === null) return 'Senior';

  const ageAtYearEnd =
    parseCalendarDate(date).getFullYear() - parseCalendarDate(dateOfBirth).getFullYear();
  if (ageAtYearEnd < 18) return 'U18';
  if (ageAtYearEnd < 20) return 'U20';

  const age = calculateAge(dateOfBirth, date);
  return MASTERS_AGES.findLast((minAge) => age >= minAge) ?? 'Senior';
}
