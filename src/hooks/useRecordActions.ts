import { removeRecord, upsertRecord, type Identified } from '../domain/lists';
import type { CollectionStore } from '../stores/createCollectionStore';
import { useShowToast } from './useShowToast';

/** Actions on a list collection. Each returns false if the collection is read-only. */
export function useRecordActions<T extends Identified>(store: CollectionStore<T[]>) {
  const showToast = useShowToast();

  function saveRecord(record: T): boolean {
    return store.update((records) => upsertRecord(records, record));
  }

  /** Deletes `record` and shows `message` in a toast with Undo. */
  function deleteRecord(record: T, message: string): boolean {
    const isDeleted = store.update((records) => removeRecord(records, record.id));
    if (isDeleted) showToast({ message, onUndo: () => saveRecord(record) });
    return isDeleted;
  }

  return { saveRecord, deleteRecord };
}
