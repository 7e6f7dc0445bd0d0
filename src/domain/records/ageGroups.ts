import range from 'lodash/range';
import { calculateAge, getYear, type CalendarDate } from '../dates';
import { MIN_MASTERS_AGE, OPEN_AGE_GROUPS, type EquipmentAge } from '../events/equipment';
import type { CombinedEvent } from '../events/types';
import { MAX_GRADING_AGE } from '../scoring/ageGrading';
import type { AgeGroup } from './types';

const YEARS_PER_MASTERS_GROUP = 5;

export const MASTERS_AGE_GROUPS = range(
  MIN_MASTERS_AGE,
  MAX_GRADING_AGE + 1,
  YEARS_PER_MASTERS_GROUP,
);

export function isMastersGroup(ageGroup: AgeGroup | undefined): ageGroup is number {
  return typeof ageGroup === 'number';
}

/** Returns the masters group of an adult's `age`, or the senior group below it. */
export function getAdultAgeGroup(age: number): EquipmentAge {
  return MASTERS_AGE_GROUPS.findLast((minAge) => age >= minAge) ?? 'Senior';
}

/** U18 and U20 go by the age on 31 December; masters groups go by the age on `date`. */
export function findAthleteAgeGroup(
  dateOfBirth: CalendarDate | null,
  date: CalendarDate,
): EquipmentAge | undefined {
  if (dateOfBirth === null) return undefined;
  const yearEndAge = getYear(date) - getYear(dateOfBirth);
  if (yearEndAge < 18) return 'U18';
  if (yearEndAge < 20) return 'U20';
  return getAdultAgeGroup(calculateAge(dateOfBirth, date));
}

/** Returns `athleteGroup` if `event` admits it, and otherwise the group that `event` is for. */
export function getEventAgeGroup(event: CombinedEvent, athleteGroup?: EquipmentAge): AgeGroup {
  if (event.ageGradable && isMastersGroup(athleteGroup)) return athleteGroup;

  // A national event can name several groups: "U18/U20/Senior".
  const namedGroups = OPEN_AGE_GROUPS.filter((group) => event.ageGroup.includes(group));
  const oldestGroup = event.ageGradable ? 'Senior' : (namedGroups.at(-1) ?? null);
  return namedGroups.find((group) => group === athleteGroup) ?? oldestGroup;
}
