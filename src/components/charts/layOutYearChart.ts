import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { getElement } from '../../domain/lists';

/** The size of the SVG view box; every coordinate below is in its units. */
export const CHART_WIDTH = 320;
export const CHART_HEIGHT = 184;
export const PLOT_TOP = 26;
export const BASELINE = 160;

/** The y of the lowest value, which leaves room for a label between it and the baseline. */
const PLOT_BOTTOM = 132;
const HORIZONTAL_PADDING = 28;
const YEAR_LABEL_WIDTH = 36;
const LABEL_CHARACTER_WIDTH = 7.5;

/** A higher `value` is drawn higher. */
export type YearValue = { year: number; value: number; label: string };
export type ChartPoint = YearValue & { x: number; y: number };

/** Maps `value` from [min, max] to [start, end], or to the middle if `min` equals `max`. */
function scaleLinearly(value: number, min: number, max: number, start: number, end: number) {
  const fraction = min === max ? 0.5 : (value - min) / (max - min);
  return start + fraction * (end - start);
}

/** Returns the points whose labels fit side by side, preferring the best, the first and the latest. */
function selectLabelledPoints(points: ChartPoint[]): ChartPoint[] {
  const candidates = compact([maxBy(points, 'value'), points[0], ...[...points].reverse()]);
  const selected: ChartPoint[] = [];
  for (const point of candidates) {
    const labelWidth = point.label.length * LABEL_CHARACTER_WIDTH;
    if (selected.every(({ x }) => Math.abs(x - point.x) >= labelWidth)) selected.push(point);
  }
  return selected;
}

/** Positions `values`, which must be non-empty and ordered by year, on a linear year axis. */
export function layOutYearChart(values: YearValue[]) {
  const firstYear = getElement(values, 0).year;
  const lastYear = getElement(values, values.length - 1).year;
  const minValue = Math.min(...values.map(({ value }) => value));
  const maxValue = Math.max(...values.map(({ value }) => value));
  const getX = (year: number) =>
    scaleLinearly(year, firstYear, lastYear, HORIZONTAL_PADDING, CHART_WIDTH - HORIZONTAL_PADDING);

  const points = values.map((yearValue) => ({
    ...yearValue,
    x: getX(yearValue.year),
    y: scaleLinearly(yearValue.value, minValue, maxValue, PLOT_BOTTOM, PLOT_TOP),
  }));

  const segments = points.slice(1).map((end, index) => {
    const start = getElement(points, index);
    return { start, end, isGap: end.year - start.year > 1 };
  });

  const labels = selectLabelledPoints(points).map((point) => {
    const index = points.indexOf(point);
    const neighbours = compact([points[index - 1], points[index + 1]]);
    // The label goes on the side that the line bends away from.
    return { ...point, isBelow: point.value < meanBy(neighbours, 'value') };
  });

  const plotWidth = CHART_WIDTH - 2 * HORIZONTAL_PADDING;
  const yearStep = Math.max(1, Math.ceil(((lastYear - firstYear) * YEAR_LABEL_WIDTH) / plotWidth));
  const ticks = range(lastYear, firstYear - 1, -yearStep).map((year) => ({ year, x: getX(year) }));

  return { points, segments, labels, ticks };
}
