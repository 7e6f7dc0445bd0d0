import mapValues from 'lodash/mapValues';
import { serializeData } from '../dev/sampleData/serializeData';
import { createPersistence } from '../src/stores/createPersistence';
import { createMemoryKeyValueStore } from './fakes/createMemoryKeyValueStore';

/** Returns a key-value store that holds the collections in `values`, then the raw `items`. */
export function createStorage(values = {}, items = {}) {
  return createMemoryKeyValueStore([...serializeData(values), ...Object.entries(items)]);
}

/** Loads every collection from `storage`, as a launch of the app does. */
export async function launchPersistence(storage) {
  const onReadOnlyUpdate = jest.fn();
  const persistence = createPersistence(storage, onReadOnlyUpdate);
  await persistence.synchronizeStorage();

  return {
    ...persistence,
    onReadOnlyUpdate,
    getValues: () => mapValues(persistence.collections, (store) => store.getState().value),
    getErrors: () => persistence.storageErrors.getState().errors,

    /** Updates the collection and runs its scheduled write. Requires fake timers. */
    async setValue(name, value) {
      const isAccepted = persistence.collections[name].update(() => value);
      await jest.advanceTimersByTimeAsync(0);
      return isAccepted;
    },
  };
}

/** Returns the values that the next launch loads from `storage`. */
export async function loadValues(storage) {
  return (await launchPersistence(storage)).getValues();
}
