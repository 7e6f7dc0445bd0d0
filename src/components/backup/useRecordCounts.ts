import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { COLLECTION_NAMES } from '../../storage/collections';
import { countAllRecords, type RecordCounts } from '../../storage/countRecords';
import { isReadOnly } from '../../stores/createCollectionStore';

/**
 * Counts the records on this phone. A sheet blocks editing, so the counts are refreshed only when a
 * storage error changes, as it does when a retried read succeeds.
 */
export function useRecordCounts(): RecordCounts {
  const { collections, storageErrors } = useStores();
  useStore(storageErrors);

  const readableNames = COLLECTION_NAMES.filter(
    (name) => !isReadOnly(collections[name].getState()),
  );
  return countAllRecords(
    Object.fromEntries(readableNames.map((name) => [name, collections[name].getState().value])),
  );
}
