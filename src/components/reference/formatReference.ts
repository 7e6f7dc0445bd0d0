import type { EquipmentAge } from '../../domain/events/equipment';
import { formatInches } from '../../domain/marks/imperial';
import type { UnitSystem } from '../../domain/profile';
import { MAX_REFERENCE_AGE, type ReferenceGroup } from '../../domain/reference/referenceGroup';
import { METRES_PER_INCH } from '../../domain/units';
import { t } from '../../i18n';

/** Formats a group as "U20", "W55" or "M80+". */
export function formatGroupName({ sex, age }: ReferenceGroup): string {
  if (typeof age !== 'number') return age;
  return t(`records.ageGroups.${sex}`, { age: age === MAX_REFERENCE_AGE ? `${age}+` : age });
}

/** Formats `age` as "U20", a five-year range such as "55–59", or "80+". */
export function formatAgeRange(age: EquipmentAge): string {
  if (typeof age !== 'number') return age;
  return age === MAX_REFERENCE_AGE ? `${age}+` : `${age}–${age + 4}`;
}

/** Imperial output is rounded to the nearest inch: 9.14 m is 30′ 0″. */
export function formatTrackDistance(distanceM: number, units: UnitSystem): string {
  return units === 'imperial'
    ? formatInches(Math.round(distanceM / METRES_PER_INCH))
    : t('marks.units.m', { value: distanceM });
}
