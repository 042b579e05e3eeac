// From a date and time as picked on a clock face to an instant.
import { DAY_SEC, MINUTE_SEC, addDays, isCalendarDate } from './dates';
import { Refusal } from './refusal';
import { parseClockTime } from './typedTimes';
import { dayStartSec, instantsAt } from './zones';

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

const secondOfDay = (time) => (time.slice(0, 2) * 60 + Number(time.slice(3))) * MINUTE_SEC;

function distanceOfPick({ date, time, zone, range }) {
  const instants = instantsAt(date, time, zone);
  // A skipped time is judged by where it would have been, so that it is refused and not moved to another day.
  if (!instants.length) instants.push(dayStartSec(date, zone) + secondOfDay(time));
  return Math.min(...instants.map((sec) => distanceTo(sec, range)));
}

/**
 * The date that a time picked alone most likely means: the one, of `date` and its neighbours, that puts it in or
 * nearest to `range`. This is how 00:50 picked as the end of a block begun at 21:21 lands on the next day.
 * A range that `keepsDate` gives up `date` only for a neighbour that puts the time inside it.
 */
export function likeliestDate({ date, time, zone, range }) {
  const distance = (candidate) => distanceOfPick({ date: candidate, time, zone, range });
  const nearest = [addDays(date, 1), addDays(date, -1)].reduce(
    (best, candidate) => (distance(candidate) < distance(best) ? candidate : best),
    date,
  );
  return range.keepsDate && distance(nearest) > 0 ? date : nearest;
}

/** Of the `times` that digits without am or pm can mean, the one nearest to `range`, or else to the time `shown`. */
export function likeliestTime({ times, shown, zone, range }) {
  function fromRange(time) {
    const pick = { date: shown.date, time, zone, range };
    return range && isCalendarDate(shown.date) ? distanceOfPick({ ...pick, date: likeliestDate(pick) }) : 0;
  }
  function fromShown(time) {
    const apartSec = Math.abs(secondOfDay(time) - secondOfDay(parseClockTime(shown.time) ?? '12:00'));
    return Math.min(apartSec, DAY_SEC - apartSec);
  }
  return [...times].sort((a, b) => fromRange(a) - fromRange(b) || fromShown(a) - fromShown(b))[0];
}

/** The instant picked. In a repeated hour it is the one nearer to `range`, or else the earlier. */
export function resolvePick({ date, time, zone, edges = [], range }) {
  if (!isCalendarDate(date)) throw new Refusal('errors.dateInvalid');
  if (parseClockTime(time) !== time) throw new Refusal('errors.timeInvalid');
  const [first, second] = instantsAt(date, time, zone);
  if (first === undefined) throw new Refusal('errors.timeSkipped', { clockTimes: { time } });
  const isSecondNearer = second !== undefined && range && distanceTo(second, range) < distanceTo(first, range);
  return snapToEdge(isSecondNearer ? second : first, edges);
}
