import { parsePickedDate } from './dates';
import { Refusal, parseFields } from './refusal';

/** Picked dates as a range that includes both. */
export function parseDateRange(picked) {
  const range = parseFields({ first: () => parsePickedDate(picked.first), last: () => parsePickedDate(picked.last) });
  if (range.last < range.first)
    throw new Refusal('export.errors.backwards', { calendarDate: range.first }, { field: 'last' });
  return range;
}

/** For a file's name. */
export const rangeStamp = ({ first, last }) => (first === last ? first : `${first}_${last}`);
