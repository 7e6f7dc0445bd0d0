import { countries } from './countries';
import { searchCountries } from './searchCountries';

test.each([
  ['turkiye', 'TR'],
  ['Turkey', 'TR'],
  ['uk', 'GB'],
  ['scotland', 'GB'],
  ['USA', 'US'],
  ['czech republic', 'CZ'],
  ['korea', 'KR'],
  ['trinidad & tobago', 'TT'],
  ['za', 'ZA'],
])('"%s" ranks %s first', (query, expected) => {
  expect(searchCountries(query)[0].id).toBe(expected);
});

test('returns every country for an empty query', () => {
  expect(searchCountries('')).toEqual(countries);
});
