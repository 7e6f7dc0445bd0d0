import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { rankScores, type Ranking } from './rankScores';
import type { ScoredAthlete } from './scoreAthlete';
import type { TieRule } from './types';

/** `rowPoints` ends at the `rowIndex` of the standings. */
export type Standing = ScoredAthlete & {
  total: number;
  isWithdrawn: boolean;
  /** Null if the athlete is withdrawn or has no mark yet. */
  rank: number | null;
  tieOutcome: Ranking['tieOutcome'];
  /** Points behind the leader; null without a rank. */
  gap: number | null;
};

export type Standings = {
  /** The last event row that the totals include. */
  rowIndex: number;
  rows: Standing[];
  /** Blank marks up to `rowIndex`. The standings are provisional unless it is 0. */
  missingCount: number;
  /** True if the totals include the event's last row and no mark is missing. */
  isFinal: boolean;
};

type StandingsOptions = {
  rowIndex: number;
  tieRule: TieRule;
  /** The current standings also treat a DNS after `rowIndex` as a withdrawal. */
  isCurrent: boolean;
};

export function calculateStandings(
  athletes: ScoredAthlete[],
  { rowIndex, tieRule, isCurrent }: StandingsOptions,
): Standings {
  const scores = athletes.map((athlete) => {
    const { withdrawalIndex } = athlete;
    const rowPoints = athlete.rowPoints.slice(0, rowIndex + 1);
    return {
      ...athlete,
      rowPoints,
      total: sumBy(rowPoints, (points) => points ?? 0),
      isWithdrawn: withdrawalIndex !== null && (isCurrent || withdrawalIndex <= rowIndex),
    };
  });

  const [rankableScores, unrankedScores] = partition(
    scores,
    ({ isWithdrawn, rowPoints }) => !isWithdrawn && rowPoints.some((points) => points !== null),
  );
  const rankedScores = rankScores(rankableScores, tieRule);
  const leaderTotal = rankedScores[0]?.total ?? 0;
  const missingCount = sumBy(scores, ({ isWithdrawn, rowPoints }) =>
    isWithdrawn ? 0 : rowPoints.filter((points) => points === null).length,
  );

  return {
    rowIndex,
    rows: [
      ...rankedScores.map((score) => ({ ...score, gap: leaderTotal - score.total })),
      ...orderBy(unrankedScores, ['isWithdrawn', 'total'], ['asc', 'desc']).map((score) => ({
        ...score,
        rank: null,
        tieOutcome: null,
        gap: null,
      })),
    ],
    missingCount,
    isFinal: missingCount === 0 && rowIndex + 1 === athletes[0]?.rowParameters.length,
  };
}
