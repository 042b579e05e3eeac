// Amounts are integers in the currency's minor unit. Typed digits never pass through a float.
import currencyTable from 'currency-codes/data';
import { Refusal } from './refusal';

const MAX_DIGITS = 13;
const MAX_TYPED_LENGTH = 40;

export const ISO_CURRENCIES = currencyTable.map(({ code, currency }) => ({ code, name: currency }));

const decimalsByCode = new Map(currencyTable.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => decimalsByCode.has(code);
export const decimalsOf = (currency) => decimalsByCode.get(currency) ?? 2;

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

/** The same, with or without a word for hours after it. */
export const parseHours = (typed, decimalMark) =>
  parseQuantity(typed.replace(/(h|hrs?|hours?|小时)\s*$/i, ''), decimalMark);

/** A typed amount in minor units, or null for an empty optional one. */
export function readAmount(typed, { currency, decimalMark, optional = false }) {
  const text = (typed ?? '').replace(/^\s*[$€£¥￥₹₩+]|[$€£¥￥₹₩元]\s*$/g, '').trim();
  if (!text && optional) return null;
  if (!text) throw new Refusal('errors.amountRequired');
  if (/^[-−–]/.test(text)) throw new Refusal('errors.amountNegative');
  const digits = splitTypedNumber(text, decimalMark);
  if (!digits) throw new Refusal('errors.amountInvalid');
  const decimals = decimalsOf(currency);
  if (digits.fraction.length > decimals) {
    throw new Refusal(decimals ? 'errors.amountDecimals' : 'errors.amountWhole', { currency, decimals });
  }
  const minor = (digits.whole + digits.fraction.padEnd(decimals, '0')).replace(/^0+/, '');
  if (minor.length > MAX_DIGITS) throw new Refusal('errors.amountTooLarge');
  return Number(minor);
}

/** An amount as it would be typed, for a field that edits it. */
export function amountToText(amountMinor, { currency, decimalMark }) {
  if (amountMinor === null) return '';
  const decimals = decimalsOf(currency);
  const digits = String(amountMinor).padStart(decimals + 1, '0');
  return decimals ? digits.slice(0, -decimals) + decimalMark + digits.slice(-decimals) : digits;
}

export const toMajorUnits = (amountMinor, currency) => amountMinor / 10 ** decimalsOf(currency);

/** One total per currency and direction, since currencies are never added together. */
export function totalEntries(entries) {
  const totals = new Map();
  for (const { currency, direction, amountMinor } of entries) {
    const key = `${currency} ${direction}`;
    totals.set(key, { currency, direction, amountMinor: (totals.get(key)?.amountMinor ?? 0) + amountMinor });
  }
  return [...totals.values()];
}
