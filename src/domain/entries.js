// A money entry as a form holds it: its `amount` is the text as typed.
import { readDate } from './dates';
import { amountToText, readAmount } from './money';
import { readFields } from './refusal';
import { TEXT_LIMITS, readText } from './text';

export const entryToDraft = ({ amountMinor, ...entry }, decimalMark) => ({
  ...entry,
  amount: amountToText(amountMinor, { currency: entry.currency, decimalMark }),
});

/** The entry that a draft describes. Refusals name the fields `amount`, `label` and `date`. */
export function readEntry({ id, currency, direction, itemId = null, ...draft }, { decimalMark, today, storedDate }) {
  const { amount, label, date } = readFields({
    amount: () => readAmount(draft.amount, { currency, decimalMark }),
    label: () => readText(draft.label, TEXT_LIMITS.name),
    date: () => readDate(draft.date, { today, storedDate }),
  });
  return { id, amountMinor: amount, currency, direction, label, date, itemId };
}
