// Instants, spans and lengths in words. What stands side by side adds up as it is shown.
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../domain/dates';
import { floorToMinute } from '../domain/picks';
import { dateAt, timeAt } from '../domain/zones';
import { createClockFace } from './clockFace';

const twoDigits = (part) => String(Math.floor(part)).padStart(2, '0');

const isUnderAMinute = (seconds) => seconds > 0 && seconds < MINUTE_SEC;

const roundToMinute = (seconds) => Math.round(seconds / MINUTE_SEC) * MINUTE_SEC;

export function createTimeFormat({ t, date, number, zone, today, clockHours, isMonthFirst }) {
  const face = createClockFace(t, clockHours);
  const time = (sec) => face.clockTime(timeAt(sec, zone));

  /** `5 Jan`, with the year unless it is this one. */
  function dayOf(sec, style) {
    const day = dateAt(sec, zone);
    return date(day, style ?? (day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'));
  }

  function dateTime(sec, style) {
    const day = dayOf(sec, style);
    // In `Jan 5, 9:00` the comma keeps two numbers apart.
    return `${day}${isMonthFirst && /\d$/.test(day) ? ',' : ''} ${time(sec)}`;
  }

  /** What a 24-hour clock shows at each end: with seconds if they are under a minute apart, and `24:00` at midnight. */
  function readings({ startSec, endSec }) {
    const isBrief = isUnderAMinute(endSec - startSec);
    const seconds = (sec) => (isBrief ? `:${twoDigits(sec - floorToMinute(sec))}` : '');
    const endsDay = endSec > startSec && dateAt(endSec, zone) !== dateAt(endSec - 1, zone);
    return [timeAt(startSec, zone) + seconds(startSec), (endsDay ? '24:00' : timeAt(endSec, zone)) + seconds(endSec)];
  }

  /** A span's `from` and `to`, which is `now` while it is live. */
  function ends(times) {
    if (times.endSec === null) return { from: time(times.startSec), to: t('common.now') };
    const [from, to] = readings(times).map(face.clockTime);
    return { from, to };
  }

  const needsBothDates = ({ startSec, endSec }) =>
    endSec !== null && endSec - startSec >= DAY_SEC && dateAt(startSec, zone) !== dateAt(endSec - 1, zone);

  /** `09:00–10:15`, or for a day or more `7 Jun 18:00 – 10 Jun 08:00`. */
  function span(times, style) {
    if (needsBothDates(times)) return `${dateTime(times.startSec, style)} – ${dateTime(times.endSec, style)}`;
    return times.endSec === null ? `${time(times.startSec)}–${t('common.now')}` : face.clockRange(...readings(times));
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
    ...face,
    time,
    dateTime,
    ends,
    span,
    duration,

    /** An instant for the timeline's margin, where the hours beside it tell am from pm. */
    marginTime: (sec) => face.clockDigits(timeAt(sec, zone)),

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
