import { getReferenceAge } from './referenceGroup';

test.each([
  ['no date of birth', null, 'Senior'],
  ['a child', '2015-03-01', 'U18'],
  ['17 at the end of the year', '2010-01-01', 'U18'],
  ['17 today and 18 at the end of the year', '2009-12-31', 'U20'],
  ['19 today and 20 at the end of the year', '2007-12-31', 'Senior'],
  ['35 tomorrow', '1992-06-10', 'Senior'],
  ['35 today', '1992-06-09', 35],
  ['54', '1973-01-01', 50],
  ['97', '1930-01-01', 80],
])('selects the age group for %s', (_description, dateOfBirth, expected) => {
  expect(getReferenceAge(dateOfBirth, '2027-06-09')).toBe(expected);
});
