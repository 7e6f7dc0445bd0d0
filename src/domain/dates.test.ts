import { addCalendarDays, calculateAge, isCalendarDate } from './dates';

test.each([
  ['1977-06-09', '2027-06-08', 49],
  ['1977-06-09', '2027-06-09', 50],
  ['1976-02-29', '2027-02-28', 50],
  ['1976-02-29', '2027-03-01', 51],
  ['1976-02-29', '2028-02-29', 52],
])('an athlete born on %s is, on %s, aged %d', (dateOfBirth, date, expected) => {
  expect(calculateAge(dateOfBirth, date)).toBe(expected);
});

test.each(['2027-02-29', '2027-13-01', '2027-6-9', '2027-06-09T10:00', ''])(
  '"%s" is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('a leap day is a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});
