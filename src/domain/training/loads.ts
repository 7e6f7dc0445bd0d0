import round from 'lodash/round';
import type { UnitSystem } from '../profile';
import { KILOGRAMS_PER_POUND } from '../units';

const KILOGRAMS_PER_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: KILOGRAMS_PER_POUND };

/** Keeps four decimals, enough for `fromKilograms` to restore any `load` with two. */
export function toKilograms(load: number, units: UnitSystem): number {
  return round(load * KILOGRAMS_PER_UNIT[units], 4);
}

export function fromKilograms(loadKg: number, units: UnitSystem): number {
  return round(loadKg / KILOGRAMS_PER_UNIT[units], 2);
}
