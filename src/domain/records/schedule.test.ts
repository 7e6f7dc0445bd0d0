import { createScheduledCompetition } from '../../../test/records';
import { partitionSchedule } from './schedule';

const partitionOnNinthOfJune = (competitions) =>
  partitionSchedule(competitions, '2027-06-09', () => 2);

test('orders both lists from the nearest date', () => {
  const [may, june, today, july] = ['2027-05-01', '2027-06-08', '2027-06-09', '2027-07-01'].map(
    (date) => createScheduledCompetition(date, date),
  );

  expect(partitionOnNinthOfJune([july, may, today, june])).toEqual({
    upcoming: [today, july],
    past: [june, may],
  });
});

test('keeps a two-day event upcoming on its second day', () => {
  const competition = createScheduledCompetition('Open', '2027-06-08', 'decathlon-men');

  expect(partitionOnNinthOfJune([competition]).upcoming).toEqual([competition]);
});
