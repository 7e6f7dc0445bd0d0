import { extractSetResults } from '../../../data/records/fromSets';
import { mergeSetResults, type Records } from '../../../domain/records/mergeSetResults';
import type { ResultSet } from '../../../domain/scorecard/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useComparator } from '../performances/useComparator';
import { MergeReportSheet } from './MergeReportSheet';

/** Returns a function that copies a set into the history and bests, and reports what changed. */
export function useAddSetToRecords() {
  const { createId } = useServices();
  const openSheet = useOpenSheet();
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const comparator = useComparator();
  const historyStore = useCollectionStore('historyResults');
  const bestStore = useCollectionStore('bests');

  function readRecords(): Records {
    return { history: historyStore.getState().value, bests: bestStore.getState().value };
  }

  /** Changes neither collection, and returns false, if either is read-only. */
  function writeRecords({ history, bests }: Records): boolean {
    const areBestsWritable = bestStore.update((unchanged) => unchanged);
    return areBestsWritable && historyStore.update(() => history) && bestStore.update(() => bests);
  }

  return (resultSet: ResultSet) => {
    const previous = readRecords();
    const setResults = extractSetResults(resultSet, dateOfBirth);
    const merged = mergeSetResults(previous, setResults, comparator, createId);
    if (!writeRecords(merged)) return;
    openSheet(
      <MergeReportSheet
        setName={resultSet.name}
        report={merged.report}
        onUndo={() => writeRecords(previous)}
      />,
    );
  };
}
