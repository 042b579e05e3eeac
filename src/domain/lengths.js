// A length in whole months, which a form holds as typed text and a unit.
import { parseQuantity } from './numbers';
import { Refusal } from './refusal';

const MONTHS_IN = { years: 12, months: 1 };
const MAX_YEARS = 200;

export const LENGTH_UNITS = Object.keys(MONTHS_IN);

/** Months in the largest unit that divides them. */
export function monthsInUnits(months) {
  const unit = months % MONTHS_IN.years ? 'months' : 'years';
  return { unit, count: months / MONTHS_IN[unit] };
}

/** The months typed, or null if nothing was. */
export function parseMonths(typed, unit, decimalMark) {
  const quantity = parseQuantity(typed, decimalMark);
  if (quantity === null) return null;
  const months = Math.round(quantity * MONTHS_IN[unit]);
  if (months >= 1 && months <= MAX_YEARS * MONTHS_IN.years) return months;
  throw new Refusal('item.errors.length', { years: MAX_YEARS });
}
