import type { KeyValueStore } from '../services/KeyValueStore';
import type { Snapshot } from '../storage/backup/Backup';
import { COLLECTION_NAMES, collections, type CollectionName } from '../storage/collections';
import { createRepository } from '../storage/createRepository';
import { createTransactionalStore } from '../storage/createTransactionalStore';
import type { CollectionStores, ManagedCollectionStores } from './CollectionStores';
import { createBackupOperations } from './createBackupOperations';
import { createCollectionStore } from './createCollectionStore';
import { createStorageErrorStore } from './createStorageErrorStore';
import { createTaskQueue } from './createTaskQueue';

/** Creates one store per collection, and runs all storage access through one queue. */
export function createPersistence(
  keyValueStore: KeyValueStore,
  onReadOnlyUpdate: (name: CollectionName) => void,
) {
  const storage = createTransactionalStore(keyValueStore);
  const enqueueTask = createTaskQueue();
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;

  function createNamedStore<Name extends CollectionName>(name: Name) {
    const collection = collections[name];
    return createCollectionStore(collection, createRepository(name, collection, storage), {
      onChange: scheduleFlush,
      onReadOnlyUpdate: () => onReadOnlyUpdate(name),
    });
  }

  const stores = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createNamedStore(name)]),
  ) as ManagedCollectionStores;
  const backupOperations = createBackupOperations(stores, storage);

  async function flushAll() {
    clearTimeout(flushTimeout);
    await Promise.all(COLLECTION_NAMES.map((name) => stores[name].flush()));
  }

  /** Defers serialization to a later task, so that it never delays the key press that caused it. */
  function scheduleFlush() {
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(() => void enqueueTask(flushAll), 0);
  }

  /** Reads every collection that is not loaded, then writes every unsaved change. */
  function synchronize(): Promise<void> {
    return enqueueTask(async () => {
      await Promise.all(COLLECTION_NAMES.map((name) => stores[name].load()));
      await flushAll();
    });
  }

  async function createSnapshot(): Promise<Snapshot> {
    await synchronize();
    return enqueueTask(backupOperations.createSnapshot);
  }

  async function restoreSnapshot(snapshot: Snapshot) {
    await synchronize();
    await enqueueTask(() => backupOperations.restoreSnapshot(snapshot));
  }

  function dismissCorruptErrors() {
    COLLECTION_NAMES.forEach((name) => stores[name].dismissCorruptError());
  }

  return {
    collections: stores as CollectionStores,
    storageErrors: createStorageErrorStore(stores),
    synchronize,
    dismissCorruptErrors,
    createSnapshot,
    restoreSnapshot,
    deleteAllData: () => enqueueTask(backupOperations.deleteAllData),
  };
}
