// From a date and time as picked on a clock face to an instant.
import { MINUTE_SEC, addDays, isCalendarDate } from './dates';
import { westernDigits } from './numbers';
import { Refusal } from './refusal';
import { dayStartSec, instantsAt } from './zones';

/** `HH:MM` from a time as people type it (9, 930, 9.30, 21h05, 9:30 pm, 9点30), or null. */
export function parseClockTime(typed) {
  const text = westernDigits(typed.normalize('NFKC')).trim().replace(/\s+/g, ' ');
  const match = /^(\d{1,2}) ?[:.,h。点时]? ?(\d\d)?分? ?(?:([ap])\.?m?\.?)?$/i.exec(text);
  if (!match) return null;
  const [, hoursText, minutes = '00', half] = match;
  let hours = Number(hoursText);
  if (half && (hours < 1 || hours > 12)) return null;
  if (half) hours = (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  if (hours * 60 + Number(minutes) > 1440 || Number(minutes) > 59) return null;
  return `${String(hours % 24).padStart(2, '0')}:${minutes}`;
}

export const floorToMinute = (sec) => Math.floor(sec / MINUTE_SEC) * MINUTE_SEC;

/** A picked minute that holds a neighbour's edge means that edge, so that no sliver is left between them. */
export const snapToEdge = (minuteSec, edges) =>
  edges.find((edge) => edge !== null && edge >= minuteSec && edge < minuteSec + MINUTE_SEC) ?? minuteSec;

/** A range that means the next time that the clock shows a time, from `sec` on. Days are not all of one length. */
export const nextFrom = (sec) => ({ minSec: sec, maxSec: sec, isNeverEarlier: true });

/** Where an end picked by its time alone falls: the next time that the clock shows it after `startSec`. */
export const dayAfter = (startSec) => nextFrom(floorToMinute(startSec) + MINUTE_SEC);

function distanceTo(sec, { minSec, maxSec, isNeverEarlier }) {
  const earlySec = minSec - (sec + MINUTE_SEC - 1);
  return earlySec > 0 && isNeverEarlier ? Infinity : Math.max(earlySec, sec - maxSec, 0);
}

/**
 * The date that a time picked alone most likely means: the one, of `date` and its neighbours, that puts it in or
 * nearest to `range`. This is how 00:50 picked as the end of a block begun at 21:21 lands on the next day.
 * A range that `keepsDate` gives up `date` only for a neighbour that puts the time inside it.
 */
export function likeliestDate({ date, time, zone, range }) {
  const distance = (candidate) => {
    const [hours, minutes] = time.split(':').map(Number);
    const instants = instantsAt(candidate, time, zone);
    // A skipped time is judged by where it would have been, so that it is refused and not moved to another day.
    if (!instants.length) instants.push(dayStartSec(candidate, zone) + (hours * 60 + minutes) * MINUTE_SEC);
    return Math.min(...instants.map((sec) => distanceTo(sec, range)));
  };
  const nearest = [addDays(date, 1), addDays(date, -1)].reduce(
    (best, candidate) => (distance(candidate) < distance(best) ? candidate : best),
    date,
  );
  return range.keepsDate && distance(nearest) > 0 ? date : nearest;
}

/** The instant picked. In a repeated hour it is the one nearer to `range`, or else the earlier. */
export function resolvePick({ date, time, zone, edges = [], range }) {
  if (!isCalendarDate(date)) throw new Refusal('errors.dateInvalid');
  if (parseClockTime(time) !== time) throw new Refusal('errors.timeInvalid');
  const [first, second] = instantsAt(date, time, zone);
  if (first === undefined) throw new Refusal('errors.timeSkipped', { time });
  const isSecondNearer = second !== undefined && range && distanceTo(second, range) < distanceTo(first, range);
  return snapToEdge(isSecondNearer ? second : first, edges);
}
