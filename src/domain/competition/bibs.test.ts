import { findRepeatedBibs, searchBibs } from './bibs';

const createHolders = (...bibs) => bibs.map((bib) => ({ bib }));

test('treats bibs that differ in leading zeros as repeated', () => {
  expect(findRepeatedBibs(createHolders('007', '7', '70'))).toEqual(['7']);
});

test('treats a bib typed with a number sign as repeated', () => {
  expect(findRepeatedBibs(createHolders('#14', '14'))).toEqual(['14']);
});

test('does not treat empty bibs as repeated', () => {
  expect(findRepeatedBibs(createHolders('', ''))).toEqual([]);
});

test('prefers an exact bib to a longer one', () => {
  expect(searchBibs(createHolders('14', '1'), '1').uniqueMatch).toEqual({ bib: '1' });
});

test('finds a bib with letters by its digits', () => {
  expect(searchBibs(createHolders('A14', '7'), '14').uniqueMatch).toEqual({ bib: 'A14' });
});

test('has no unique match for a repeated bib', () => {
  expect(searchBibs(createHolders('7', '7'), '7').uniqueMatch).toBeNull();
});
