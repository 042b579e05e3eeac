// Instants, spans and lengths in words. What stands side by side adds up as it is shown.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../domain/dates';
import { floorToMinute } from '../domain/picks';
import { dateAt, timeAt } from '../domain/zones';

const twoDigits = (part) => String(Math.floor(part)).padStart(2, '0');

const isUnderAMinute = (seconds) => seconds > 0 && seconds < MINUTE_SEC;

const roundToMinute = (seconds) => Math.round(seconds / MINUTE_SEC) * MINUTE_SEC;

export function createTimeFormat({ t, date, number, zone, today }) {
  const time = (sec) => timeAt(sec, zone);

  /** `5 Jan`, with the year unless it is this one. */
  function dayOf(sec, style) {
    const day = dateAt(sec, zone);
    return date(day, style ?? (day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'));
  }

  const dateTime = (sec, style) => `${dayOf(sec, style)} ${time(sec)}`;

  /** A span's `from` and `to`: with seconds if it is under a minute, `24:00` at midnight, and `now` while live. */
  function ends({ startSec, endSec }) {
    if (endSec === null) return { from: time(startSec), to: t('common.now') };
    const isBrief = isUnderAMinute(endSec - startSec);
    const seconds = (sec) => (isBrief ? `:${twoDigits(sec - floorToMinute(sec))}` : '');
    const endsDay = endSec > startSec && dateAt(endSec, zone) !== dateAt(endSec - 1, zone);
    return { from: time(startSec) + seconds(startSec), to: (endsDay ? '24:00' : time(endSec)) + seconds(endSec) };
  }

  const needsBothDates = ({ startSec, endSec }) =>
    endSec !== null && endSec - startSec >= DAY_SEC && dateAt(startSec, zone) !== dateAt(endSec - 1, zone);

  /** `09:00–10:15`, or for a day or more `7 Jun 18:00 – 10 Jun 08:00`. */
  function span(times, style) {
    if (needsBothDates(times)) return `${dateTime(times.startSec, style)} – ${dateTime(times.endSec, style)}`;
    const { from, to } = ends(times);
    return `${from}–${to}`;
  }

  function exactDuration(total) {
    const [hours, minutes, seconds] = [total / HOUR_SEC, (total / MINUTE_SEC) % 60, total % MINUTE_SEC].map(Math.floor);
    const parts = { hours: number(hours, 0), minutes: number(minutes, 0), seconds: number(seconds, 0) };
    const whole = t(!hours ? 'units.minutes' : minutes ? 'units.hoursMinutes' : 'units.hours', parts);
    if (!seconds) return whole;
    return total < MINUTE_SEC ? t('units.seconds', parts) : `${whole} ${t('units.seconds', parts)}`;
  }

  /** A total, such as `1 h 15 min`, to the nearest minute. For what stands beside two times, see `length`. */
  const duration = (seconds) => exactDuration(isUnderAMinute(seconds) ? Math.ceil(seconds) : roundToMinute(seconds));

  return {
    time,
    dateTime,
    ends,
    span,
    duration,

    /** An instant, with its date unless that is today. */
    when: (sec) => (dateAt(sec, zone) === today ? time(sec) : dateTime(sec)),

    /** A span with its date, unless that is today. With a `style` of date, it always has one. */
    datedSpan(times, style) {
      if (needsBothDates(times) || (!style && dateAt(times.startSec, zone) === today)) return span(times, style);
      return `${dayOf(times.startSec, style)}${t('common.listSeparator')}${span(times)}`;
    },

    /** A span's length as the difference of its `ends` as they are shown. A live one runs to `nowSec`. */
    length({ startSec, endSec }, nowSec) {
      if (endSec !== null && isUnderAMinute(endSec - startSec)) return exactDuration(endSec - startSec);
      return exactDuration(Math.max(0, floorToMinute(endSec ?? nowSec) - floorToMinute(startSec)));
    },

    /** Two totals that make up a whole, such as a day, so that they still do once rounded. */
    shares(firstSec, secondSec) {
      if (isUnderAMinute(firstSec) || isUnderAMinute(secondSec)) return [firstSec, secondSec].map(exactDuration);
      const smaller = roundToMinute(Math.min(firstSec, secondSec));
      const larger = floorToMinute(firstSec + secondSec) - smaller;
      return (firstSec < secondSec ? [smaller, larger] : [larger, smaller]).map(exactDuration);
    },

    /** `1:05:09`, for a running clock. */
    stopwatch: (seconds) =>
      `${Math.floor(seconds / HOUR_SEC)}:${twoDigits((seconds / MINUTE_SEC) % 60)}:${twoDigits(seconds % 60)}`,
  };
}
