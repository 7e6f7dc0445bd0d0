import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';
import { getElement } from '../lists';
import { RUN_PATTERNS, type RunPattern } from './runPatterns';
import type { RecoveryType, SessionItem } from './types';

/** Both bounds are inclusive. */
export type NumberRange = { min: number; max: number };

export type RunRanges = Record<'totalDistanceM' | 'repCount' | 'repDistanceM', NumberRange>;

/** The recovery after a rep of up to `maxDistanceM`, in seconds. */
const RECOVERY_TIMES = [
  { maxDistanceM: 60, jog: 45, walk: 60, rest: 180 },
  { maxDistanceM: 120, jog: 45, walk: 90, rest: 300 },
  { maxDistanceM: 200, jog: 60, walk: 120, rest: 360 },
  { maxDistanceM: 400, jog: 90, walk: 180, rest: 480 },
  { maxDistanceM: 800, jog: 120, walk: 240, rest: 480 },
];
const LONG_REP_RECOVERY_TIMES = { jog: 180, walk: 240, rest: 480 };

/** Sets one bound of `range`, and moves the other if the two would cross. */
export function setBound(range: NumberRange, bound: keyof NumberRange, value: number): NumberRange {
  return bound === 'min'
    ? { min: value, max: Math.max(value, range.max) }
    : { min: Math.min(value, range.min), max: value };
}

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

function pickElement<T>(elements: T[], randomNumber: number): T {
  return getElement(elements, Math.floor(randomNumber * elements.length));
}

export function findRunPatterns(ranges: RunRanges): RunPattern[] {
  return RUN_PATTERNS.filter(
    ({ distancesM }) =>
      isInRange(distancesM.length, ranges.repCount) &&
      isInRange(sum(distancesM), ranges.totalDistanceM) &&
      distancesM.every((distanceM) => isInRange(distanceM, ranges.repDistanceM)),
  );
}

/**
 * Returns a random pattern inside `ranges`, or null if there is none. The shape is drawn first, so
 * that straight sets do not dominate. `previous` is returned only if nothing else fits.
 */
export function generateRunPattern(
  ranges: RunRanges,
  getRandomNumber: () => number,
  previous?: RunPattern,
): RunPattern | null {
  const patterns = findRunPatterns(ranges);
  if (patterns.length <= 1) return patterns[0] ?? null;

  const candidates = patterns.filter((pattern) => pattern !== previous);
  const shapeGroup = pickElement(Object.values(groupBy(candidates, 'shape')), getRandomNumber());
  return pickElement(shapeGroup, getRandomNumber());
}

function createRunItem(reps: number, distanceM: number, recoveryType: RecoveryType): SessionItem {
  const recoveryTimes =
    RECOVERY_TIMES.find(({ maxDistanceM }) => distanceM <= maxDistanceM) ?? LONG_REP_RECOVERY_TIMES;
  return { label: '', reps, distanceM, restS: recoveryTimes[recoveryType], recoveryType };
}

/** A straight set becomes one item; a ladder or pyramid becomes one item per rep. */
export function createRunItems(
  { shape, distancesM }: RunPattern,
  recoveryType: RecoveryType,
): SessionItem[] {
  return shape === 'straight'
    ? [createRunItem(distancesM.length, getElement(distancesM, 0), recoveryType)]
    : distancesM.map((distanceM) => createRunItem(1, distanceM, recoveryType));
}
