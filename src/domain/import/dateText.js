// Dates as files write them. A date is its `text` and what it means `inOrder` of day, month and year: the parts
// { year, month, day }, or null where that order makes no date of it. The year is null if the file has none.
import { DAY_SEC } from '../dates';
import { searchKey } from '../text';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

/** Spreadsheets count days from the end of 1899. */
export const SHEET_EPOCH_DAYS = 25569;

// How each month begins in English, German, French, Spanish, Portuguese, Italian, Dutch and Russian, without accents.
const MONTHS = [
  'jan|ene|gen|янв',
  'feb|fev|фев',
  'mar|mrz|mrt|maa|мар',
  'apr|avr|abr|апр',
  'may|mai|mag|mei|ма[ия]',
  'jun|juin|giu|июн',
  'jul|juil|lug|июл',
  'aug|aou|ago|авг',
  'sep|set|сен',
  'oct|okt|out|ott|окт',
  'nov|ноя',
  'dec|dez|dic|дек',
].map((beginnings) => new RegExp(`^(${beginnings})`));

// Weekdays, and the small words of a written date.
const IDLE_WORD =
  /^((mon|tue|wed|thu|fri|sat|sun|son|die|mit|don|fre|sam).*|mo|di|mi|do|fr|sa|so|st|nd|rd|th|of|at|de|um|t|г|в)$/;
const EASTERN_WEEKDAY = /(星期|周|週|礼拜)[一二三四五六日天]|\([^\d)]\)|.曜日|.요일/g;

/** Midnight of the parts as a wall second, or NaN if there is no such day. */
export function wallSecOf({ month, day }, year) {
  const ms = Date.UTC(year, month - 1, day);
  const isDay = month >= 1 && month <= 12 && day >= 1 && ms < Date.UTC(year, month, 1);
  return isDay && year >= 1900 && year <= 9999 ? ms / 1000 : NaN;
}

const LEAP_YEAR = 2000;

function partsOf(yearText, monthText, dayText) {
  if (yearText && yearText.length !== 2 && yearText.length !== 4) return null;
  const century = yearText?.length === 2 ? (yearText < '70' ? 2000 : 1900) : 0;
  const parts = { year: yearText ? century + Number(yearText) : null, month: Number(monthText), day: Number(dayText) };
  return Number.isNaN(wallSecOf(parts, parts.year ?? LEAP_YEAR)) ? null : parts;
}

const inAnyOrder = (parts) => ({ dmy: parts, mdy: parts, ymd: parts });

/** `numbers` are the day and perhaps the year, which comes second unless it has four digits. */
function withNamedMonth(month, numbers, isYearFirst) {
  if (!numbers.length || numbers.length > 2) return {};
  const [day, year] = isYearFirst || numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return inAnyOrder(partsOf(year, month, day));
}

function fromNumbers([first, second, third, ...more]) {
  if (!second) return first?.length === 8 ? fromNumbers(/(....)(..)(..)/.exec(first).slice(1)) : {};
  if (more.length) return {};
  if (first.length === 4) return inAnyOrder(partsOf(first, second, third));
  return {
    dmy: partsOf(third, second, first),
    mdy: partsOf(third, first, second),
    ymd: third?.length <= 2 && first.length === 2 ? partsOf(first, second, third) : null,
  };
}

function readOrders(text) {
  const plain = searchKey(text).replace(EASTERN_WEEKDAY, ' ');
  const numbersIn = (part) => part.match(/\d+/g) ?? [];
  const [marked, month] = /(\d+) ?[月월]/.exec(plain) ?? [];
  if (marked) return withNamedMonth(month, numbersIn(plain.replace(marked, ' ')), /^\d+ ?[年년]/.test(plain));
  const words = (plain.match(/\p{L}+/gu) ?? []).filter((word) => !IDLE_WORD.test(word));
  if (!words.length) return fromNumbers(numbersIn(plain));
  // Any other word may change the meaning, as the name of a zone would.
  const named = words.length === 1 && MONTHS.findIndex((beginning) => beginning.test(words[0])) + 1;
  return named ? withNamedMonth(named, numbersIn(plain)) : {};
}

/** A spreadsheet's number for a day, as `YYYY-MM-DD`. */
export const dateOfSerial = (days) => new Date((days - SHEET_EPOCH_DAYS) * DAY_SEC * 1000).toISOString().slice(0, 10);

/** Null for text that is no date in any order. */
export function parseDateText(text) {
  const inOrder = readOrders(/^\d{5}$/.test(text) ? dateOfSerial(Number(text)) : text);
  return DATE_ORDERS.some((order) => inOrder[order]) ? { text, inOrder } : null;
}
