// Where an item's records contradict each other. The keeper may know better, so each is a question and no rule.
import { Refusal } from './refusal';
import { compareText } from './text';
import { dateAt } from './zones';

const known = (dates) => dates.filter(Boolean).sort();

/**
 * From an item's dated facts, its conflicts: { id, name, reason, calendarDate, otherDate, field }. The first date is
 * that of a use or of upkeep, and `otherDate` that of the item's `field`.
 */
export function listConflicts(facts, zone) {
  const { id, name, purchasedOn, retiredOn } = facts;
  const dateOf = (sec) => sec !== null && dateAt(sec, zone);
  const uses = known([dateOf(facts.firstSec), dateOf(facts.lastSec), ...facts.talliedOn]);
  const upkeep = known(facts.upkeepOn);
  const conflict = (reason, calendarDate, field) => ({
    id,
    name,
    reason,
    calendarDate,
    field,
    otherDate: facts[field],
  });
  return [
    uses[0] < purchasedOn && conflict('useBefore', uses[0], 'purchasedOn'),
    upkeep[0] < purchasedOn && conflict('upkeepBefore', upkeep[0], 'purchasedOn'),
    uses.at(-1) > retiredOn && conflict('useAfter', uses.at(-1), 'retiredOn'),
    upkeep.at(-1) > retiredOn && conflict('upkeepAfter', upkeep.at(-1), 'retiredOn'),
    facts.isPriceAlsoUpkeep && conflict('priceTwice', purchasedOn, null),
  ].filter(Boolean);
}

/** Refuses the conflicts that a change brought, and offers them for the question. One that was accepted stays so. */
export function refuseNewConflicts(before, after) {
  const keyOf = ({ id, reason, otherDate }) => [id, reason, otherDate].join();
  const accepted = before.map(keyOf);
  const conflicts = after.filter((conflict) => !accepted.includes(keyOf(conflict)));
  if (conflicts.length) throw conflictRefusal(conflicts[0], { conflicts });
}

export const conflictRefusal = (conflict, offer) =>
  new Refusal(`item.conflicts.${conflict.reason}`, conflict, { offer });

/** The change to a draft that would end its first conflict, as { field, date }, or null if the draft has no such field. */
export function mendingOf(conflicts, draft) {
  const { field } = conflicts[0];
  if (!draft[field]) return null;
  const dates = conflicts.filter((conflict) => conflict.field === field).map(({ calendarDate }) => calendarDate);
  return { field, date: dates.sort(compareText).at(field === 'purchasedOn' ? 0 : -1) };
}
