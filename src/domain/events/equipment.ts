import type { DisciplineId, Sex } from './types';

export const MIN_MASTERS_AGE = 35;

export const OPEN_AGE_GROUPS = ['U18', 'U20', 'Senior'] as const;
type OpenAgeGroup = (typeof OPEN_AGE_GROUPS)[number];

/** Selects a specification: a named age group, or an age in years. */
export type EquipmentAge = OpenAgeGroup | number;

/** Inclusive; a null `maxAge` has no upper bound. */
type AgeRange = { minAge: number; maxAge: number | null };

export type SpecificationGroup = { sex: Sex } & (
  { ageGroup: OpenAgeGroup } | ({ ageGroup: 'Masters' } & AgeRange)
);

export type HurdleSpecification = SpecificationGroup & {
  disciplineId: DisciplineId;
  distanceM: number;
  heightM: number;
  startOffsetM: number;
  hurdleSpacingM: number;
  finishOffsetM: number;
  hurdleCount: number;
};

export type SteeplechaseSpecification = SpecificationGroup & {
  distanceM: number;
  heightM: number;
  hurdleCount: number;
  waterJumpCount: number;
};

export type ImplementSpecification = SpecificationGroup & {
  disciplineId: DisciplineId;
  weightKg: number;
};

export type UltraweightSpecification = AgeRange & {
  sex: Sex;
  weightsLb: number[];
  isConfirmed: boolean;
};

export type Specifications = {
  hurdles: HurdleSpecification[];
  steeplechase: SteeplechaseSpecification[];
  implements: ImplementSpecification[];
  ultraweights: UltraweightSpecification[];
};

/** The implement or barriers of one event row. */
export type Equipment =
  | { kind: 'implement'; weightKg: number }
  | { kind: 'hurdles' | 'steeplechase'; distanceM: number; heightM: number }
  | { kind: 'ultraweight'; weightLb: number; firstWeightLb: number; isConfirmed: boolean }
  | { kind: 'label'; label: string };

export function isInAgeRange(age: number, { minAge, maxAge }: AgeRange): boolean {
  return age >= minAge && (maxAge === null || age <= maxAge);
}

/** An `age` below `MIN_MASTERS_AGE` matches the senior group. */
export function isInGroup(group: SpecificationGroup, sex: Sex, age: EquipmentAge): boolean {
  if (group.sex !== sex) return false;
  if (typeof age !== 'number') return group.ageGroup === age;
  if (age < MIN_MASTERS_AGE) return group.ageGroup === 'Senior';
  return group.ageGroup === 'Masters' && isInAgeRange(age, group);
}
