import { countAllRecords, countLostRecords, countRecords } from './countRecords';

test.each([
  ['the elements of a list', ['a', 'b'], [], 2],
  ['the keys of a map', { a: 1, b: 2 }, {}, 2],
  ['a changed object as one record', { a: 1, b: 2 }, { a: 0, b: 0 }, 1],
  ['an unchanged object as no record', { a: 0 }, { a: 0 }, 0],
  ['a present nullable object as one record', { a: 1, b: 2 }, null, 1],
  ['null as no record', null, null, 0],
])('counts %s', (_description, value, emptyValue, expectedCount) => {
  expect(countRecords(value, emptyValue)).toBe(expectedCount);
});

test('gives an absent collection no count', () => {
  expect(countAllRecords({ resultSets: [], bests: undefined })).toStrictEqual({ resultSets: 0 });
});

test('does not offset a loss with a gain in another collection', () => {
  expect(countLostRecords({ resultSets: 5, bests: 1 }, { resultSets: 2, bests: 9 })).toBe(3);
});

test('counts no loss in a collection that is not replaced', () => {
  expect(countLostRecords({ resultSets: 5 }, {})).toBe(0);
});
