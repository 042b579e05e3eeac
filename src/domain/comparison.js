// A stretch is the part of a period that is set against another: { startSec, endSec, days }.
import { addDays, dateToWallSec, daysApart } from './dates';
import { stepPeriod } from './periods';
import { dateAt, dayStartSec, offsetAt, spanOfDates, wallSecAt } from './zones';

/** Days before the ledger's `firstDate` would thin the average, so they do not count. Null if none is left. */
function stretchOf({ first, last }, firstDate, zone) {
  const days = daysApart(first > firstDate ? first : firstDate, last) + 1;
  return days > 0 ? { ...spanOfDates(first, last, zone), days } : null;
}

/** The instant on `date` at which the clock shows what it shows now. */
function sameTimeOn(date, { nowSec, zone }) {
  const wallSec = dateToWallSec(date) + wallSecAt(nowSec, zone) - dateToWallSec(dateAt(nowSec, zone));
  return wallSec - offsetAt(wallSec - offsetAt(dayStartSec(date, zone), zone), zone);
}

/**
 * A period's `own` stretch and the `earlier` one that is like it. An unfinished period runs to today, and is set
 * against as many days of the one before, up to the same time of day. `firstSec` is when the ledger begins, or null.
 */
export function likeForLike(period, firstSec, moment) {
  const { nowSec, zone } = moment;
  const today = dateAt(nowSec, zone);
  const firstDate = dateAt(firstSec ?? nowSec, zone);
  const before = stepPeriod(period, -1);
  const isUnfinished = period.last >= today;
  const own = stretchOf(isUnfinished ? { ...period, last: today } : period, firstDate, zone);
  const twin = addDays(before.first, daysApart(period.first, today));
  if (!isUnfinished || twin > before.last) return { own, earlier: stretchOf(before, firstDate, zone), isCut: false };
  const earlier = stretchOf({ ...before, last: twin }, firstDate, zone);
  return { own, earlier: earlier && { ...earlier, endSec: sameTimeOn(twin, moment) }, isCut: true };
}

/** Seconds a day in the own stretch, and their `change` from the earlier one, or null while that is not known. */
export function dailyFigures(seconds, earlierSec, { own, earlier }) {
  const average = seconds / own.days;
  return { average, change: earlierSec === null ? null : average - earlierSec / earlier.days };
}
