import {
  isInAgeRange,
  isInGroup,
  type Equipment,
  type EquipmentAge,
  type SpecificationGroup,
  type Specifications,
} from '../domain/events/equipment';
import type { CombinedEvent, DisciplineId, Sex } from '../domain/events/types';
import { getElement } from '../domain/lists';
import specificationsJson from './json/specifications.json';

export const specifications = specificationsJson as Specifications;

function findSteeplechase(sex: Sex, age: EquipmentAge): Equipment | null {
  // Women's age factors are for 3000 m at every age, so women keep the senior race.
  const groupAge = sex === 'F' && typeof age === 'number' ? 'Senior' : age;
  const races = specifications.steeplechase.filter((race) => isInGroup(race, sex, groupAge));
  const race = races.find(({ distanceM }) => distanceM === 3000) ?? races[0];
  return race ? { kind: 'steeplechase', distanceM: race.distanceM, heightM: race.heightM } : null;
}

/** Returns null for a discipline without specified equipment. */
export function findEquipment(
  disciplineId: DisciplineId,
  sex: Sex,
  age: EquipmentAge,
): Equipment | null {
  if (disciplineId === '3000m-steeplechase') return findSteeplechase(sex, age);

  const isMatch = (specification: SpecificationGroup & { disciplineId: DisciplineId }) =>
    specification.disciplineId === disciplineId && isInGroup(specification, sex, age);

  const race = specifications.hurdles.find(isMatch);
  if (race) return { kind: 'hurdles', distanceM: race.distanceM, heightM: race.heightM };

  const implement = specifications.implements.find(isMatch);
  return implement ? { kind: 'implement', weightKg: implement.weightKg } : null;
}

function getUltraweight(rowIndex: number, sex: Sex, age: number): Equipment {
  const group = specifications.ultraweights.find(
    (candidate) => candidate.sex === sex && isInAgeRange(age, candidate),
  );
  if (!group) throw new Error(`No ultraweight group for sex ${sex} and age ${age}`);
  return {
    kind: 'ultraweight',
    weightLb: getElement(group.weightsLb, rowIndex),
    firstWeightLb: getElement(group.weightsLb, 0),
    isConfirmed: group.isConfirmed,
  };
}

/** Returns the equipment that a row displays. `gradingAge` is null when age grading is off. */
export function findRowEquipment(
  event: CombinedEvent,
  rowIndex: number,
  gradingAge: number | null,
): Equipment | null {
  const { disciplineId, equipmentLabel } = getElement(event.rows, rowIndex);
  if (equipmentLabel) return { kind: 'label', label: equipmentLabel };

  const isUltraweightEvent = event.rows.some((row) => row.disciplineId === 'ultraweight-1');
  if (isUltraweightEvent) return getUltraweight(rowIndex, event.sex, gradingAge ?? 0);

  return gradingAge === null ? null : findEquipment(disciplineId, event.sex, gradingAge);
}
