import { FIXTURE_VALUES } from '../../test/backups';
import { createStorage, launchPersistence, loadValues } from '../../test/launchPersistence';
import { createPersistence } from './createPersistence';

const KEY = 'tallymark/resultSets';
const [firstSet, secondSet] = FIXTURE_VALUES.resultSets;

beforeEach(() => jest.useFakeTimers());

describe('writing', () => {
  test('writes nothing at launch', async () => {
    const storage = createStorage();

    await launchPersistence(storage);

    expect(storage.items.size).toBe(0);
  });

  test('writes nothing before the first load', async () => {
    const storage = createStorage();
    const { collections } = createPersistence(storage, jest.fn());

    collections.recentEventIds.update(() => ['decathlon-men']);
    await jest.runAllTimersAsync();

    expect(storage.items.size).toBe(0);
  });

  test('combines the changes of one task into one later write', async () => {
    const storage = createStorage();
    const { collections } = await launchPersistence(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    collections.resultSets.update(() => [firstSet]);
    collections.resultSets.update(() => [secondSet]);
    expect(setItem).not.toHaveBeenCalled();

    await jest.runAllTimersAsync();
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('stores the latest value when an earlier write is slow', async () => {
    const storage = createStorage();
    const app = await launchPersistence(storage);
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      storage.items.set(key, text);
    });

    await app.setValue('resultSets', [firstSet]);
    await app.setValue('resultSets', [secondSet]);
    await jest.runAllTimersAsync();

    expect((await loadValues(storage)).resultSets).toEqual([secondSet]);
  });
});

describe('after a failed write', () => {
  let storage, app;

  beforeEach(async () => {
    storage = createStorage();
    app = await launchPersistence(storage);
    storage.failingMethods.add('setItem');
    await app.setValue('resultSets', [firstSet]);
    storage.clearFailures();
  });

  test('keeps the change in memory', () => {
    expect(app.getValues().resultSets).toEqual([firstSet]);
  });

  test('reports the error until a write succeeds', async () => {
    expect(app.getErrors()).toEqual([{ collectionName: 'resultSets', error: 'write-failed' }]);

    await app.synchronizeStorage();

    expect(app.getErrors()).toEqual([]);
  });

  test('retries on the next change to any collection', async () => {
    await app.setValue('recentEventIds', ['decathlon-men']);

    expect((await loadValues(storage)).resultSets).toEqual([firstSet]);
  });
});

describe('after a failed read', () => {
  let storage, app;

  beforeEach(async () => {
    storage = createStorage({ resultSets: [firstSet], recentEventIds: ['decathlon-men'] });
    storage.failingMethods.add('getItem');
    app = await launchPersistence(storage);
    storage.clearFailures();
  });

  test('refuses a change', async () => {
    expect(await app.setValue('resultSets', [secondSet])).toBe(false);
    expect(app.onReadOnlyUpdate).toHaveBeenCalledWith('resultSets');
  });

  test('loads the stored value on retry', async () => {
    await app.synchronizeStorage();

    expect(app.getValues().resultSets).toEqual([firstSet]);
  });

  test('does not overwrite the stored value with a mergeable change', async () => {
    await app.setValue('recentEventIds', ['heptathlon-women']);

    expect((await loadValues(storage)).recentEventIds).toEqual(['decathlon-men']);
  });

  test('stores both the mergeable change and the stored value on retry', async () => {
    await app.setValue('recentEventIds', ['heptathlon-women']);

    await app.synchronizeStorage();

    const { recentEventIds } = await loadValues(storage);
    expect(recentEventIds).toEqual(['heptathlon-women', 'decathlon-men']);
  });
});

test('never overwrites a value of a newer schema version', async () => {
  const newerText = '{"version":99,"data":[]}';
  const storage = createStorage({}, { [KEY]: newerText });
  const app = await launchPersistence(storage);

  await app.setValue('resultSets', [firstSet]);
  await app.synchronizeStorage();

  expect(storage.items.get(KEY)).toBe(newerText);
});

describe('with a corrupt value', () => {
  let storage, app;

  beforeEach(async () => {
    storage = createStorage(FIXTURE_VALUES, { [KEY]: '{' });
    app = await launchPersistence(storage);
  });

  test('loads only that collection empty', () => {
    expect(app.getValues()).toEqual({ ...FIXTURE_VALUES, resultSets: [] });
  });

  test('stores a change to that collection', async () => {
    await app.setValue('resultSets', [secondSet]);

    expect((await loadValues(storage)).resultSets).toEqual([secondSet]);
  });

  test('moves the text to a recovery key when the error is dismissed', async () => {
    app.dismissCorruptErrors();
    await jest.runAllTimersAsync();

    expect(storage.items.get('tallymark/recovery/resultSets/0')).toBe('{');
  });
});
