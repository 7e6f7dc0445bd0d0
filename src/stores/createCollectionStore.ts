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
};

/** Adds the methods that only `createPersistence` calls. It serializes `loadValue` and `flushValue`. */
export type ManagedCollectionStore<T> = CollectionStore<T> & {
  /** Reads the stored value, unless an earlier read has succeeded. */
  loadValue: () => Promise<void>;
  /** Writes the value if it has changed since the last successful write. */
  flushValue: () => Promise<void>;
  /** Adopts `storedValue`, which storage already holds, and drops unsaved changes and errors. */
  resetValue: (storedValue: T) => void;
  /** Clears a `corrupt` error and schedules the write that moves the text to a recovery key. */
  dismissCorruptError: () => void;
  /** Returns the value as of the last successful read or write. */
  getSavedValue: () => T;
  getUnparsedText: () => string | null;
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
): ManagedCollectionStore<T> {
  const { setState, ...store } = createStore<CollectionState<T>>(() => ({
    value: emptyValue,
    isLoaded: false,
    readError: null,
    writeError: null,
  }));
  let savedValue = emptyValue;
  let hasUnsavedChanges = false;

  function applyChange(changes: Partial<CollectionState<T>>) {
    hasUnsavedChanges = true;
    onChange();
    setState(changes);
  }

  function update(getNextValue: (value: T) => T): boolean {
    const state = store.getState();
    if (isReadOnly(state) && !mergeUnsaved) {
      onReadOnlyUpdate();
      return false;
    }

    const value = getNextValue(state.value);
    if (value !== state.value) applyChange({ value });
    return true;
  }

  async function loadValue() {
    if (!isReadOnly(store.getState())) return;

    const { value: storedValue, error } = await repository.read();
    savedValue = storedValue;
    const value =
      hasUnsavedChanges && mergeUnsaved
        ? mergeUnsaved(storedValue, store.getState().value)
        : storedValue;
    setState({ value, isLoaded: true, readError: error });
  }

  async function flushValue() {
    const state = store.getState();
    if (!hasUnsavedChanges || isReadOnly(state)) return;

    hasUnsavedChanges = false;
    const writeError = await repository.write(state.value);
    if (writeError) hasUnsavedChanges = true;
    else savedValue = state.value;
    if (writeError !== state.writeError) setState({ writeError });
  }

  function resetValue(storedValue: T) {
    savedValue = storedValue;
    hasUnsavedChanges = false;
    repository.clearUnparsedText();
    setState({ value: storedValue, isLoaded: true, readError: null, writeError: null });
  }

  function dismissCorruptError() {
    if (store.getState().readError === 'corrupt') applyChange({ readError: null });
  }

  return {
    ...store,
    update,
    loadValue,
    flushValue,
    resetValue,
    dismissCorruptError,
    getSavedValue: () => savedValue,
    getUnparsedText: repository.getUnparsedText,
  };
}
