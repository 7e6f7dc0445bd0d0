import { createStore } from 'zustand/vanilla';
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
  const firstLoad = createStore(() => ({ isComplete: false }));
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
    if (!firstLoad.getState().isComplete) return;
    await Promise.all(COLLECTION_NAMES.map((name) => stores[name].flushValue()));
  }

  /** Defers serialization to a later task, so that it never delays the key press that caused it. */
  function scheduleFlush() {
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(() => void enqueueTask(flushAll), 0);
  }

  async function loadAll(names: CollectionName[]) {
    await Promise.all(names.map((name) => stores[name].loadValue()));
  }

  /** Reads every collection that is not loaded, then writes every unsaved change. */
  function synchronizeStorage(): Promise<void> {
    return enqueueTask(async () => {
      await loadAll(COLLECTION_NAMES);
      firstLoad.setState({ isComplete: true });
      await flushAll();
    });
  }

  async function createSnapshot(): Promise<Snapshot> {
    await synchronizeStorage();
    return enqueueTask(backupOperations.createSnapshot);
  }

  async function restoreSnapshot(snapshot: Snapshot) {
    await synchronizeStorage();
    await enqueueTask(() => backupOperations.restoreSnapshot(snapshot));
  }

  function dismissCorruptErrors() {
    COLLECTION_NAMES.forEach((name) => stores[name].dismissCorruptError());
  }

  return {
    collections: stores as CollectionStores,
    storageErrors: createStorageErrorStore(stores),
    firstLoad,
    loadCollections: (names: CollectionName[]) => enqueueTask(() => loadAll(names)),
    synchronizeStorage,
    dismissCorruptErrors,
    createSnapshot,
    restoreSnapshot,
    deleteAllData: () => enqueueTask(backupOperations.deleteAllData),
  };
}
