// What a sheet's dates leave open: the order of day and month, and a missing year.
import { DAY_SEC, wallSecToDate } from '../dates';
import { DATE_ORDERS, wallSecOf } from './dateText';
import { forEachPaced } from './paced';

const SHOWN_DATES = 3;
const OFFERED_YEARS = 20;
const [LEAP_YEAR, YEAR_DAYS] = [2000, 366];
// Rows a few days out of order are not a year apart.
const SLACK_DAYS = 31;

const dayInYear = (parts) => (wallSecOf(parts, LEAP_YEAR) - Date.UTC(LEAP_YEAR) / 1000) / DAY_SEC;

function readingOf(text, parts, year = parts?.year) {
  const wallSec = parts ? wallSecOf(parts, year ?? LEAP_YEAR) : NaN;
  return { text, date: Number.isNaN(wallSec) ? null : wallSecToDate(wallSec), hasYear: Boolean(year) };
}

const isSame = (a, b) => a?.year === b?.year && a?.month === b?.month && a?.day === b?.day;

const countYears = (dates, order) => new Set(dates.map((date) => date.inOrder[order]?.year)).size;

/** The different dates of the rows that are still in. `datesOf(row)` lists a row's, perhaps with nulls. */
export async function gatherDates(rows, pace, datesOf) {
  const dates = new Set();
  await forEachPaced(rows, pace, (row) => {
    if (!row.reason) for (const date of datesOf(row)) dates.add(date);
  });
  return [...dates].filter(Boolean);
}

/** The order that reads every date. Where several do, or none, it asks. */
export function settleOrder(dates, ask) {
  const open = dates.filter(({ inOrder }) => !DATE_ORDERS.every((order) => isSame(inOrder[order], inOrder.dmy)));
  if (!open.length) return 'dmy';
  const whole = DATE_ORDERS.filter((order) => open.every((date) => date.inOrder[order]));
  const possible = whole.length ? whole : DATE_ORDERS.filter((order) => open.some((date) => date.inOrder[order]));
  // Read year first, `14/03/26` and the next day would lie a year apart.
  const orders = possible.filter(
    (order) => order !== 'ymd' || countYears(open, order) <= countYears(open, possible[0]),
  );
  const telling = open.filter(({ inOrder }) => orders.some((order) => !isSame(inOrder[order], inOrder[orders[0]])));
  if (!telling.length) return orders[0];
  const shown = telling.slice(0, SHOWN_DATES);
  return ask({
    topic: 'order',
    options: orders.map((value) => ({
      value,
      readings: shown.map((date) => readingOf(date.text, date.inOrder[value])),
    })),
  });
}

/** How many years after the first each day of the year lies, if they run one way. Otherwise they share a year. */
function countTurns(days) {
  const steps = days.slice(1).map((day, index) => day - days[index]);
  const shortWays = steps.map((step) => ((step + 1.5 * YEAR_DAYS) % YEAR_DAYS) - YEAR_DAYS / 2).filter(Boolean);
  const forwards = shortWays.filter((step) => step > 0).length;
  const isInOrder = Math.min(forwards, shortWays.length - forwards) <= shortWays.length / 5;
  const direction = forwards * 2 >= shortWays.length ? 1 : -1;
  let turns = 0;
  return [0, ...steps.map((step) => (isInOrder && step * direction < -SLACK_DAYS ? (turns += direction) : turns))];
}

/** The year of each of a sheet's `dates` that have none, given in the order of its rows. It asks for the latest one's. */
export function settleYears(dates, order, { today, ask }) {
  if (!dates.length) return [];
  const days = dates.map((date) => dayInYear(date.inOrder[order]));
  const turns = countTurns(days);
  const placeOf = (index) => turns[index] * YEAR_DAYS + days[index];
  const extreme = (sign) =>
    days.reduce((best, _, index) => (sign * (placeOf(index) - placeOf(best)) > 0 ? index : best), 0);
  const [first, last] = [extreme(-1), extreme(1)];
  const yearAt = (index, lastYear) => lastYear + turns[index] - turns[last];
  const options = Array.from({ length: OFFERED_YEARS }, (_, back) => Number(today.slice(0, 4)) - back).map((value) => ({
    value,
    readings: [...new Set([first, last])].map((index) =>
      readingOf(dates[index].text, dates[index].inOrder[order], yearAt(index, value)),
    ),
  }));
  const lastYear = ask({ topic: 'year', options: options.filter(({ readings }) => !(readings.at(-1).date > today)) });
  return dates.map((_, index) => yearAt(index, lastYear));
}
