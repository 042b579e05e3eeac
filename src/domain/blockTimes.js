// How the editor's two times answer a pick. A `span` is { startSec, endSec }, with a null end while live.
import { DAY_SEC, HOUR_SEC, addDays, daysApart } from './dates';
import { nextFrom } from './picks';
import { clampTo, isLive } from './spans';
import { dateAt, instantsAt, timeAt } from './zones';

const START_REACH_SEC = 6 * HOUR_SEC;

/** Where a start picked by its time alone falls. It keeps its date, unless it lies just across midnight. */
export function startRange({ startSec, endSec }, nowSec) {
  const maxSec = endSec ?? nowSec;
  return { minSec: Math.min(startSec, maxSec) - START_REACH_SEC, maxSec, keepsDate: true };
}

/** An end picked by its time alone falls in the day after the start, unless it was put further off. */
export const endRange = ({ startSec, endSec }) => (endSec - startSec < DAY_SEC ? nextFrom(startSec + 1) : undefined);

/** The end first offered for a live block. One that has run for over a day was forgotten, so now is no guide. */
export const suggestedEnd = ({ startSec }, nowSec) =>
  nowSec > startSec && nowSec - startSec < DAY_SEC ? nowSec : startSec + HOUR_SEC;

function sameTimeDaysLater(sec, days, zone) {
  const [minuteSec] = instantsAt(addDays(dateAt(sec, zone), days), timeAt(sec, zone), zone);
  return minuteSec ?? sec + days * DAY_SEC;
}

/**
 * The end that goes with a new start. Picking another date moves the whole block. An end that the editor has
 * already changed rolls on to the next day when the start passes it; the stored end stays as it is.
 */
export function endAfterStartPick(span, startSec, { storedEndSec, zone }) {
  if (isLive(span) || span.endSec <= span.startSec || !endRange(span)) return span.endSec;
  const days = daysApart(dateAt(span.startSec, zone), dateAt(startSec, zone));
  if (days && timeAt(startSec, zone) === timeAt(span.startSec, zone)) return sameTimeDaysLater(span.endSec, days, zone);
  const isPassed = span.endSec < startSec && span.endSec !== storedEndSec;
  return isPassed ? sameTimeDaysLater(span.endSec, 1, zone) : span.endSec;
}

/** The date of a money entry that is added to a block. */
export function defaultEntryDate(span, { zone, today }) {
  const startDate = dateAt(span.startSec, zone);
  return isLive(span) || startDate > today ? today : startDate;
}

/** An entry's date once its block has gone from one span to another. A block that only grew takes nothing along. */
export function carriedEntryDate(date, from, to, { zone, today }) {
  const [oldStart, newStart] = [from, to].map((span) => dateAt(span.startSec, zone));
  const days = daysApart(oldStart, newStart);
  const endStayed = isLive(from) || isLive(to) || dateAt(from.endSec, zone) === dateAt(to.endSec, zone);
  const shift = endStayed ? (date >= oldStart && date < newStart ? daysApart(date, newStart) : 0) : days;
  return addDays(date, clampTo(shift, -Infinity, Math.max(0, daysApart(date, today))));
}
