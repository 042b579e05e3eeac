// Instants are whole UTC seconds. A "wall second" is what the zone's clock shows, counted as if it were UTC.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC, addDays, dateToWallSec, wallSecToDate } from './dates';

// Intl is slow on phones, so it is asked once per stretch. No zone changes its offset twice within one.
const STRETCH_SEC = 4 * DAY_SEC;
const stretchesByZone = new Map();

// This reads Intl's `longOffset`, which Hermes has on both systems, for any zone that the system itself names.
const askOffset = (sec, zone) => Math.round(tzOffset(zone, new Date(sec * 1000)) * MINUTE_SEC);

/** The first second in (low, high] that passes a test which fails at `low` and passes at `high`. */
function firstSecondWhere(low, high, passes) {
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) high = middle;
    else low = middle;
  }
  return high;
}

function measureStretch(index, zone) {
  const startSec = index * STRETCH_SEC;
  const endSec = startSec + STRETCH_SEC;
  const before = askOffset(startSec, zone);
  const after = askOffset(endSec, zone);
  const changeSec =
    before === after ? endSec : firstSecondWhere(startSec, endSec, (sec) => askOffset(sec, zone) !== before);
  return { before, after, changeSec };
}

export function offsetAt(sec, zone) {
  if (!stretchesByZone.has(zone)) stretchesByZone.set(zone, new Map());
  const stretches = stretchesByZone.get(zone);
  const index = Math.floor(sec / STRETCH_SEC);
  if (!stretches.has(index)) stretches.set(index, measureStretch(index, zone));
  const { before, after, changeSec } = stretches.get(index);
  return sec < changeSec ? before : after;
}

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');
const hoursAndMinutes = (sec) => `${twoDigits(sec / HOUR_SEC)}:${twoDigits((sec % HOUR_SEC) / MINUTE_SEC)}`;

export const wallSecAt = (sec, zone) => sec + offsetAt(sec, zone);
export const dateAt = (sec, zone) => wallSecToDate(wallSecAt(sec, zone));

/** 24-hour `HH:MM`. */
export const timeAt = (sec, zone) => hoursAndMinutes(((wallSecAt(sec, zone) % DAY_SEC) + DAY_SEC) % DAY_SEC);

/** `+02:00`. */
export function offsetLabelAt(sec, zone) {
  const offset = offsetAt(sec, zone);
  return (offset < 0 ? '-' : '+') + hoursAndMinutes(Math.abs(offset));
}

/** The instants at which the zone's clock shows a wall second: none if it was skipped, two in a repeated hour. */
export function instantsAtWall(wallSec, zone) {
  const before = offsetAt(wallSec - DAY_SEC, zone);
  const after = offsetAt(wallSec + DAY_SEC, zone);
  if (before === after) return [wallSec - before];
  return [wallSec - before, wallSec - after].filter((sec) => wallSecAt(sec, zone) === wallSec);
}

/** The same for a date and `HH:MM`. */
export function instantsAt(date, time, zone) {
  const [hours, minutes] = time.split(':').map(Number);
  return instantsAtWall(dateToWallSec(date) + hours * HOUR_SEC + minutes * MINUTE_SEC, zone);
}

/** The date's first instant: midnight, or the moment the clock jumped over it. */
export function dayStartSec(date, zone) {
  const [midnight] = instantsAt(date, '00:00', zone);
  if (midnight !== undefined) return midnight;
  const wallSec = dateToWallSec(date);
  return firstSecondWhere(wallSec - DAY_SEC, wallSec + DAY_SEC, (sec) => wallSecAt(sec, zone) >= wallSec);
}

/** The half-open span from the start of `first` to the end of `last`. */
export const spanOfDates = (first, last, zone) => ({
  startSec: dayStartSec(first, zone),
  endSec: dayStartSec(addDays(last, 1), zone),
});

export const spanOfDay = (date, zone) => spanOfDates(date, date, zone);
