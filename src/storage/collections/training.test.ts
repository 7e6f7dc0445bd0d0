import * as v from 'valibot';
import { CIRCUIT } from '../../../test/trainingSessions';
import { trainingCollections } from './training';

const { sessions, runSplits } = trainingCollections;

test('accepts a circuit whose stations all have a work time', () => {
  expect(v.is(sessions.schema, [CIRCUIT])).toBe(true);
});

test.each([
  ['a station without a work time', { items: [{ label: 'Plank' }] }],
  ['no stations', { items: [] }],
  ['a million rounds', { roundCount: 1_000_000 }],
])('rejects a circuit with %s', (_description, changes) => {
  expect(v.is(sessions.schema, [{ ...CIRCUIT, ...changes }])).toBe(false);
});

test('rejects a split of zero metres', () => {
  expect(v.is(runSplits.schema, [{ distanceM: 0, time: 6000 }])).toBe(false);
});
