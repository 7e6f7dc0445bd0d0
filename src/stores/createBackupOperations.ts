import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import type { Snapshot } from '../storage/backup/Backup';
import { ImportError } from '../storage/backup/ImportError';
import { writeSnapshot } from '../storage/backup/writeSnapshot';
import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type CollectionValues,
} from '../storage/collections';
import type { TransactionalStore } from '../storage/createTransactionalStore';
import { serializeEnvelope } from '../storage/envelope';
import { readRecoveryValues, type RecoveryValue } from '../storage/recovery';
import type { ManagedCollectionStores } from './CollectionStores';
import { isReadOnly } from './createCollectionStore';

/** The operations that span all data. None may overlap another, a read or a write. */
export function createBackupOperations(
  stores: ManagedCollectionStores,
  storage: TransactionalStore,
) {
  function getUnparsedValues(): RecoveryValue[] {
    return COLLECTION_NAMES.flatMap((collection) => {
      const text = stores[collection].getUnparsedText();
      return text === null ? [] : [{ collection, text }];
    });
  }

  function addCollection<Name extends CollectionName>(snapshot: Snapshot, name: Name) {
    const state = stores[name].getState();
    const collection = collections[name];

    if (isReadOnly(state)) {
      snapshot.incomplete.push(name);
      if (!isEqual(state.value, collection.emptyValue)) snapshot.values[name] = state.value;
    } else if (state.writeError === 'too-large') {
      // An oversized collection would make an import refuse the whole file.
      snapshot.incomplete.push(name);
      snapshot.values[name] = stores[name].getSavedValue();
      snapshot.recovery.push({
        collection: name,
        text: serializeEnvelope(collection, state.value),
      });
    } else {
      snapshot.values[name] = state.value;
    }
  }

  function resetStore<Name extends CollectionName>(name: Name, value?: CollectionValues[Name]) {
    if (value !== undefined) stores[name].resetValue(value);
  }

  /** Includes unsaved changes, and never rejects: an export matters most when storage fails. */
  async function createSnapshot(): Promise<Snapshot> {
    const storedRecovery = await readRecoveryValues(storage).catch(() => null);
    const snapshot: Snapshot = {
      values: {},
      recovery: uniqWith([...(storedRecovery ?? []), ...getUnparsedValues()], isEqual),
      incomplete: [],
    };
    COLLECTION_NAMES.forEach((name) => addCollection(snapshot, name));
    if (!storedRecovery) snapshot.incomplete.push('recovery');
    return snapshot;
  }

  /** Replaces every collection in `snapshot.values`, or rejects and changes nothing. */
  async function restoreSnapshot(snapshot: Snapshot) {
    const hasUnreadableTarget = COLLECTION_NAMES.some(
      (name) =>
        snapshot.values[name] !== undefined && stores[name].getState().readError === 'read-failed',
    );
    if (hasUnreadableTarget) throw new ImportError('storage-unreadable');

    const recovery = [...getUnparsedValues(), ...snapshot.recovery];
    await writeSnapshot(storage, { ...snapshot, recovery });
    COLLECTION_NAMES.forEach((name) => resetStore(name, snapshot.values[name]));
  }

  /** Removes every key and drops unsaved changes. Rejects if storage fails. */
  async function deleteAllData() {
    await storage.removeAllItems();
    COLLECTION_NAMES.forEach((name) => resetStore(name, collections[name].emptyValue));
  }

  return { createSnapshot, restoreSnapshot, deleteAllData };
}
