import range from 'lodash/range';
import { CHART_WIDTH, layOutYearChart } from './layOutYearChart';

function layOutValues(valuesByYear) {
  return layOutYearChart(
    Object.entries(valuesByYear).map(([year, value]) => ({
      year: Number(year),
      value,
      label: '7.00',
    })),
  );
}

test('draws a higher value higher', () => {
  const [lower, higher] = layOutValues({ 2025: -1100, 2026: -1080 }).points;

  expect(higher.y).toBeLessThan(lower.y);
});

test('centres a single year', () => {
  const [, middle] = layOutValues({ 2025: 1, 2026: 2, 2027: 3 }).points;

  expect(layOutValues({ 2026: 700 }).points).toMatchObject([{ x: CHART_WIDTH / 2, y: middle.y }]);
});

test('spaces points by elapsed years', () => {
  const [first, second, third] = layOutValues({ 2022: 1, 2023: 2, 2026: 3 }).points;

  expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
});

test('flags a segment across missing years', () => {
  const { segments } = layOutValues({ 2022: 1, 2023: 2, 2026: 3 });

  expect(segments.map(({ isGap }) => isGap)).toEqual([false, true]);
});

describe('with fifty years', () => {
  const { labels, ticks } = layOutValues(
    Object.fromEntries(range(1977, 2027).map((year) => [year, year === 1990 ? 2 : 1])),
  );

  test('labels the best value', () => {
    expect(labels.map(({ year }) => year)).toContain(1990);
  });

  test('labels at most eight years', () => {
    expect(ticks.length).toBeLessThanOrEqual(8);
  });
});
