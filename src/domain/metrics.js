import { MINUS, splitTypedNumber } from './numbers';
import { Refusal } from './refusal';

export const METRIC_TYPES = ['number', 'count', 'boolean'];
export const METRIC_AGGREGATES = ['sum', 'avg', 'last'];
export const UNIT_LIMIT = 20;

// Together these stay within the fifteen digits that a float holds exactly.
const MAX_WHOLE_DIGITS = 9;
export const METRIC_DECIMALS = 6;

/** A value as it would be typed. Yes is `1` and no is `0`. */
export const metricToText = (value, decimalMark) => String(value).replace('.', decimalMark);

export function parseMetricValue(typed, { type, decimalMark }) {
  if (!typed.trim()) throw new Refusal('metric.errors.valueRequired');
  const digits = splitTypedNumber(typed.replace(MINUS, ''), decimalMark);
  if (!digits) throw new Refusal('metric.errors.valueInvalid');
  if (Number(digits.whole) >= 10 ** MAX_WHOLE_DIGITS) throw new Refusal('metric.errors.valueTooLarge');
  if (digits.fraction.length > METRIC_DECIMALS)
    throw new Refusal('metric.errors.valueDecimals', { limit: METRIC_DECIMALS });
  const size = Number(`${digits.whole || 0}.${digits.fraction || 0}`);
  const value = size && MINUS.test(typed) ? -size : size;
  if (type !== 'number' && (value < 0 || !Number.isInteger(value))) throw new Refusal('metric.errors.valueWhole');
  return value;
}
