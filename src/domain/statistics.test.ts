import { calculateMedian, calculateStandardDeviation } from './statistics';

test.each([
  [[1000, 90, 800], 800],
  [[1000, 90, 800, 700], 750],
])('the median of %j is %d', (values, expected) => {
  expect(calculateMedian(values)).toBe(expected);
});

test('the standard deviation is that of the population', () => {
  expect(calculateStandardDeviation([2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
});
