// Amounts in a sheet. They are read as typed ones are, but by the file's own decimal mark and not the device's.
import { likeliestCurrencies } from '../currencies';
import { decimalsOf, isCurrency, parseAmount } from '../money';
import { hasLoneMark, plainNumerals, splitTypedNumber } from '../numbers';
import { Refusal } from '../refusal';
import { remembering } from '../remembering';
import { remark } from './cells';

const AMOUNT_ROLES = ['expense', 'income', 'price', 'resale'];
const MARKS = ['.', ','];
const SEARCHED_ROWS = 2000;

const numeralsIn = (text) => /(^[.,])?\d([\d., ]*\d)?/.exec(plainNumerals(text, '.'))?.[0] ?? '';

/** The decimal mark that the sheet's clear amounts agree on, if they do. */
function findDecimalMark(sheet, cells) {
  const columns = AMOUNT_ROLES.flatMap((role) => cells.columnsOf(role));
  const texts = sheet.rows.slice(0, SEARCHED_ROWS).flatMap((row) => columns.map((column) => row[column] || ''));
  const marks = new Set(texts.map((text) => text && /([.,])\d\d?$/.exec(numeralsIn(text))?.[1]).filter(Boolean));
  return marks.size === 1 ? [...marks][0] : null;
}

const withoutExponent = (text) =>
  /^\d+([.,]\d+)?e[+-]?\d\d?$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;

/** The amount, or its `error`. A formula's result is rounded to the currency's decimals, as its sheet shows it. */
function tryAmount(text, currency, decimalMark) {
  const [numerals, decimals] = [numeralsIn(text), decimalsOf(currency)];
  const { whole, fraction = '' } = splitTypedNumber(numerals, decimalMark) ?? { whole: numerals };
  const clear = [whole, fraction.slice(0, decimals)].join('.').replace(/\.$/, '');
  try {
    const amountMinor = parseAmount(plainNumerals(text, '.').replace(numerals, clear), { currency, decimalMark: '.' });
    return { amountMinor: amountMinor + Number(fraction[decimals] >= '5'), currency };
  } catch (error) {
    if (error instanceof Refusal) return { error };
    throw error;
  }
}

/** Returns `readAmount(row, column, expected)`: { amountMinor, currency }, or null for none or one that it remarks on. */
export function createAmountReader(sheet, cells, { ask, currency: usual }) {
  const sheetMark = remembering(() => sheet.decimalMark ?? findDecimalMark(sheet, cells));
  // A heading can name the currency: `Expense (EUR)`, `Price (€)`.
  const signIn = remembering(
    (column) => /[(（[]\s*([A-Z]{3}|\p{Sc})\s*[)）\]]/u.exec(sheet.headings[column])?.[1] ?? '',
  );

  function currencyOf(text, expected) {
    const { error } = tryAmount(text, expected, '.');
    if (error?.code !== 'errors.amountOtherCurrency') return expected;
    const likely = likeliestCurrencies(error.offer.currencies, usual);
    if (likely.length === 1) return likely[0];
    const options = likely.map((value) => ({ value, readings: [{ text, amount: tryAmount(text, value, '.') }] }));
    return ask({ topic: 'currency', options });
  }

  function decimalMarkOf(text, currency) {
    if (!hasLoneMark(numeralsIn(text))) return '.';
    if (sheetMark()) return sheetMark();
    // With no decimals to mark, it can only part thousands.
    if (!decimalsOf(currency)) return numeralsIn(text).includes('.') ? ',' : '.';
    const options = MARKS.map((value) => ({ value, readings: [{ text, amount: tryAmount(text, currency, value) }] }));
    return options[0].readings[0].amount.error ? '.' : ask({ topic: 'mark', options });
  }

  const currencyNamed = remembering((sign) => {
    if (isCurrency(sign.toUpperCase())) return sign.toUpperCase();
    const currency = currencyOf(`${sign} 1`, usual);
    return tryAmount(`${sign} 1`, currency, '.').error ? null : currency;
  });

  const amountIn = remembering((expected) =>
    remembering((written) => {
      const text = withoutExponent(written);
      const currency = currencyOf(text, expected);
      return tryAmount(text, currency, decimalMarkOf(text, currency));
    }),
  );

  return function readAmount(row, column, expected = usual) {
    const text = cells.textAt(row, column);
    if (!text || /^[-–—]$/.test(text)) return null;
    const sign = cells.text(row, 'currency') || signIn(column);
    const currency = sign ? currencyNamed(sign) : expected;
    const amount = currency && amountIn(currency)(text);
    if (amount && !amount.error) return amount;
    remark(row, 'detail', `${text} ${sign}`.trim());
    return null;
  };
}
