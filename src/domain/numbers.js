// Numbers as people type them.
import { HOUR_SEC } from './dates';

const MAX_TYPED_LENGTH = 40;

export const MINUS = /^\s*[-−–－]/;

const DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits in a row from zero to nine, and some of those rows adjoin.
function valueOfDigit(digit) {
  let value = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - value - 1))) value += 1;
  return value % 10;
}

export const westernDigits = (text) => text.replace(/\p{Nd}/gu, valueOfDigit);

/** Typed text in plain digits and marks. Raised digits and fractions stay as they are, since 12⁵⁰ is not 1250. */
export const plainNumerals = (typed, decimalMark) =>
  westernDigits(typed.replace(/\P{No}+/gu, (part) => part.normalize('NFKC')))
    .replace(/\p{Cf}/gu, '')
    .replaceAll('\u066b', decimalMark)
    .replaceAll('。', '.')
    .replace(/[\u066c'’]/g, ' ')
    .trim();

/** Whether plain numerals are a lone mark before exactly three digits, which some read as thousands and some not. */
export const hasLoneMark = (numerals) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(numerals);

// Groups of three, or India's twos before the last three.
const isGrouped = (whole) => /^\d*$|^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d\d\1)+)\d{3}$/.test(whole);

/**
 * The whole and fractional digits of an unsigned number as people type it, or null. The last mark is the decimal
 * one unless it repeats; a lone mark before exactly three digits is read by the device's `decimalMark`.
 */
export function splitTypedNumber(typed, decimalMark) {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  const text = plainNumerals(typed, decimalMark);
  const [, head, mark, tail] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isLoneGroupMark = mark !== decimalMark && hasLoneMark(text);
  const hasFraction = mark && !head.includes(mark) && !isLoneGroupMark;
  const [whole, fraction] = hasFraction ? [head, tail] : [text, ''];
  if (!isGrouped(whole) || !(whole + fraction)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

/** A typed number of zero or more, null if nothing was typed, or NaN. */
export function parseQuantity(typed, decimalMark) {
  if (!typed.trim()) return null;
  const digits = splitTypedNumber(typed, decimalMark);
  return digits ? Number(`0${digits.whole}.${digits.fraction}`) : NaN;
}

/** Seconds as a form shows them in hours, to two decimals; nothing for none. */
export const hoursToText = (seconds, decimalMark) =>
  String(Math.round((seconds / HOUR_SEC) * 100) / 100 || '').replace('.', decimalMark);

/** A typed number of hours: `8`, `7.5 h`, `7:30` or `7h30`. */
export function parseHours(typed, decimalMark) {
  const [, hours, minutes] = /^\s*(\d+) ?[:h] ?([0-5]\d)\s*$/i.exec(plainNumerals(typed, decimalMark)) ?? [];
  if (hours) return Number(hours) + minutes / 60;
  return parseQuantity(typed.replace(/(h|hrs?|hours?|小时)\s*$/i, ''), decimalMark);
}
