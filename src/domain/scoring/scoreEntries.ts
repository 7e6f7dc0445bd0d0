import type { DisciplineId } from '../events/types';
import { getMarkStatus, type MarkEntry } from '../marks/types';
import { scoreEntry, type ScoringParameters } from './scoreMark';

export type Entries = Partial<Record<DisciplineId, MarkEntry>>;

/** Returns the index of the first DNS, which ends the event, or null. */
export function findWithdrawalIndex(
  entries: Entries,
  rowParameters: ScoringParameters[],
): number | null {
  const index = rowParameters.findIndex(
    ({ discipline }) => getMarkStatus(entries[discipline.id]) === 'DNS',
  );
  return index === -1 ? null : index;
}

/** Returns the points of each row: null for a blank row and for every row after a DNS. */
export function scoreEntries(
  entries: Entries,
  rowParameters: ScoringParameters[],
): (number | null)[] {
  const lastScoredIndex = findWithdrawalIndex(entries, rowParameters) ?? Infinity;
  return rowParameters.map((parameters, index) => {
    const entry = entries[parameters.discipline.id];
    return entry && index <= lastScoredIndex ? scoreEntry(entry, parameters) : null;
  });
}
