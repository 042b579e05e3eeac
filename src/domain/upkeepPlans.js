// Upkeep that recurs, by the calendar or by hours of use.
import { HOUR_SEC, MINUTE_SEC, addDays, addMonths, daysApart, parsePickedDate } from './dates';
import { LENGTH_UNITS, monthsInUnits, parseMonths } from './lengths';
import { hoursToText, parseHours } from './numbers';
import { Refusal, parseFields } from './refusal';
import { isLive } from './spans';
import { parseName } from './text';
import { dayStartSec } from './zones';

export const INTERVAL_UNITS = ['hours', ...[...LENGTH_UNITS].reverse()];
const MAX_INTERVAL_HOURS = 100_000;

const endOfDay = (date, zone) => dayStartSec(addDays(date, 1), zone);

/** The columns of upkeep done on a date. The hours of an earlier day all count as before it. */
export const doneColumns = (doneOn, { today, nowSec, zone }) => ({
  doneOn,
  doneSec: doneOn === today ? nowSec : endOfDay(doneOn, zone),
});

/** The plan as of its last doing, which may be an upkeep entry under its label, dated `paidOn`. */
export const withPayment = ({ paidOn, ...plan }, zone) =>
  paidOn > plan.doneOn ? { ...plan, doneOn: paidOn, doneSec: endOfDay(paidOn, zone) } : plan;

/**
 * Whether it `isDue`, and the `share` of its interval that has passed. By the calendar it has a `dueOn`. By hours it
 * has the `usedSec` since it was done, of which the plan brings the `endedSec`, and a `dueSec` while the item is in use.
 */
export function planStanding(plan, { usage: { last } }, { today, nowSec }) {
  if (plan.everyMonths) {
    const dueOn = addMonths(plan.doneOn, plan.everyMonths);
    return { dueOn, isDue: dueOn <= today, share: daysApart(plan.doneOn, today) / daysApart(plan.doneOn, dueOn) };
  }
  const liveSinceSec = last && isLive(last) ? Math.max(last.startSec, plan.doneSec) : null;
  const usedSec = plan.endedSec + Math.max(0, nowSec - (liveSinceSec ?? nowSec));
  return {
    usedSec,
    dueSec: liveSinceSec && liveSinceSec + plan.everyUseSec - plan.endedSec,
    isDue: usedSec >= plan.everyUseSec,
    share: usedSec / plan.everyUseSec,
  };
}

export function planToDraft({ id, itemId, label, everyMonths, everyUseSec, doneOn }, decimalMark) {
  const { count, unit } = everyMonths ? monthsInUnits(everyMonths) : { unit: 'hours' };
  return { id, itemId, label, every: count ? String(count) : hoursToText(everyUseSec, decimalMark), unit, doneOn };
}

function parseInterval({ every, unit }, decimalMark) {
  if (!every.trim()) throw new Refusal('item.errors.intervalRequired');
  if (unit !== 'hours') return { everyMonths: parseMonths(every, unit, decimalMark), everyUseSec: null };
  const everyUseSec = Math.round((parseHours(every, decimalMark) * HOUR_SEC) / MINUTE_SEC) * MINUTE_SEC;
  if (everyUseSec > 0 && everyUseSec <= MAX_INTERVAL_HOURS * HOUR_SEC) return { everyMonths: null, everyUseSec };
  throw new Refusal('item.errors.hours', { limit: MAX_INTERVAL_HOURS });
}

/** The columns that a draft describes; `stored` is the plan so far, if there is one. */
export function parsePlan(draft, stored, present, decimalMark) {
  const { label, every, doneOn } = parseFields({
    label: () => parseName(draft.label),
    every: () => parseInterval(draft, decimalMark),
    doneOn: () => parsePickedDate(draft.doneOn, { today: present.today, storedDate: stored?.doneOn }),
  });
  return { itemId: draft.itemId, label, ...every, ...(doneOn !== stored?.doneOn && doneColumns(doneOn, present)) };
}
