// Amounts are integers in the currency's minor unit. Typed digits never pass through a float.
import isoTable from 'currency-codes/data';
import { currenciesWritten } from './currencies';
import { hasLoneMark, plainNumerals, splitTypedNumber } from './numbers';
import { Refusal } from './refusal';

const MAX_DIGITS = 13;
const MAX_TYPED_LENGTH = 400;

// The library's list is older than the Caribbean guilder.
const decimalsByCode = new Map([...isoTable.map(({ code, digits }) => [code, digits]), ['XCG', 2]]);

/** Any code that an amount may be stored in, which is more than are offered. */
export const isCurrency = (code) => decimalsByCode.has(code);
export const decimalsOf = (currency) => decimalsByCode.get(currency) ?? 2;

// A dot straight after a letter ends a sign, as in `Rs.50`.
const TERM = /^((?:[\p{L}\p{M}/]\.|[^\d.,])*)([.,]?\d(?:.*\d)?[.,]?)(\D*)$/u;

/** One term of a sum as its `number` and the `signs` on either side. */
function parseTerm(typed) {
  // A dash can stand for no cents: `12.–`, `12:-`, `1500/-`.
  const text = typed.replace(/(\d)(?:([.,])|[:/])[-−–—]{1,2}(?!\d)/, '$1$2');
  if (/[-−–—]/.test(text)) throw new Refusal('errors.amountNegative');
  const [, before, number, after] = TERM.exec(text) ?? [];
  // After a number, K and M mean thousands and millions more often than kwacha or maloti.
  if (!number || /^\s*[km]$/i.test(after)) throw new Refusal('errors.amountInvalid');
  return { number, signs: [before.trim(), after.trim()].filter(Boolean) };
}

/** Refuses signs that are not those of `currency`. The offer's `currencies` fit them all, the likeliest first. */
function checkSigns(signs, currency) {
  const meanings = signs.map((sign) => currenciesWritten(sign, currency));
  if (meanings.some((codes) => !codes.length)) throw new Refusal('errors.amountInvalid');
  const foreign = meanings.findIndex((codes) => !codes.includes(currency));
  if (foreign < 0) return;
  const currencies = meanings[foreign].filter((code) => meanings.every((codes) => codes.includes(code)));
  if (!currencies.length) throw new Refusal('errors.amountMixed');
  throw new Refusal('errors.amountOtherCurrency', { sign: signs[foreign], currency }, { offer: { currencies } });
}

function parseMinorUnits(number, { currency, decimalMark }) {
  const digits = splitTypedNumber(number, decimalMark);
  if (!digits) throw new Refusal('errors.amountInvalid');
  const decimals = decimalsOf(currency);
  const fraction = /^00?$/.test(digits.fraction) ? '' : digits.fraction;
  if (fraction.length > decimals) {
    throw new Refusal(decimals ? 'errors.amountDecimals' : 'errors.amountWhole', { currency, decimals });
  }
  return Number(digits.whole + fraction.padEnd(decimals, '0'));
}

/**
 * With three decimals, `12.500` on a device that writes `12,5` may be either. Each of the offer's `readings` has
 * that term's `amountMinor`, and the whole `text` rewritten to say so.
 */
function checkMarks(numbers, { currency, decimalMark }) {
  const unclear = numbers.find((number) => hasLoneMark(number) && !number.includes(decimalMark));
  if (!unclear || decimalsOf(currency) < 3) return;
  const readings = [decimalMark, ''].map((mark) => {
    const clear = unclear.replace(/[.,]/, mark);
    return {
      amountMinor: parseMinorUnits(clear, { currency, decimalMark }),
      text: numbers.map((number) => (number === unclear ? clear : number)).join('+'),
    };
  });
  throw new Refusal('errors.amountUnclear', { number: unclear }, { offer: { readings } });
}

/** A typed amount or sum in minor units, or null for an empty optional one. */
export function parseAmount(typed, { currency, decimalMark, optional = false }) {
  if (typed?.length > MAX_TYPED_LENGTH) throw new Refusal('errors.tooLong', { limit: MAX_TYPED_LENGTH });
  const terms = plainNumerals(typed ?? '', decimalMark)
    .split('+')
    .map((term) => term.trim())
    .filter(Boolean)
    .map(parseTerm);
  if (!terms.length && optional) return null;
  if (!terms.length) throw new Refusal('errors.amountRequired');
  checkSigns(
    terms.flatMap((term) => term.signs),
    currency,
  );
  const numbers = terms.map((term) => term.number);
  checkMarks(numbers, { currency, decimalMark });
  const total = numbers.reduce((sum, number) => sum + parseMinorUnits(number, { currency, decimalMark }), 0);
  if (total >= 10 ** MAX_DIGITS) throw new Refusal('errors.amountTooLarge');
  return total;
}

/** An amount as it would be typed, for a field that edits it. */
export function amountToText(amountMinor, { currency, decimalMark }) {
  if (amountMinor === null) return '';
  const decimals = decimalsOf(currency);
  const digits = String(amountMinor).padStart(decimals + 1, '0');
  return decimals ? digits.slice(0, -decimals) + decimalMark + digits.slice(-decimals) : digits;
}

/** An amount that nobody can misread: it has no thousands marks, and three decimals lose their last zeros. */
export function spellAmount(amountMinor, { currency, decimalMark }) {
  const text = amountToText(amountMinor, { currency, decimalMark });
  return `${decimalsOf(currency) < 3 ? text : text.replace(/[.,]?0+$/, '')} ${currency}`;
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
