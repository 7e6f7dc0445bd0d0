import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/KeyValueStore';
import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type CollectionValues,
} from '../storage/collections';
import { createRepository, type ReadError, type WriteError } from '../storage/createRepository';
import { createCollectionStore, type CollectionStore } from './createCollectionStore';

export type CollectionStores = {
  [Name in CollectionName]: CollectionStore<CollectionValues[Name]>;
};

export type StorageError = { collectionName: CollectionName; error: ReadError | WriteError };

/** Creates one store per collection, and the operations that span all of them. */
export function createPersistence(
  keyValueStore: KeyValueStore,
  onReadOnlyUpdate: (name: CollectionName) => void,
) {
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;

  function createNamedStore<Name extends CollectionName>(name: Name) {
    const collection = collections[name];
    return createCollectionStore(collection, createRepository(name, collection, keyValueStore), {
      onChange: scheduleFlush,
      onReadOnlyUpdate: () => onReadOnlyUpdate(name),
    });
  }

  const stores = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createNamedStore(name)]),
  ) as CollectionStores;

  const errorStore = createStore(() => ({ errors: [] as StorageError[], isDismissed: false }));

  function collectErrors() {
    const errors = COLLECTION_NAMES.flatMap((collectionName) => {
      const { readError, writeError } = stores[collectionName].getState();
      const error = writeError ?? readError;
      return error ? [{ collectionName, error }] : [];
    });
    if (!isEqual(errors, errorStore.getState().errors)) {
      errorStore.setState({ errors, isDismissed: false });
    }
  }

  COLLECTION_NAMES.forEach((name) => stores[name].subscribe(collectErrors));

  async function flushAll() {
    clearTimeout(flushTimeout);
    await Promise.all(COLLECTION_NAMES.map((name) => stores[name].flush()));
  }

  /** Defers serialization to a later task, so that it never delays the key press that caused it. */
  function scheduleFlush() {
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(() => void flushAll(), 0);
  }

  /** Reads every collection that is not loaded, then writes every unsaved change. */
  async function synchronize() {
    await Promise.all(COLLECTION_NAMES.map((name) => stores[name].load()));
    await flushAll();
  }

  return { collections: stores, storageErrors: errorStore, synchronize };
}
