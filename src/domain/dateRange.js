import { readDate } from './dates';
import { Refusal, readFields } from './refusal';

/** Picked dates as a range that includes both. */
export function readDateRange(picked) {
  const range = readFields({ first: () => readDate(picked.first), last: () => readDate(picked.last) });
  if (range.last < range.first) throw new Refusal('export.errors.backwards', { calendarDate: range.first }, 'last');
  return range;
}

/** For a file's name. */
export const rangeStamp = ({ first, last }) => (first === last ? first : `${first}_${last}`);
