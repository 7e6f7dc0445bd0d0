import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import zipWith from 'lodash/zipWith';
import type { TieRule } from './types';

type RowPoints = (number | null)[];
type Score = { total: number; rowPoints: RowPoints };

export type Ranking = {
  rank: number;
  /** How an equal total was resolved; null if no other score has this total. */
  tieOutcome: 'shared' | 'countback' | null;
};

function subtractPoints(first: RowPoints, second: RowPoints): number[] {
  return zipWith(first, second, (left, right) => (left ?? 0) - (right ?? 0));
}

function sortDescending(rowPoints: RowPoints): RowPoints {
  return orderBy(rowPoints, (points) => points ?? 0, 'desc');
}

/** Disciplines won count only if `tiedCount` is 2; then the highest single scores decide. */
function winsCountback(score: Score, other: Score, tiedCount: number): boolean {
  const winMargin = sum(subtractPoints(score.rowPoints, other.rowPoints).map(Math.sign));
  if (tiedCount === 2 && winMargin !== 0) return winMargin > 0;

  const margins = subtractPoints(sortDescending(score.rowPoints), sortDescending(other.rowPoints));
  return (margins.find((margin) => margin !== 0) ?? 0) > 0;
}

function rankEqualTotals<T extends Score>(
  scores: T[],
  firstRank: number,
  tieRule: TieRule,
): (T & Ranking)[] {
  const usesCountback = tieRule === 'countback' || (tieRule === 'wma' && firstRank === 1);
  const countWinners = (score: T) =>
    usesCountback ? scores.filter((other) => winsCountback(other, score, scores.length)).length : 0;
  const rankedScores = scores.map((score) => ({ ...score, rank: firstRank + countWinners(score) }));

  function getTieOutcome(rank: number): Ranking['tieOutcome'] {
    if (scores.length === 1) return null;
    return rankedScores.filter((score) => score.rank === rank).length > 1 ? 'shared' : 'countback';
  }

  return sortBy(rankedScores, 'rank').map((score) => ({
    ...score,
    tieOutcome: getTieOutcome(score.rank),
  }));
}

/** Returns `scores` in rank order. Scores that share a rank keep their order: 1, 2, 3, 3, 5. */
export function rankScores<T extends Score>(scores: T[], tieRule: TieRule): (T & Ranking)[] {
  const groups = orderBy(
    Object.values(groupBy(scores, 'total')),
    ([first]) => first?.total,
    'desc',
  );
  const rankedScores: (T & Ranking)[] = [];
  for (const group of groups) {
    rankedScores.push(...rankEqualTotals(group, rankedScores.length + 1, tieRule));
  }
  return rankedScores;
}
