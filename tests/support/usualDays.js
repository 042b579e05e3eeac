import { addDays, listDates } from '../../src/domain/dates';
import { TODAY } from './ledger';

/** A weekday, as `start Category`. In the eight hours from Work at 08:30, 14 more blocks begin. */
export const USUAL_DAY = [
  '06:45 Breakfast',
  '07:15 Chores',
  '08:00 Commute',
  '08:30 Work',
  '09:30 Rest',
  '09:45 Work',
  '10:30 Reading',
  '11:00 Work',
  '12:00 Lunch',
  '12:45 Exercise',
  '13:15 Work',
  '14:00 Rest',
  '14:15 Work',
  '15:00 Friends',
  '15:20 Reading',
  '15:40 Commute',
  '16:10 Chores',
  '16:25 Family',
  '19:00 Dinner',
  '22:30 Sleep',
];

/**
 * Records the usual day on the `days` before today, and today up to the start `until`, which is left live.
 * Without that, the ledger ends at the last midnight. `detailsOf(line, date)` gives a block's details.
 */
export async function liveUsualDays(ledger, { days = 7, until, detailsOf = () => ({}) } = {}) {
  const starts = listDates(addDays(TODAY, -days), TODAY)
    .flatMap((date) => USUAL_DAY.map((line) => ({ line, date, start: `${date} ${line.slice(0, 5)}` })))
    .filter(({ start }) => start <= `${TODAY} ${until ?? '00:00'}`);
  for (const [index, { line, date, start }] of starts.entries()) {
    const end = starts[index + 1]?.start ?? (until ? null : `${TODAY} 00:00`);
    await ledger.addBlock(line.slice(6), start, end, detailsOf(line, date));
  }
}
