import { parsePickedDate } from './dates';
import { Refusal, parseFields } from './refusal';

/** Picked dates as a range that includes both. */
export function parseDateRange(picked, options) {
  const range = parseFields({
    first: () => parsePickedDate(picked.first, options),
    last: () => parsePickedDate(picked.last, options),
  });
  if (range.last < range.first)
    throw new Refusal('export.errors.backwards', { calendarDate: range.first }, { field: 'last' });
  return range;
}

/** The same where either end may be null. With neither it is no range. */
export const parseOpenRange = (picked) =>
  picked.first || picked.last ? parseDateRange(picked, { optional: true }) : null;

/** For a file's name. */
export const rangeStamp = ({ first, last }) => (first === last ? first : `${first}_${last}`);
