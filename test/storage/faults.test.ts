import fc from 'fast-check';
import difference from 'lodash/difference';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import unionWith from 'lodash/unionWith';
import uniqueId from 'lodash/uniqueId';
import { events } from '../../src/data/events';
import { FIXTURE_VALUES } from '../backups';
import { createStorage, launchPersistence, loadValues } from '../launchPersistence';

/** `recentEventIds` accepts changes while it is unreadable; the other two refuse them. */
const NAMES = ['resultSets', 'medications', 'recentEventIds'];
const METHODS = ['getItem', 'setItem', 'removeItem', 'multiRemove', 'getAllKeys'];

function createElement(name, index) {
  if (name === 'recentEventIds') return events[index].id;
  return { ...FIXTURE_VALUES[name][0], id: uniqueId('record-') };
}

function createValues(createValue) {
  return Object.fromEntries(NAMES.map((name) => [name, createValue(name)]));
}

async function isFulfilled(promise) {
  const [{ status }] = await Promise.allSettled([promise]);
  return status === 'fulfilled';
}

/** Each action changes `system`, whose `savedValues` are the elements reported as saved. */
const ACTIONS = {
  addElement({ app }, { name, number }) {
    app.collections[name].update((elements) => [...elements, createElement(name, number)]);
  },
  removeElement({ app, savedValues }, { name }) {
    const [removed] = app.getValues()[name];
    const omitRemoved = (elements) => differenceWith(elements, [removed], isEqual);
    if (app.collections[name].update(omitRemoved))
      savedValues[name] = omitRemoved(savedValues[name]);
  },
  async flushWrites({ app, savedValues }) {
    await jest.runAllTimersAsync();
    const failingNames = map(app.getErrors(), 'collectionName');
    for (const name of difference(NAMES, failingNames)) {
      savedValues[name] = unionWith(savedValues[name], app.getValues()[name], isEqual);
    }
  },
  retryStorage: ({ app }) => app.synchronizeStorage(),
  async restartApp(system) {
    jest.clearAllTimers();
    system.app = await launchPersistence(system.storage);
  },
  async restartWithTransientFailure(system, { number }) {
    system.storage.failAfterCalls(number);
    await ACTIONS.restartApp(system);
    system.storage.clearFailures();
  },
  async importData(system, { number }) {
    const values = createValues((name) => [createElement(name, number)]);
    const snapshot = { values, recovery: [], incomplete: [] };
    if (await isFulfilled(system.app.restoreSnapshot(snapshot))) system.savedValues = { ...values };
  },
  async deleteData(system) {
    if (await isFulfilled(system.app.deleteAllData())) system.savedValues = createValues(() => []);
  },
  failMethod: ({ storage }, { method }) => storage.failingMethods.add(method),
  failKey: ({ storage }, { name }) => storage.failingKeys.add(`tallymark/${name}`),
  failLaterCalls: ({ storage }, { number }) => storage.failAfterCalls(number),
  clearFailures: ({ storage }) => storage.clearFailures(),
};

const stepArbitrary = fc.record({
  // The first option makes the actions that lead to a saved change more frequent.
  action: fc.oneof(
    fc.constantFrom('addElement', 'flushWrites', 'clearFailures'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  name: fc.constantFrom(...NAMES),
  method: fc.constantFrom(...METHODS),
  number: fc.nat(25),
});

test('no change reported as saved is lost to edits, imports, restarts and failures', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
      const storage = createStorage();
      const app = await launchPersistence(storage);
      const system = { storage, app, savedValues: createValues(() => []) };

      for (const step of steps) {
        await ACTIONS[step.action](system, step);

        const storageCopy = createStorage({}, Object.fromEntries(storage.items));
        expect(await loadValues(storageCopy)).toMatchObject(
          createValues((name) => expect.arrayContaining(system.savedValues[name])),
        );
      }
    }),
    { numRuns: 200 },
  );
});
