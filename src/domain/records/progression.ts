import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import { getYear } from '../dates';
import { findBestPerformance, type Comparator } from './performances';
import type { Performance } from './types';

export type Progression<T> = {
  seriesKey: string;
  /** The best of each year that has a performance, earliest first; never empty. */
  yearBests: T[];
  best: T;
};

/** Returns one progression per series in `performances`, the most recently contested first. */
export function calculateProgressions<T extends Performance>(
  performances: T[],
  comparator: Comparator,
): Progression<T>[] {
  const seriesByKey = groupBy(orderBy(performances, 'date', 'desc'), comparator.getSeriesKey);

  return Object.entries(seriesByKey).flatMap(([seriesKey, series]) => {
    const yearBests = Object.values(groupBy(series, ({ date }) => getYear(date))).flatMap(
      (yearSeries) => findBestPerformance(yearSeries, comparator) ?? [],
    );
    const best = findBestPerformance(yearBests, comparator);
    return best ? { seriesKey, yearBests: sortBy(yearBests, 'date'), best } : [];
  });
}
