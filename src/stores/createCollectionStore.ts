import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReadError, Repository, WriteError } from '../storage/createRepository';
import type { Collection } from '../storage/defineCollection';

export type CollectionState<T> = {
  value: T;
  isLoaded: boolean;
  readError: ReadError | null;
  writeError: WriteError | null;
};

export type CollectionStore<T> = Omit<StoreApi<CollectionState<T>>, 'setState'> & {
  /** Changes the value in memory and schedules a write. Returns false if it is read-only. */
  update: (getNextValue: (value: T) => T) => boolean;
  /** Reads the stored value, unless an earlier read has succeeded. */
  load: () => Promise<void>;
  /** Writes the value if it has changed since the last successful write. */
  flush: () => Promise<void>;
};

type Listeners = { onChange: () => void; onReadOnlyUpdate: () => void };

/** Writing is unsafe until the stored value has been read, because it would be overwritten. */
export function isReadOnly({ isLoaded, readError }: CollectionState<unknown>): boolean {
  return !isLoaded || readError === 'read-failed' || readError === 'newer-version';
}

export function createCollectionStore<T>(
  { emptyValue, mergeUnsaved }: Collection<T>,
  repository: Repository<T>,
  { onChange, onReadOnlyUpdate }: Listeners,
): CollectionStore<T> {
  const { setState, ...store } = createStore<CollectionState<T>>(() => ({
    value: emptyValue,
    isLoaded: false,
    readError: null,
    writeError: null,
  }));
  let hasUnsavedChanges = false;
  let queue = Promise.resolve();

  function enqueue(operation: () => Promise<void>): Promise<void> {
    queue = queue.then(operation);
    return queue;
  }

  async function readValue() {
    if (!isReadOnly(store.getState())) return;

    const { value: storedValue, error } = await repository.read();
    const value =
      hasUnsavedChanges && mergeUnsaved
        ? mergeUnsaved(storedValue, store.getState().value)
        : storedValue;
    setState({ value, isLoaded: true, readError: error });
  }

  async function writeValue() {
    if (!hasUnsavedChanges || isReadOnly(store.getState())) return;

    hasUnsavedChanges = false;
    const writeError = await repository.write(store.getState().value);
    if (writeError) hasUnsavedChanges = true;
    if (writeError !== store.getState().writeError) setState({ writeError });
  }

  function update(getNextValue: (value: T) => T): boolean {
    const state = store.getState();
    if (isReadOnly(state) && !mergeUnsaved) {
      onReadOnlyUpdate();
      return false;
    }

    const value = getNextValue(state.value);
    if (value !== state.value) {
      hasUnsavedChanges = true;
      setState({ value });
      onChange();
    }
    return true;
  }

  return { ...store, update, load: () => enqueue(readValue), flush: () => enqueue(writeValue) };
}
