import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { getElement } from '../lists';
import type { Mark } from '../marks/types';
import { MIN_SPLIT_COUNT } from './limits';
import type { RunSplit } from './types';

/** A pace is the time, in centiseconds, to cover `paceDistanceM`. */
export type RunAnalysis = {
  /** The most frequent split distance; the shortest if several are equally frequent. */
  paceDistanceM: number;
  paces: Mark[];
  /** Total time over total distance, so longer splits weigh more. */
  meanPace: Mark;
  /** Positive if the last split's pace is slower than the first's. */
  fadePercent: number;
  fastestIndex: number;
  slowestIndex: number;
  totalTime: Mark;
  totalDistanceM: number;
};

function findPaceDistance(splits: RunSplit[]): number {
  const counts = countBy(splits, 'distanceM');
  const ranked = orderBy(
    splits,
    [(split) => counts[split.distanceM], 'distanceM'],
    ['desc', 'asc'],
  );
  return getElement(ranked, 0).distanceM;
}

/** Returns null if `splits` has fewer than two elements. */
export function analyzeRun(splits: RunSplit[]): RunAnalysis | null {
  if (splits.length < MIN_SPLIT_COUNT) return null;

  const paceDistanceM = findPaceDistance(splits);
  const exactPaces = splits.map(({ time, distanceM }) => (time * paceDistanceM) / distanceM);
  const firstPace = getElement(exactPaces, 0);
  const lastPace = getElement(exactPaces, splits.length - 1);
  const totalTime = sumBy(splits, 'time');
  const totalDistanceM = sumBy(splits, 'distanceM');

  return {
    paceDistanceM,
    paces: exactPaces.map(Math.round),
    meanPace: Math.round((totalTime * paceDistanceM) / totalDistanceM),
    fadePercent: ((lastPace - firstPace) * 100) / firstPace,
    fastestIndex: exactPaces.indexOf(Math.min(...exactPaces)),
    slowestIndex: exactPaces.indexOf(Math.max(...exactPaces)),
    totalTime,
    totalDistanceM,
  };
}
