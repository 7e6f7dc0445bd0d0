import * as v from 'valibot';
import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { createRepository, MAX_VALUE_BYTES } from './createRepository';
import { createTransactionalStore } from './createTransactionalStore';
import { defineCollection } from './defineCollection';

const KEY = 'tallymark/notes';

const collection = defineCollection({
  schema: v.array(v.string()),
  emptyValue: [],
  migrations: [(text) => text.split(',')],
});

function setUpRepository(storedText?: string) {
  const storage = createMemoryKeyValueStore(storedText === undefined ? [] : [[KEY, storedText]]);
  const repository = createRepository('notes', collection, createTransactionalStore(storage));
  return { storage, repository };
}

test('reads a missing key as the empty value', async () => {
  const { repository } = setUpRepository();

  expect(await repository.read()).toEqual({ value: [], error: null });
});

test('stores a value with its schema version', async () => {
  const { storage, repository } = setUpRepository();

  await repository.write(['a']);

  expect(storage.items.get(KEY)).toBe('{"version":2,"data":["a"]}');
});

test('migrates an older stored value', async () => {
  const { repository } = setUpRepository('{"version":1,"data":"a,b"}');

  expect(await repository.read()).toEqual({ value: ['a', 'b'], error: null });
});

test.each([
  ['truncated JSON', '{"version":2,"da'],
  ['an empty string', ''],
  ['a value without an envelope', '["a"]'],
  ['data that fails the schema', '{"version":2,"data":[1]}'],
  ['data that makes a migration throw', '{"version":1,"data":null}'],
])('reports %s as corrupt', async (_description, storedText) => {
  const { repository } = setUpRepository(storedText);

  expect(await repository.read()).toEqual({ value: [], error: 'corrupt' });
});

test('copies corrupt text to a recovery key once', async () => {
  const { storage, repository } = setUpRepository('{');
  await repository.read();

  await repository.write(['a']);
  await repository.write(['b']);

  expect(Object.fromEntries(storage.items)).toEqual({
    [KEY]: '{"version":2,"data":["b"]}',
    'tallymark/recovery/notes/0': '{',
  });
});

test('keeps an earlier recovery value', async () => {
  const { storage, repository } = setUpRepository('second');
  storage.items.set('tallymark/recovery/notes/0', 'first');
  await repository.read();

  await repository.write([]);

  expect(Object.fromEntries(storage.items)).toMatchObject({
    'tallymark/recovery/notes/0': 'first',
    'tallymark/recovery/notes/1': 'second',
  });
});

test('does not overwrite corrupt text that it could not copy', async () => {
  const { storage, repository } = setUpRepository('{');
  await repository.read();
  storage.failingKeys.add('tallymark/recovery/notes/0');

  expect(await repository.write(['a'])).toBe('write-failed');
  expect(storage.items.get(KEY)).toBe('{');
});

test('writes a value of exactly the size limit', async () => {
  const { repository } = setUpRepository();
  const envelopeLength = '{"version":2,"data":[""]}'.length;

  expect(await repository.write(['a'.repeat(MAX_VALUE_BYTES - envelopeLength)])).toBeNull();
});

test('measures the size limit in UTF-8 bytes', async () => {
  const { repository } = setUpRepository();

  expect(await repository.write(['é'.repeat(MAX_VALUE_BYTES / 2)])).toBe('too-large');
});
