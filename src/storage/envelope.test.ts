import * as v from 'valibot';
import { defineCollection } from './defineCollection';
import { createEnvelope, NewerVersionError, parseEnvelope } from './envelope';

const collection = defineCollection({
  schema: v.array(v.object({ name: v.string(), notes: v.string() })),
  emptyValue: [],
  migrations: [
    (names) => names.map((name) => ({ name })),
    (records) => records.map((record) => ({ ...record, notes: '' })),
  ],
});

test('writes a version one higher than the number of migrations', () => {
  expect(createEnvelope(collection, [])).toEqual({ version: 3, data: [] });
});

test('applies every migration to version 1 data, in order', () => {
  expect(parseEnvelope(collection, { version: 1, data: ['A'] })).toEqual([
    { name: 'A', notes: '' },
  ]);
});

test('skips the migrations that precede the stored version', () => {
  const envelope = { version: 2, data: [{ name: 'A' }] };

  expect(parseEnvelope(collection, envelope)).toEqual([{ name: 'A', notes: '' }]);
});

test('applies no migration to current data', () => {
  const data = [{ name: 'A', notes: 'Kept' }];

  expect(parseEnvelope(collection, { version: 3, data })).toEqual(data);
});

test('validates the migrated data', () => {
  expect(() => parseEnvelope(collection, { version: 1, data: [7] })).toThrow(v.ValiError);
});

test('distinguishes a newer version from invalid data', () => {
  expect(() => parseEnvelope(collection, { version: 4, data: 7 })).toThrow(NewerVersionError);
});

test.each([0, 1.5, '1', undefined])('rejects version %p', (version) => {
  expect(() => parseEnvelope(collection, { version, data: [] })).toThrow(v.ValiError);
});
