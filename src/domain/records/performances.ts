import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { getYear, type CalendarDate } from '../dates';
import { isTotal, type Performance } from './types';

/** Decides which performances are comparable and which is better; see `createComparator`. */
export type Comparator = {
  /** Equal for performances in the same discipline or event with the same equipment. */
  getSeriesKey: (performance: Performance) => string;
  /** Higher is better: points, centimetres, or negated centiseconds after hand time correction. */
  getRating: (performance: Performance) => number;
};

/** Returns the distinct years of `dates`, latest first. */
export function listYears(dates: CalendarDate[]): number[] {
  return sortBy(uniq(dates.map(getYear))).reverse();
}

/** Returns the event id of a total, or the discipline id of a mark. */
export function getSubjectId(performance: Performance): string {
  return isTotal(performance) ? performance.eventId : performance.disciplineId;
}

/** `performances` must be of one series. Of equal performances, the earliest is returned. */
export function findBestPerformance<T extends Performance>(
  performances: T[],
  { getRating }: Comparator,
): T | undefined {
  return maxBy(sortBy(performances, 'date'), getRating);
}

/** Returns the rating of `performance` minus the best in its series; Infinity if it is alone. */
export function calculateMargin(
  performance: Performance,
  others: Performance[],
  comparator: Comparator,
): number {
  const { getSeriesKey, getRating } = comparator;
  const seriesKey = getSeriesKey(performance);
  const series = others.filter((other) => getSeriesKey(other) === seriesKey);
  const best = findBestPerformance(series, comparator);
  return best ? getRating(performance) - getRating(best) : Infinity;
}
