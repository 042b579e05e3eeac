// Amounts are integers in the currency's minor unit. Typed digits never pass through a float.
import currencyTable from 'currency-codes/data';
import { MINUS, splitTypedNumber } from './numbers';
import { Refusal } from './refusal';

const MAX_DIGITS = 13;

export const ISO_CURRENCIES = currencyTable.map(({ code, currency }) => ({ code, name: currency }));

const decimalsByCode = new Map(currencyTable.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => decimalsByCode.has(code);
export const decimalsOf = (currency) => decimalsByCode.get(currency) ?? 2;

/** A typed amount in minor units, or null for an empty optional one. */
export function parseAmount(typed, { currency, decimalMark, optional = false }) {
  const text = (typed ?? '').replace(/^\s*[$€£¥￥₹₩+]|[$€£¥￥₹₩元]\s*$/g, '').trim();
  if (!text && optional) return null;
  if (!text) throw new Refusal('errors.amountRequired');
  if (MINUS.test(text)) throw new Refusal('errors.amountNegative');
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
