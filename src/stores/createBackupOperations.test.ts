import mapValues from 'lodash/mapValues';
import { FIXTURE_VALUES } from '../../test/backups';
import { createStorage, launchPersistence, loadValues } from '../../test/launchPersistence';
import { collections } from '../storage/collections';
import { MAX_VALUE_BYTES } from '../storage/createRepository';

const KEY = 'tallymark/resultSets';
const RECOVERY_KEY = 'tallymark/recovery/resultSets/0';
const NEWER_TEXT = '{"version":99,"data":[]}';
const [firstSet, secondSet] = FIXTURE_VALUES.resultSets;
const oversizedSet = { ...secondSet, name: 'x'.repeat(MAX_VALUE_BYTES) };

const createRecoveryValue = (text) => ({ collection: 'resultSets', text });
const createSnapshot = (values, recovery = []) => ({ values, recovery, incomplete: [] });

async function launchWithUnreadableSets() {
  const storage = createStorage({ resultSets: [firstSet] });
  storage.failingKeys.add(KEY);
  return { storage, app: await launchPersistence(storage) };
}

beforeEach(() => jest.useFakeTimers());

describe('createSnapshot', () => {
  test('includes a change that could not be saved', async () => {
    const storage = createStorage();
    const app = await launchPersistence(storage);
    storage.failingMethods.add('setItem');
    await app.setValue('resultSets', [firstSet]);

    expect((await app.createSnapshot()).values.resultSets).toEqual([firstSet]);
  });

  test.each([
    ['corrupt text that is not yet copied', { [KEY]: '{' }, '{'],
    ['a stored recovery value', { [RECOVERY_KEY]: '{' }, '{'],
    ['one copy of text that is under both keys', { [KEY]: '{', [RECOVERY_KEY]: '{' }, '{'],
    ['the text of a newer schema version', { [KEY]: NEWER_TEXT }, NEWER_TEXT],
  ])('includes %s', async (_description, items, expectedText) => {
    const app = await launchPersistence(createStorage({}, items));

    expect((await app.createSnapshot()).recovery).toEqual([createRecoveryValue(expectedText)]);
  });

  test('marks an unreadable collection as incomplete instead of empty', async () => {
    const { app } = await launchWithUnreadableSets();

    const { values, incomplete } = await app.createSnapshot();

    expect(values).not.toHaveProperty('resultSets');
    expect(incomplete).toEqual(['resultSets']);
  });

  test('retries an unreadable collection first', async () => {
    const { storage, app } = await launchWithUnreadableSets();
    storage.clearFailures();

    expect((await app.createSnapshot()).values.resultSets).toEqual([firstSet]);
  });

  test('includes marks entered while storage is unreadable', async () => {
    const storage = createStorage();
    storage.failAfterCalls(0);
    const app = await launchPersistence(storage);
    await app.setValue('drafts', FIXTURE_VALUES.drafts);

    expect((await app.createSnapshot()).values).toEqual({ drafts: FIXTURE_VALUES.drafts });
  });

  test('marks unreadable recovery values as incomplete', async () => {
    const storage = createStorage({}, { [RECOVERY_KEY]: '{' });
    const app = await launchPersistence(storage);
    storage.failingKeys.add(RECOVERY_KEY);

    expect((await app.createSnapshot()).incomplete).toEqual(['recovery']);
  });

  test('splits an oversized collection into its saved value and a recovery value', async () => {
    const app = await launchPersistence(createStorage());
    await app.setValue('resultSets', [firstSet]);
    await app.setValue('resultSets', [firstSet, oversizedSet]);

    const { values, recovery } = await app.createSnapshot();

    expect(values.resultSets).toEqual([firstSet]);
    expect(JSON.parse(recovery[0].text).data).toHaveLength(2);
  });
});

