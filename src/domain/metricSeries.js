import { sumOf } from './spans';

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

/** The indexes of the points that have a value. */
export const knownIndexes = (values) => values.flatMap((value, index) => (value === null ? [] : index));

/** Of those, the one nearest to a `place` across the chart, from 0 to 1. */
export function nearestKnownIndex(values, place) {
  const distance = (index) => Math.abs(index + 0.5 - place * values.length);
  return knownIndexes(values).sort((a, b) => distance(a) - distance(b))[0];
}
