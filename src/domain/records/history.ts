import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { getYear } from '../dates';
import { getElement } from '../lists';
import { getSubjectId } from './performances';
import type { HistoryResult } from './types';

/** A null field matches every result. */
export type HistoryFilter = { subjectId: string | null; year: number | null };

export const EMPTY_HISTORY_FILTER: HistoryFilter = { subjectId: null, year: null };

export function matchesFilter(result: HistoryResult, { subjectId, year }: HistoryFilter): boolean {
  return (
    (subjectId === null || getSubjectId(result) === subjectId) &&
    (year === null || getYear(result.date) === year)
  );
}

/** Groups `results` by date and competition, latest first, keeping their order within a group. */
export function groupByCompetition(results: HistoryResult[]) {
  const resultsByKey = groupBy(results, ({ date, competition }) => `${date} ${competition}`);
  const groups = Object.entries(resultsByKey).map(([key, groupResults]) => {
    const { date, competition } = getElement(groupResults, 0);
    return { key, date, competition, results: groupResults };
  });
  return orderBy(groups, 'date', 'desc');
}

/** Groups `results` by year. The groups and their results are latest first. */
export function groupByYear(results: HistoryResult[]) {
  const resultsByYear = groupBy(orderBy(results, 'date', 'desc'), ({ date }) => getYear(date));
  const groups = Object.entries(resultsByYear).map(([year, groupResults]) => ({
    year,
    results: groupResults,
  }));
  return orderBy(groups, 'year', 'desc');
}
