import { getEvent } from '../../data/events';
import { findAthleteAgeGroup, getEventAgeGroup } from './ageGroups';

test.each([
  ['2010-01-01', 'U18'],
  ['2009-12-31', 'U20'],
  ['2007-12-31', 'Senior'],
  ['1992-06-10', 'Senior'],
  ['1992-06-09', 35],
  ['1973-01-01', 50],
  ['1920-01-01', 100],
])('puts an athlete born on %s in group %s on 9 June 2027', (dateOfBirth, expected) => {
  expect(findAthleteAgeGroup(dateOfBirth, '2027-06-09')).toBe(expected);
});

test.each([
  ['decathlon-men', 'U18', 'Senior'],
  ['decathlon-men', 50, 50],
  ['decathlon-u18-men', 50, 'U18'],
  ['ch-senior-m-pentathlon', 'U20', 'U20'],
  ['ch-u16-m-hexathlon', 'U18', null],
])('in %s, an athlete of group %s uses the equipment of group %s', (eventId, group, expected) => {
  expect(getEventAgeGroup(getEvent(eventId), group)).toBe(expected);
});