describe('restoreSnapshot', () => {
  test('leaves a collection that the snapshot omits unchanged', async () => {
    const storage = createStorage(FIXTURE_VALUES);
    const app = await launchPersistence(storage);

    await app.restoreSnapshot(createSnapshot({ resultSets: [] }));

    expect(await loadValues(storage)).toEqual({ ...FIXTURE_VALUES, resultSets: [] });
  });

  test('discards an unsaved change to a replaced collection', async () => {
    const app = await launchPersistence(createStorage());
    await app.setValue('resultSets', [oversizedSet]);

    await app.restoreSnapshot(createSnapshot({ resultSets: [firstSet] }));

    expect(app.getValues().resultSets).toEqual([firstSet]);
    expect(app.getErrors()).toEqual([]);
  });

  test('changes neither memory nor storage when the transaction fails', async () => {
    const storage = createStorage(FIXTURE_VALUES);
    const app = await launchPersistence(storage);
    jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('commit failed'));

    await expect(app.restoreSnapshot(createSnapshot({ resultSets: [] }))).rejects.toThrow();

    expect(app.getValues()).toEqual(FIXTURE_VALUES);
    expect(storage.items).toEqual(createStorage(FIXTURE_VALUES).items);
  });

  test('refuses to replace a collection that it cannot read', async () => {
    const { app } = await launchWithUnreadableSets();

    await expect(app.restoreSnapshot(createSnapshot({ resultSets: [] }))).rejects.toMatchObject({
      code: 'storage-unreadable',
    });
  });

  test.each(['{', NEWER_TEXT])('keeps the replaced text %s as a recovery value', async (text) => {
    const storage = createStorage({}, { [KEY]: text });
    const app = await launchPersistence(storage);

    await app.restoreSnapshot(createSnapshot({ resultSets: [] }));

    expect(storage.items.get(RECOVERY_KEY)).toBe(text);
  });

  test('adds only the recovery values that are not already stored', async () => {
    const app = await launchPersistence(createStorage({}, { [RECOVERY_KEY]: 'stored' }));
    const recovery = ['imported', 'stored'].map(createRecoveryValue);

    await app.restoreSnapshot(createSnapshot({ resultSets: [] }, recovery));

    const expected = ['stored', 'imported'].map(createRecoveryValue);
    expect((await app.createSnapshot()).recovery).toEqual(expected);
  });

  test('does not store a recovery value that Android could not read', async () => {
    const storage = createStorage();
    const app = await launchPersistence(storage);
    const recovery = [createRecoveryValue('x'.repeat(MAX_VALUE_BYTES + 1))];

    await app.restoreSnapshot(createSnapshot({ resultSets: [] }, recovery));

    expect([...storage.items.keys()]).toEqual([KEY]);
  });
});

describe('deleteAllData', () => {
  test('empties every collection in memory', async () => {
    const app = await launchPersistence(createStorage(FIXTURE_VALUES));

    await app.deleteAllData();

    expect(app.getValues()).toEqual(mapValues(collections, 'emptyValue'));
  });

  test('removes every key, even when none can be read', async () => {
    const storage = createStorage(FIXTURE_VALUES, { [RECOVERY_KEY]: '{' });
    storage.failingMethods.add('getItem');
    const app = await launchPersistence(storage);

    await app.deleteAllData();

    expect(storage.items.size).toBe(0);
  });

  test('cancels a pending write', async () => {
    const storage = createStorage();
    const app = await launchPersistence(storage);
    app.collections.resultSets.update(() => [firstSet]);

    await app.deleteAllData();
    await jest.runAllTimersAsync();

    expect(storage.items.size).toBe(0);
  });

  test('does not copy deleted corrupt text to a recovery key later', async () => {
    const storage = createStorage({}, { [KEY]: '{' });
    const app = await launchPersistence(storage);

    await app.deleteAllData();
    await app.setValue('resultSets', [firstSet]);

    expect([...storage.items.keys()]).toEqual([KEY]);
  });

  test.each(['getAllKeys', 'multiRemove'])('keeps the data when %s fails', async (method) => {
    const storage = createStorage(FIXTURE_VALUES);
    const app = await launchPersistence(storage);
    storage.failingMethods.add(method);

    await expect(app.deleteAllData()).rejects.toThrow();

    expect(app.getValues()).toEqual(FIXTURE_VALUES);
  });
});
