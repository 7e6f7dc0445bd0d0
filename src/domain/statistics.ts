import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';

export function calculateMedian(values: number[]): number {
  const middle = (values.length - 1) / 2;
  return mean(sortBy(values).slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** Returns the population standard deviation. */
export function calculateStandardDeviation(values: number[]): number {
  const average = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - average) ** 2)));
}
