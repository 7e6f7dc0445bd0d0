import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import { getYear } from '../dates';
import {
  calculateMargin,
  findBestPerformance,
  getSubjectId,
  type Comparator,
} from './performances';
import type { Best, BestType, HistoryResult, RecordedMark } from './types';

const COMPETITION_BEST_TYPES = ['PB', 'SB', 'CE'] as const;

export function isCompetitionBest({ type }: Best): boolean {
  return type !== 'training';
}

/** `seasonYear` restricts season's bests only. */
export function filterBests(bests: Best[], type: BestType, seasonYear: number): Best[] {
  return bests.filter(
    (best) => best.type === type && (type !== 'SB' || getYear(best.date) === seasonYear),
  );
}

/** Returns the latest year that has a season's best. */
export function findLatestSeason(bests: Best[]): number | undefined {
  return max(bests.filter(({ type }) => type === 'SB').map(({ date }) => getYear(date)));
}

/** Separates the best of each series from the bests that it has superseded. */
export function partitionBests(bests: Best[], comparator: Comparator) {
  const current = Object.values(groupBy(bests, comparator.getSeriesKey)).flatMap(
    (series) => findBestPerformance(series, comparator) ?? [],
  );
  return { current, superseded: difference(bests, current) };
}

/** Returns the types of best that `mark`, made in a combined event, sets. */
export function findNewBestTypes(
  mark: RecordedMark,
  bests: Best[],
  history: HistoryResult[],
  comparator: Comparator,
): BestType[] {
  const year = getYear(mark.date);
  const competitionBests = bests.filter(
    (best) => isCompetitionBest(best) && best.disciplineId === mark.disciplineId,
  );
  const results = history.filter((result) => getSubjectId(result) === mark.disciplineId);
  const knownMarks = [...competitionBests, ...results];
  // A first personal or season's best must not be worse than a mark that is stored elsewhere.
  const boundsByType = {
    PB: knownMarks,
    SB: knownMarks.filter(({ date }) => getYear(date) === year),
    CE: [],
  };

  return COMPETITION_BEST_TYPES.filter((type) => {
    const margin = calculateMargin(mark, filterBests(competitionBests, type, year), comparator);
    const isFirst = margin === Infinity;
    return isFirst ? calculateMargin(mark, boundsByType[type], comparator) >= 0 : margin > 0;
  });
}
