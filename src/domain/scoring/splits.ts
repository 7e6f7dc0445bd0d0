import range from 'lodash/range';
import type { Venue } from '../events/types';
import type { Mark } from '../marks/types';

export const LAP_DISTANCES_M: Record<Venue, number> = { outdoor: 400, indoor: 200 };
export const SPLIT_INTERVALS_M = [100, 200, 400];

export type Race = { time: Mark; distanceM: number };
export type Split = { distanceM: number; splitTime: Mark; cumulativeTime: Mark };

/** Returns the time at `distanceM` when `race` is run at an even pace. */
export function getTimeAt(distanceM: number, race: Race): Mark {
  return Math.round((race.time * distanceM) / race.distanceM);
}

/** Subtracts rounded cumulative times, so splits sum exactly. A partial interval comes first. */
export function calculateSplits(race: Race, intervalM: number): Split[] {
  const firstDistanceM = race.distanceM % intervalM || intervalM;
  return range(firstDistanceM, race.distanceM + 1, intervalM).map((distanceM) => {
    const cumulativeTime = getTimeAt(distanceM, race);
    const previousTime = getTimeAt(Math.max(0, distanceM - intervalM), race);
    return { distanceM, cumulativeTime, splitTime: cumulativeTime - previousTime };
  });
}
