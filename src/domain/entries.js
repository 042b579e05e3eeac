// A money entry as a form holds it: its `amount` is the text as typed.
import { parsePickedDate } from './dates';
import { amountToText, parseAmount } from './money';
import { parseFields } from './refusal';
import { TEXT_LIMITS, parseText } from './text';

export const entryToDraft = ({ amountMinor, ...entry }, decimalMark) => ({
  ...entry,
  amount: amountToText(amountMinor, { currency: entry.currency, decimalMark }),
});

/** The entry that a draft describes. Refusals name the fields `amount`, `label` and `date`. */
export function parseEntry({ id, currency, direction, itemId = null, ...draft }, { decimalMark, today, storedDate }) {
  const { amount, label, date } = parseFields({
    amount: () => parseAmount(draft.amount, { currency, decimalMark }),
    label: () => parseText(draft.label, TEXT_LIMITS.name),
    date: () => parsePickedDate(draft.date, { today, storedDate }),
  });
  return { id, amountMinor: amount, currency, direction, label, date, itemId };
}
