import ageGroupsJson from './json/age-groups.json';

/** Every `ageGroup` of an event, youngest first within each country. */
export const ageGroups = [...ageGroupsJson.youth, ...ageGroupsJson.adult];

/** True if `ageGroup` competes as boys and girls instead of men and women. */
export function isYouthAgeGroup(ageGroup: string): boolean {
  return ageGroupsJson.youth.includes(ageGroup);
}
