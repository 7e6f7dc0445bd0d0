import mean from 'lodash/mean';
import sum from 'lodash/sum';
import { DISCIPLINE_GROUPS } from '../events/types';
import { calculateMedian, calculateStandardDeviation } from '../statistics';
import type { ScoredRow } from './summarizeScorecard';

function getDonePoints(rows: ScoredRow[]): number[] {
  return rows.map((row) => row.points).filter((points) => points !== null);
}

/** Uses the rows that are done; returns null if there are none. */
export function calculateStats(rows: ScoredRow[]) {
  const donePoints = getDonePoints(rows);
  if (donePoints.length === 0) return null;
  const total = sum(donePoints);

  const groupShares = DISCIPLINE_GROUPS.flatMap((group) => {
    const groupRows = rows.filter((row) => row.parameters.discipline.group === group);
    if (groupRows.length === 0) return [];
    const groupPoints = getDonePoints(groupRows);
    return {
      group,
      points: groupPoints.length === 0 ? null : sum(groupPoints),
      share: total === 0 ? 0 : sum(groupPoints) / total,
    };
  });

  return {
    mean: mean(donePoints),
    median: calculateMedian(donePoints),
    standardDeviation: calculateStandardDeviation(donePoints),
    maximum: Math.max(...donePoints),
    minimum: Math.min(...donePoints),
    groupShares,
  };
}
