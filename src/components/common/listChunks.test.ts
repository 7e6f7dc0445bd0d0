import range from 'lodash/range';
import { CHUNK_ROW_COUNT, countLeadingChunks, splitIntoChunks } from './listChunks';

function createSection(key, rowCount, title = undefined) {
  return { key, title, data: range(rowCount) };
}

test('keeps every row once and in order', () => {
  const chunks = splitIntoChunks([createSection('a', 12), createSection('b', 3)]);

  expect(chunks.flatMap(({ items }) => items)).toEqual([...range(12), ...range(3)]);
});

test('marks the first and last chunk of a section', () => {
  expect(splitIntoChunks([createSection('a', CHUNK_ROW_COUNT * 2 + 1)])).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

test('omits an empty section', () => {
  expect(splitIntoChunks([createSection('a', 0, 'Title')])).toEqual([]);
});

test('counts the chunk that holds the last requested row', () => {
  const chunks = splitIntoChunks([createSection('a', 100)]);

  expect(countLeadingChunks(chunks, CHUNK_ROW_COUNT + 1)).toBe(2);
});

test('counts a section title as a row', () => {
  const chunks = splitIntoChunks(['a', 'b', 'c'].map((key) => createSection(key, 1, 'Title')));

  expect(countLeadingChunks(chunks, 4)).toBe(2);
});

test('counts every chunk of a list shorter than the requested rows', () => {
  expect(countLeadingChunks(splitIntoChunks([createSection('a', 2)]), 10)).toBe(1);
});
