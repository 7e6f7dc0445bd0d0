import range from 'lodash/range';
import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { createTransactionalStore } from './createTransactionalStore';

const PREVIOUS_ITEMS = { a: 'previous a', b: 'previous b' };
const NEXT_ITEMS = { a: 'next a', b: 'next b', c: 'next c' };

function setUpStore() {
  const storage = createMemoryKeyValueStore(Object.entries(PREVIOUS_ITEMS));
  const store = createTransactionalStore(storage);
  return {
    storage,
    store,
    writeNextItems: () => store.setItems(Object.entries(NEXT_ITEMS)),
    getItems: () => Object.fromEntries(storage.items),
  };
}

test('writes every item and leaves no other key', async () => {
  const { writeNextItems, getItems } = setUpStore();

  await writeNextItems();

  expect(getItems()).toEqual(NEXT_ITEMS);
});

test('restores the previous items when the last write fails', async () => {
  const { storage, writeNextItems, getItems } = setUpStore();
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    key === 'c' ? Promise.reject(new Error('disk full')) : setItem(key, text);

  await expect(writeNextItems()).rejects.toThrow('disk full');

  expect(getItems()).toEqual(PREVIOUS_ITEMS);
});

test.each(range(18))('holds all items or none if killed after %i calls', async (callCount) => {
  const { storage, writeNextItems, getItems } = setUpStore();
  storage.failAfterCalls(callCount);
  const [{ status }] = await Promise.allSettled([writeNextItems()]);

  storage.clearFailures();
  await createTransactionalStore(storage).getItem('a');

  expect(getItems()).toEqual(status === 'fulfilled' ? NEXT_ITEMS : PREVIOUS_ITEMS);
});

test('refuses a write that a pending rollback would undo', async () => {
  const { storage, store, writeNextItems } = setUpStore();
  storage.failingMethods.add('removeItem');
  await expect(writeNextItems()).rejects.toThrow();

  await expect(store.setItem('a', 'later a')).rejects.toThrow('removeItem failed');
});

test('completes a pending rollback before the next write', async () => {
  const { storage, store, writeNextItems, getItems } = setUpStore();
  storage.failingMethods.add('removeItem');
  await expect(writeNextItems()).rejects.toThrow();
  storage.clearFailures();

  await store.setItem('a', 'later a');

  expect(getItems()).toEqual({ ...PREVIOUS_ITEMS, a: 'later a' });
});
