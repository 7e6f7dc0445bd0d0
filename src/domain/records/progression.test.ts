import { comparator, createResult } from '../../../test/records';
import { calculateProgressions } from './progression';

test('takes the fastest time of each year, earliest year first', () => {
  const results = [
    createResult('100m', 1110),
    createResult('100m', 1095),
    createResult('100m', 1130, { date: '2023-06-01' }),
  ];

  const [{ yearBests }] = calculateProgressions(results, comparator);

  expect(yearBests.map(({ mark }) => mark)).toEqual([1130, 1095]);
});

test('lists the most recently used implement first', () => {
  const junior = createResult('shot-put', 1600, { ageGroup: 'U18', date: '2020-06-01' });
  const senior = createResult('shot-put', 1400);

  const progressions = calculateProgressions([junior, senior], comparator);

  expect(progressions.map(({ best }) => best)).toEqual([senior, junior]);
});
