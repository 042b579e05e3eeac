// Calendar dates are `YYYY-MM-DD` and belong to no zone.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { Refusal } from './refusal';

dayjs.extend(utc);

export const MINUTE_SEC = 60;
export const HOUR_SEC = 3600;
export const DAY_SEC = 86400;
export const EARLIEST_DATE = '1900-01-01';

export const calendarDay = (date) => dayjs.utc(date);

/** Seconds from the epoch to the date's midnight, as if in UTC. */
export const dateToWallSec = (date) => Date.parse(`${date}T00:00:00Z`) / 1000;
export const wallSecToDate = (wallSec) => new Date(wallSec * 1000).toISOString().slice(0, 10);

export const addDays = (date, days) => wallSecToDate(dateToWallSec(date) + days * DAY_SEC);
export const addMonths = (date, months) => wallSecToDate(calendarDay(date).add(months, 'month').unix());
export const daysApart = (from, to) => (dateToWallSec(to) - dateToWallSec(from)) / DAY_SEC;
export const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

/** `weekStart` counts from Sunday, 0. */
export const firstOfWeek = (date, weekStart) => addDays(date, -((calendarDay(date).day() - weekStart + 7) % 7));

/** The dates from `first` to `last`, both included. */
export const listDates = (first, last) =>
  Array.from({ length: daysApart(first, last) + 1 }, (_, index) => addDays(first, index));

export function isCalendarDate(text) {
  const wallSec = /^\d{4}-\d\d-\d\d$/.test(text) ? dateToWallSec(text) : NaN;
  return !Number.isNaN(wallSec) && wallSecToDate(wallSec) === text && text >= EARLIEST_DATE;
}

/**
 * A picked date, or null for an empty optional one. Pass `today` where the future is not allowed, and the
 * `storedDate`, which stays acceptable: after a flight west it may lie ahead of today.
 */
export function parsePickedDate(picked, { today, storedDate, optional = false } = {}) {
  if (!picked && optional) return null;
  if (!isCalendarDate(picked)) throw new Refusal('errors.dateInvalid');
  if (today && picked > today && picked !== storedDate) throw new Refusal('errors.dateInFuture');
  return picked;
}
