import round from 'lodash/round';
import type { Equipment } from '../domain/events/equipment';
import type { UnitSystem } from '../domain/profile';
import type { ScoringParameters } from '../domain/scoring/scoreMark';
import { KILOGRAMS_PER_POUND, METRES_PER_INCH } from '../domain/units';
import { t } from '.';

export function formatWeight(weightKg: number, units: UnitSystem): string {
  if (units === 'imperial') {
    return t('marks.units.lb', { value: round(weightKg / KILOGRAMS_PER_POUND, 1) });
  }
  return weightKg < 1
    ? t('marks.units.g', { value: Math.round(weightKg * 1000) })
    : t('marks.units.kg', { value: round(weightKg, 2) });
}

export function formatHurdleHeight(heightM: number, units: UnitSystem): string {
  return units === 'imperial'
    ? t('marks.units.inches', { value: Math.round(heightM / METRES_PER_INCH) })
    : t('marks.units.cm', { value: round(heightM * 100, 1) });
}

/** Formats the weight or height of `equipment`. */
export function formatEquipment(equipment: Equipment, units: UnitSystem): string {
  switch (equipment.kind) {
    case 'label':
      return equipment.label;
    case 'implement':
      return formatWeight(equipment.weightKg, units);
    case 'hurdles':
    case 'steeplechase':
      return formatHurdleHeight(equipment.heightM, units);
    case 'ultraweight': {
      // The row's name already gives the weight in pounds.
      const weight = formatWeight(equipment.weightLb * KILOGRAMS_PER_POUND, 'metric');
      return equipment.isConfirmed ? weight : t('marks.unconfirmedWeight', { weight });
    }
  }
}

/** Returns the discipline's name, adjusted to the masters race distance or the ultraweight. */
export function formatRowName({
  discipline,
  equipment,
}: Pick<ScoringParameters, 'discipline' | 'equipment'>): string {
  switch (equipment?.kind) {
    case 'hurdles':
      return t('marks.hurdleRace', { distanceM: equipment.distanceM });
    case 'steeplechase':
      return t('marks.steeplechaseRace', { distanceM: equipment.distanceM });
    case 'ultraweight':
      return t('marks.ultraweight', { weightLb: equipment.weightLb });
    default:
      return discipline.name;
  }
}
