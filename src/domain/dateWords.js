// Words that name dates, in either language: `2024`, `2024-03`, `2024-03-15`, `march`, `2024年3月` and `3月15日`.
import { addDays, addMonths, isCalendarDate } from './dates';

// Whole names only, since `mar` is more often the start of Maria.
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

const FORMS = [/^(\d{4})(?:-(\d\d?)(?:-(\d\d?))?)?$/, /^(?:(\d{4})年)?(?:(\d\d?)月(?:(\d\d?)[日号])?)?$/];

const twoDigits = (number) => number && String(number).padStart(2, '0');

/** The `year`, `month` and `day` that a word names, as far as it does, or null. */
export function dateWord(word) {
  if (MONTH_NAMES.includes(word)) return { month: twoDigits(MONTH_NAMES.indexOf(word) + 1) };
  const [, year, month, day] = FORMS.map((form) => form.exec(word)).find(Boolean) ?? [];
  return year || month ? { year, month: twoDigits(month), day: twoDigits(day) } : null;
}

export const isAmongDates = (date, { year, month, day }) =>
  Boolean(date) && date.split('-').every((part, index) => part === ([year, month, day][index] ?? part));

/** Those dates as ranges { first, last }, one for each year from `firstYear` to `lastYear` that has them. */
export function rangesOf({ year, month, day }, firstYear, lastYear) {
  const years = year ? [year] : Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return years
    .map((each) => `${each}-${month ?? '01'}-${day ?? '01'}`)
    .filter((first) => isCalendarDate(first) && parseInt(first, 10) <= lastYear)
    .map((first) => ({ first, last: day ? first : addDays(addMonths(first, month ? 1 : 12), -1) }));
}
