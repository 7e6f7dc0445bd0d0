import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import { findNewBestTypes } from './bests';
import { calculateMargin, type Comparator } from './performances';
import {
  isTotal,
  type Best,
  type BestType,
  type HistoryMark,
  type HistoryResult,
  type HistoryTotal,
  type RecordedMark,
} from './types';

/** The marks of a result set, and its total if the event was finished. */
export type SetResults = { resultSetId: string; marks: HistoryMark[]; total: HistoryTotal | null };

export type Records = { history: HistoryResult[]; bests: Best[] };

export type MergeReport = {
  addedCount: number;
  /** The number of earlier copies that were changed or removed because the set has changed. */
  correctedCount: number;
  newBests: { mark: HistoryMark; types: BestType[] }[];
  /** The set's total, if it is new and beats every comparable total in the history. */
  bestTotal: HistoryTotal | null;
};

const COMPARED_FIELDS = ['disciplineId', 'mark', 'isHandTimed', 'date', 'ageGroup'] as const;

function isSameMark(first: RecordedMark, second: RecordedMark): boolean {
  return isEqual(pick(first, COMPARED_FIELDS), pick(second, COMPARED_FIELDS));
}

export function createBest(
  { competition, ...mark }: HistoryMark,
  type: BestType,
  id: string,
): Best {
  return { ...mark, id, type, venue: competition };
}

/**
 * Copies a set into the history and bests. It is idempotent, and replaces whatever was copied from
 * an earlier version of the set, so that a corrected mark leaves no false best.
 */
export function mergeSetResults(
  { history, bests }: Records,
  { resultSetId, marks, total }: SetResults,
  comparator: Comparator,
  createId: () => string,
): Records & { report: MergeReport } {
  const results = total ? [total, ...marks] : marks;
  const [copiedResults, otherResults] = partition(
    history,
    (result) => result.resultSetId === resultSetId,
  );

  const validBests = bests.filter(
    (best) => best.resultSetId !== resultSetId || marks.some((mark) => isSameMark(mark, best)),
  );
  const newBests = marks
    .map((mark) => ({ mark, types: findNewBestTypes(mark, validBests, otherResults, comparator) }))
    .filter(({ types }) => types.length > 0);
  const addedBests = newBests.flatMap(({ mark, types }) =>
    types.map((type) => createBest(mark, type, createId())),
  );

  const isBestTotal =
    total !== null &&
    total.total !== copiedResults.find(isTotal)?.total &&
    calculateMargin(total, otherResults.filter(isTotal), comparator) > 0;

  return {
    history: [...otherResults, ...results],
    bests: [...validBests, ...addedBests],
    report: {
      addedCount: differenceBy(results, copiedResults, 'id').length,
      correctedCount: differenceWith(copiedResults, results, isEqual).length,
      newBests,
      bestTotal: isBestTotal ? total : null,
    },
  };
}
