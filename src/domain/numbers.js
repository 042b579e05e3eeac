// Numbers as people type them.

const MAX_TYPED_LENGTH = 40;

export const MINUS = /^\s*[-−–－]/;

export const westernDigits = (text) =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf));

// Groups of three, or India's twos before the last three.
const isGrouped = (whole) => /^\d*$|^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d\d\1)+)\d{3}$/.test(whole);

/**
 * The whole and fractional digits of an unsigned number as people type it, or null. The last mark is the decimal
 * one unless it repeats; a lone mark before exactly three digits is read by the device's `decimalMark`.
 */
export function splitTypedNumber(typed, decimalMark) {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  const text = westernDigits(typed.normalize('NFKC'))
    .replace(/[\u066b。]/g, '.')
    .replace(/[\u066c'’]/g, ' ')
    .trim();
  const [, head, mark, tail] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isLoneGroupMark = mark !== decimalMark && tail?.length === 3 && /^[1-9]\d{0,2}$/.test(head);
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

/** The same for hours: `8`, `7.5 h`, `7:30` or `7h30`. */
export function parseHours(typed, decimalMark) {
  const [, hours, minutes] = /^\s*(\d+) ?[:h] ?([0-5]\d)\s*$/i.exec(typed.normalize('NFKC')) ?? [];
  if (hours) return Number(hours) + minutes / 60;
  return parseQuantity(typed.replace(/(h|hrs?|hours?|小时)\s*$/i, ''), decimalMark);
}
