// An item as a form holds it: amounts and quantities are the text as typed.
import { HOUR_SEC, isCalendarDate, parsePickedDate } from './dates';
import { amountToText, isCurrency, parseAmount } from './money';
import { parseHours, parseQuantity } from './numbers';
import { Refusal, parseFields } from './refusal';
import { nameColumns, parseName, parseText } from './text';

export const RETIRE_REASONS = ['wornOut', 'sold', 'givenAway', 'lost', 'other'];
export const NOT_RETIRED = { status: 'active', retiredOn: null, retireReason: null, resaleMinor: null };

const MONTHS_IN = { years: 12, months: 1 };
export const LIFESPAN_UNITS = Object.keys(MONTHS_IN);
const MAX_LIFESPAN_YEARS = 200;
const MAX_EARLIER_HOURS = 1_000_000;

/** A lifespan in the largest unit that divides it. */
export function lifespanInUnits(months) {
  const unit = months % MONTHS_IN.years ? 'months' : 'years';
  return { unit, count: months / MONTHS_IN[unit] };
}

/** A new item, from what a link may carry. Whatever does not make sense is left empty. */
export function blankItem({ name = '', priceMinor, currency, purchasedOn }, usualCurrency) {
  const hasUnknownCurrency = Boolean(currency) && !isCurrency(currency);
  return {
    ...NOT_RETIRED,
    name: String(name),
    note: '',
    currency: isCurrency(currency) ? currency : usualCurrency,
    priceMinor: /^\d{1,13}$/.test(priceMinor) && !hasUnknownCurrency ? Number(priceMinor) : null,
    purchasedOn: isCalendarDate(purchasedOn) ? purchasedOn : null,
    lifespanMonths: null,
    earlierUseSec: 0,
    photos: [],
    receipts: [],
  };
}

export const retirementToDraft = ({ retiredOn, retireReason, resaleMinor, currency }, decimalMark) => ({
  retiredOn,
  retireReason,
  resale: amountToText(resaleMinor, { currency, decimalMark }),
});

const hoursToText = (seconds, decimalMark) =>
  String(Math.round((seconds / HOUR_SEC) * 100) / 100 || '').replace('.', decimalMark);

export function itemToDraft(item, decimalMark) {
  const { id, name, note, purchasedOn, currency, photos, receipts } = item;
  const lifespan = lifespanInUnits(item.lifespanMonths ?? 0);
  return {
    id,
    name,
    note,
    purchasedOn,
    currency,
    photos,
    receipts,
    price: amountToText(item.priceMinor, { currency, decimalMark }),
    lifespan: String(lifespan.count || ''),
    lifespanUnit: lifespan.unit,
    earlierHours: hoursToText(item.earlierUseSec, decimalMark),
    ...retirementToDraft(item, decimalMark),
  };
}

function parseLifespan({ lifespan, lifespanUnit }, decimalMark) {
  const quantity = parseQuantity(lifespan, decimalMark);
  if (quantity === null) return null;
  const months = Math.round(quantity * MONTHS_IN[lifespanUnit]);
  if (months >= 1 && months <= MAX_LIFESPAN_YEARS * MONTHS_IN.years) return months;
  throw new Refusal('item.errors.lifespan', { years: MAX_LIFESPAN_YEARS });
}

function parseEarlierUse(typed, stored, decimalMark) {
  // The form shows a rounded figure, which must not replace the exact one.
  if (stored && typed === hoursToText(stored.earlierUseSec, decimalMark)) return stored.earlierUseSec;
  const hours = parseHours(typed, decimalMark) ?? 0;
  if (hours <= MAX_EARLIER_HOURS) return Math.round(hours * HOUR_SEC);
  throw new Refusal('item.errors.earlierHours', { limit: MAX_EARLIER_HOURS });
}

/** The columns of a retirement. `item` has the purchase date and currency that will stand beside it. */
export function parseRetirement(draft, item, { decimalMark, today }) {
  const { retiredOn, resale } = parseFields({
    retiredOn: () => {
      const date = parsePickedDate(draft.retiredOn, { today, storedDate: item.retiredOn });
      if (!item.purchasedOn || date >= item.purchasedOn) return date;
      // The fault lies with the date that was changed.
      if (date === item.retiredOn)
        throw new Refusal('item.errors.boughtAfterRetired', { calendarDate: date }, { field: 'purchasedOn' });
      throw new Refusal('item.errors.retiredBeforeBought', { calendarDate: item.purchasedOn });
    },
    resale: () => parseAmount(draft.resale, { currency: item.currency, decimalMark, optional: true }),
  });
  return { status: 'retired', retiredOn, retireReason: draft.retireReason, resaleMinor: resale };
}

/**
 * The columns that a draft describes; `stored` is the item so far, if there is one. Price and resale are both read
 * from their text, so a change of currency keeps 150 as 150 whatever the two currencies' decimals.
 */
export function parseItem(draft, stored, { decimalMark, today }) {
  const { currency } = draft;
  const fields = parseFields({
    name: () => parseName(draft.name),
    price: () => parseAmount(draft.price, { currency, decimalMark, optional: true }),
    purchasedOn: () => parsePickedDate(draft.purchasedOn, { today, storedDate: stored?.purchasedOn, optional: true }),
    lifespan: () => parseLifespan(draft, decimalMark),
    earlierHours: () => parseEarlierUse(draft.earlierHours, stored, decimalMark),
    note: () => parseText(draft.note),
    retirement: () =>
      stored?.status === 'retired'
        ? parseRetirement(draft, { ...stored, currency, purchasedOn: draft.purchasedOn }, { decimalMark, today })
        : NOT_RETIRED,
  });
  return {
    ...nameColumns(fields.name),
    note: fields.note,
    purchasedOn: fields.purchasedOn,
    priceMinor: fields.price,
    currency,
    lifespanMonths: fields.lifespan,
    earlierUseSec: fields.earlierHours,
    ...fields.retirement,
  };
}
