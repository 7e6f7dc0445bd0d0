import type { CalendarDate } from '../dates';
import { OPEN_AGE_GROUPS, type EquipmentAge } from '../events/equipment';
import type { Sex } from '../events/types';
import { findAthleteAgeGroup, isMastersGroup, MASTERS_AGE_GROUPS } from '../records/ageGroups';

export type ReferenceGroup = { sex: Sex; age: EquipmentAge };

/** No specification changes above this age, so the last group has no upper bound. */
export const MAX_REFERENCE_AGE = 80;

/** Youngest first. A masters group is identified by its lowest age. */
export const REFERENCE_AGES: EquipmentAge[] = [
  ...OPEN_AGE_GROUPS,
  ...MASTERS_AGE_GROUPS.filter((minAge) => minAge <= MAX_REFERENCE_AGE),
];

/** Returns the athlete's element of `REFERENCE_AGES`, or the senior group without `dateOfBirth`. */
export function getReferenceAge(
  dateOfBirth: CalendarDate | null,
  date: CalendarDate,
): EquipmentAge {
  const ageGroup = findAthleteAgeGroup(dateOfBirth, date) ?? 'Senior';
  return isMastersGroup(ageGroup) ? Math.min(ageGroup, MAX_REFERENCE_AGE) : ageGroup;
}
