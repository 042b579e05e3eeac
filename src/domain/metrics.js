import { MINUS, splitTypedNumber } from './numbers';
import { Refusal, refusalOf } from './refusal';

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
  // Three zeros after the decimal mark were more likely meant as thousands.
  const isCount = value >= 0 && /^0{0,2}$/.test(digits.fraction);
  if (type !== 'number' && !isCount) throw new Refusal('metric.errors.valueWhole');
  return value;
}

/** The text of a count after a step `by` one either way, or null if that gives no count. An empty field is 0. */
export function steppedCount(typed, by, decimalMark) {
  const parse = (text) => parseMetricValue(text.trim() || '0', { type: 'count', decimalMark });
  if (refusalOf(() => parse(typed))) return null;
  const stepped = String(parse(typed) + by);
  return refusalOf(() => parse(stepped)) ? null : stepped;
}
