// An item as a form holds it: amounts and quantities are the text as typed.
import { dequal } from 'dequal/lite';
import { HOUR_SEC, parsePickedDate } from './dates';
import { LENGTH_UNITS, monthsInUnits, parseMonths } from './lengths';
import { amountToText, parseAmount } from './money';
import { hoursToText, parseHours, parseQuantity } from './numbers';
import { Refusal, parseFields } from './refusal';
import { nameColumns, parseName, parseText } from './text';

export const RETIRE_REASONS = ['wornOut', 'sold', 'givenAway', 'lost', 'other'];
export const NOT_RETIRED = { status: 'active', retiredOn: null, retireReason: null, resaleMinor: null };
export const WARRANTY_UNITS = [...LENGTH_UNITS, 'date'];

const MAX_EARLIER_USE = 1_000_000;

/** A new item, with any `fields` that are known already. */
export const blankItem = (fields, currency) => ({
  ...NOT_RETIRED,
  name: '',
  kind: null,
  note: '',
  currency,
  priceMinor: null,
  purchasedOn: null,
  lifespanMonths: null,
  warrantyMonths: null,
  warrantyEndsOn: null,
  earlierUseSec: 0,
  earlierUses: 0,
  photos: [],
  receipts: [],
  ...fields,
});

export const retirementToDraft = ({ retiredOn, retireReason, resaleMinor, currency }, decimalMark) => ({
  retiredOn,
  retireReason,
  resale: amountToText(resaleMinor, { currency, decimalMark }),
});

export function itemToDraft(item, decimalMark) {
  const { id, name, kind, note, purchasedOn, warrantyEndsOn, currency, photos, receipts } = item;
  const [lifespan, warranty] = [item.lifespanMonths, item.warrantyMonths].map((months) => monthsInUnits(months ?? 0));
  return {
    id,
    name,
    kind,
    note,
    purchasedOn,
    currency,
    photos,
    receipts,
    price: amountToText(item.priceMinor, { currency, decimalMark }),
    lifespan: String(lifespan.count || ''),
    lifespanUnit: lifespan.unit,
    warranty: String(warranty.count || ''),
    warrantyUnit: warrantyEndsOn ? 'date' : warranty.unit,
    warrantyEndsOn,
    earlierHours: hoursToText(item.earlierUseSec, decimalMark),
    earlierUses: String(item.earlierUses || ''),
    ...retirementToDraft(item, decimalMark),
  };
}

const READ_TOGETHER = { price: ['currency'], lifespan: ['lifespanUnit'], warranty: ['warrantyUnit'] };

/** The draft of a `listed` item, with all that was filled into the draft of a new one laid over it. */
export function draftOverListed(draft, listed) {
  const blank = itemToDraft(blankItem({}, draft.currency), '.');
  const filled = Object.keys(draft)
    .filter((field) => !dequal(draft[field], blank[field]))
    .flatMap((field) => [field, ...(READ_TOGETHER[field] ?? [])]);
  return {
    ...listed,
    ...Object.fromEntries(filled.map((field) => [field, draft[field]])),
    name: listed.name,
    note: [listed.note, draft.note].filter(Boolean).join('\n\n'),
    photos: [...listed.photos, ...draft.photos],
    receipts: [...listed.receipts, ...draft.receipts],
  };
}

function parseEarlierHours(typed, stored, decimalMark) {
  // The form shows a rounded figure, which must not replace the exact one.
  if (stored && typed === hoursToText(stored.earlierUseSec, decimalMark)) return stored.earlierUseSec;
  const hours = parseHours(typed, decimalMark) ?? 0;
  if (hours <= MAX_EARLIER_USE) return Math.round(hours * HOUR_SEC);
  throw new Refusal('item.errors.hours', { limit: MAX_EARLIER_USE });
}

function parseEarlierUses(typed, decimalMark) {
  const uses = parseQuantity(typed, decimalMark) ?? 0;
  if (Number.isInteger(uses) && uses <= MAX_EARLIER_USE) return uses;
  throw new Refusal('item.errors.uses', { limit: MAX_EARLIER_USE });
}

function parseWarrantyEnd({ warrantyEndsOn, purchasedOn }) {
  const date = parsePickedDate(warrantyEndsOn, { optional: true });
  if (date && date < purchasedOn) throw new Refusal('item.errors.warrantyBeforeBought', { calendarDate: purchasedOn });
  return date;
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
  const { currency, kind, warrantyUnit } = draft;
  const isWarrantyDated = warrantyUnit === 'date';
  const fields = parseFields({
    name: () => parseName(draft.name),
    price: () => parseAmount(draft.price, { currency, decimalMark, optional: true }),
    purchasedOn: () => parsePickedDate(draft.purchasedOn, { today, storedDate: stored?.purchasedOn, optional: true }),
    lifespan: () => parseMonths(draft.lifespan, draft.lifespanUnit, decimalMark),
    earlierHours: () => parseEarlierHours(draft.earlierHours, stored, decimalMark),
    earlierUses: () => parseEarlierUses(draft.earlierUses, decimalMark),
    note: () => parseText(draft.note),
    warranty: () => (isWarrantyDated ? null : parseMonths(draft.warranty, warrantyUnit, decimalMark)),
    warrantyEndsOn: () => (isWarrantyDated ? parseWarrantyEnd(draft) : null),
    retirement: () =>
      stored?.status === 'retired'
        ? parseRetirement(draft, { ...stored, currency, purchasedOn: draft.purchasedOn }, { decimalMark, today })
        : NOT_RETIRED,
  });
  const terms = {
    purchasedOn: fields.purchasedOn,
    lifespanMonths: fields.lifespan,
    warrantyMonths: fields.warranty,
    warrantyEndsOn: fields.warrantyEndsOn,
  };
  const hasNewTerms = Object.keys(terms).some((column) => terms[column] !== stored?.[column]);
  return {
    ...nameColumns(fields.name),
    kind,
    note: fields.note,
    priceMinor: fields.price,
    currency,
    ...terms,
    // What was dismissed under the old dates may be news under these.
    dismissedOn: hasNewTerms ? null : stored.dismissedOn,
    earlierUseSec: fields.earlierHours,
    earlierUses: fields.earlierUses,
    ...fields.retirement,
  };
}
