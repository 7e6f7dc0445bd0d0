import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { COLLECTION_NAMES, type CollectionName } from '../storage/collections';
import type { ReadError, WriteError } from '../storage/createRepository';
import type { CollectionStores } from './CollectionStores';

export type StorageError = { collectionName: CollectionName; error: ReadError | WriteError };

/** Returns the names of the collections in `errors` whose error is `error`. */
export function getAffectedNames(
  errors: StorageError[],
  error: StorageError['error'],
): CollectionName[] {
  return errors.filter((entry) => entry.error === error).map((entry) => entry.collectionName);
}

/** Lists the current error of each of `stores`, and notifies only when that list changes. */
export function createStorageErrorStore(stores: CollectionStores) {
  const { setState, ...errorStore } = createStore(() => ({ errors: [] as StorageError[] }));

  function collectErrors() {
    const errors = COLLECTION_NAMES.flatMap((collectionName) => {
      const { readError, writeError } = stores[collectionName].getState();
      const error = writeError ?? readError;
      return error ? [{ collectionName, error }] : [];
    });
    if (!isEqual(errors, errorStore.getState().errors)) setState({ errors });
  }

  COLLECTION_NAMES.forEach((name) => stores[name].subscribe(collectErrors));
  return errorStore;
}
