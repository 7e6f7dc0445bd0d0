import sortBy from 'lodash/sortBy';
import { isInAgeRange, isInGroup, type SpecificationGroup } from '../domain/events/equipment';
import type { CombinedEvent, Sex } from '../domain/events/types';
import type { ReferenceGroup } from '../domain/reference/referenceGroup';
import { specifications } from './equipment';
import { getEvent } from './events';
import referenceJson from './json/reference.json';

export type Rule = { id: string; title: string; figure?: string; text: string };

export const ruleEdition = referenceJson.ruleEdition;
export const ruleSections: { title: string; rules: Rule[] }[] = referenceJson.ruleSections;

export const INDOOR_HURDLES_ID = '60m-hurdles';

function filterByGroup<T extends SpecificationGroup>(records: T[], { sex, age }: ReferenceGroup) {
  return records.filter((record) => isInGroup(record, sex, age));
}

/** Lists the sprint hurdles, outdoor before indoor, then the long hurdles. */
export function listHurdleRaces(group: ReferenceGroup) {
  return sortBy(filterByGroup(specifications.hurdles, group), [
    (race) => race.hurdleSpacingM,
    (race) => race.disciplineId === INDOOR_HURDLES_ID,
    (race) => race.distanceM,
  ]);
}

export function listSteeplechaseRaces(group: ReferenceGroup) {
  return filterByGroup(specifications.steeplechase, group);
}

export function listImplements(group: ReferenceGroup) {
  return filterByGroup(specifications.implements, group);
}

/** Returns null unless `age` is a masters group. */
export function findUltraweights({ sex, age }: ReferenceGroup) {
  if (typeof age !== 'number') return null;
  return (
    specifications.ultraweights.find((set) => set.sex === sex && isInAgeRange(age, set)) ?? null
  );
}

export function listMainEvents(sex: Sex): CombinedEvent[] {
  return referenceJson.mainEventIds.map(getEvent).filter((event) => event.sex === sex);
}
