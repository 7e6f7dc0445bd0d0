import uniq from 'lodash/uniq';
import { countries, findCountry, nationalCoverage } from './countries';

test('covers 65 countries, with 158 national formats in 26 of them', () => {
  expect(nationalCoverage).toEqual({
    countryCount: 65,
    nationalEventCount: 158,
    nationalEventCountryCount: 26,
  });
});

test('every country lists at least one event', () => {
  const emptyCountries = countries.filter(
    ({ nationalEvents, internationalEvents }) =>
      nationalEvents.length + internationalEvents.length === 0,
  );

  expect(emptyCountries).toEqual([]);
});

test('orders national events from the youngest age group', () => {
  const ageGroups = uniq(findCountry('US').nationalEvents.map(({ ageGroup }) => ageGroup));

  expect(ageGroups).toEqual(['Ages 9-10', 'Ages 11-12', 'Ages 13-14', 'High school']);
});
