import { findWithdrawalIndex } from '../scoring/scoreEntries';
import type { ScoringParameters } from '../scoring/scoreMark';
import type { Athlete } from './types';

export type Progress = {
  /** The last row that any athlete has contested; null before the first mark. */
  latestIndex: number | null;
  /** The row to enter next; null if no mark is missing. */
  nextIndex: number | null;
};

/** Returns the athletes who have no DNS before `rowIndex`. */
export function getStarters(
  athletes: Athlete[],
  rowParameters: ScoringParameters[],
  rowIndex: number,
): Athlete[] {
  const earlierRows = rowParameters.slice(0, rowIndex);
  return athletes.filter(({ entries }) => findWithdrawalIndex(entries, earlierRows) === null);
}

/** Scores nothing, so it is cheap enough to run after every stored mark. */
export function calculateProgress(
  athletes: Athlete[],
  rowParameters: ScoringParameters[],
): Progress {
  const getWithdrawalIndex = ({ entries }: Athlete) =>
    findWithdrawalIndex(entries, rowParameters) ?? Infinity;

  const rows = rowParameters.map(({ discipline: { id } }, index) => ({
    index,
    isContested: athletes.some(
      (athlete) => athlete.entries[id] && index < getWithdrawalIndex(athlete),
    ),
    hasMissingMark: athletes.some(
      (athlete) => !athlete.entries[id] && getWithdrawalIndex(athlete) === Infinity,
    ),
  }));

  const latestIndex = rows.findLast((row) => row.isContested)?.index ?? null;
  const incompleteRows = rows.filter((row) => row.hasMissingMark);
  const nextRow =
    incompleteRows.find((row) => row.index >= (latestIndex ?? 0)) ?? incompleteRows[0];
  return { latestIndex, nextIndex: nextRow?.index ?? null };
}
