import { addCalendarMonths, getMonthWeeks } from './calendar';

test('a month that starts on a Sunday has six leading blanks', () => {
  expect(getMonthWeeks('2027-08')[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
});

test('a 28-day month that starts on a Monday has four weeks', () => {
  expect(getMonthWeeks('2027-02')).toHaveLength(4);
});

test('the last week is padded after a leap day', () => {
  expect(getMonthWeeks('2028-02').at(-1)).toEqual([
    '2028-02-28',
    '2028-02-29',
    ...Array(5).fill(null),
  ]);
});

test('adding a month to 31 January gives the last day of February', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});
