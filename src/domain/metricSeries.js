import { addDays } from './dates';
import { periodAround } from './periods';
import { sumOf } from './spans';

/** What one point of a chart stands for, at each level that has one. */
export const POINT_LEVELS = { week: 'day', month: 'day', quarter: 'week', year: 'month' };

/** The periods that a chart has a point for. A week that reaches past the chart's edge is cut there. */
export function pointPeriods({ level, first, last }, weekStart) {
  const points = [];
  for (let date = first; date <= last; date = addDays(points.at(-1).last, 1)) {
    const point = periodAround(date, POINT_LEVELS[level], weekStart);
    points.push({ ...point, first: date, last: point.last < last ? point.last : last });
  }
  return points;
}

// Values have six decimals at most, so what lies beyond is the float's own error: 0.1 + 0.2 - 0.3 is 0.
const total = (values) => Number(sumOf(values, Number).toFixed(6)) || 0;

const AGGREGATES = { sum: total, avg: (values) => total(values) / values.length, last: (values) => values.at(-1) };

/** Of values in time order. No values give null, which is not 0. */
const aggregateValues = (aggregate, values) => (values.length ? AGGREGATES[aggregate](values) : null);

/** From a metric's values in each point: its `overall` figure, and that of each of the `points`. */
export const metricSeries = ({ aggregate }, valuesByPoint) => ({
  overall: aggregateValues(aggregate, valuesByPoint.flat()),
  points: valuesByPoint.map((values) => aggregateValues(aggregate, values)),
});

/** The range of a chart's axis. Bars stand on zero; a line uses the whole height, so that small changes show. */
export function axisRange(values, fromZero) {
  const known = [...values.filter((value) => value !== null), ...(fromZero ? [0] : [])];
  return { low: Math.min(...known), high: Math.max(...known) };
}
