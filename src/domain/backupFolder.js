// What lies in a backup folder, which docs/backup-format.md describes. A series is the backups of one ledger on one
// device, in a folder of their own. A run adds one day to it. Runs count up, since the clock may not.
import { calendarDay, isCalendarDate } from './dates';

/** The newest of each of so many days, weeks, months and years is kept. */
export const KEPT_DAYS = { day: 7, week: 4, month: 12, year: Infinity };

const SERIES_PREFIX = 'time-ledger-';
export const DAY_PREFIX = 'records-';
const DAY_NAME = new RegExp(`^${DAY_PREFIX}(\\d{4}-\\d\\d-\\d\\d)-(\\d+)-blocks-(\\d+)\\.zip$`);

export const seriesName = (date, id) => `${SERIES_PREFIX}${date}-${id}`;

export const mayBeSeries = (name) => name.startsWith(SERIES_PREFIX);

export const dayName = ({ date, blocks, run }) => `${DAY_PREFIX}${date}-${blocks}-blocks-${run}.zip`;

/** Without the number that a system adds to a name that is taken, as in `a (1).jpg`. */
export const plainName = (name) => name.replace(/ ?\(\d+\)/g, '');

/** The `date`, `blocks` and `run` of a day's file, or null for any other name. */
export function parseDayName(name) {
  const [, date, blocks, run] = DAY_NAME.exec(plainName(name)) ?? [];
  return isCalendarDate(date) ? { date, blocks: Number(blocks), run: Number(run) } : null;
}

export const newestFirst = (days) => [...days].sort((a, b) => b.run - a.run);

/** Goes by counts and not by age, so neither a long pause nor a wrong clock thins out more than one run does. */
export function chooseKeptDays(days) {
  const ordered = newestFirst(days);
  const kept = Object.entries(KEPT_DAYS).flatMap(([unit, count]) => {
    const periods = ordered.map(({ date }) => calendarDay(date).startOf(unit).valueOf());
    return ordered.filter((_, index) => periods.indexOf(periods[index]) === index).slice(0, count);
  });
  return ordered.filter((day) => kept.includes(day));
}

/** Whether the ledger or one of the kept days holds a photo. `droppedRun` is the first run that no longer held it. */
export const isPhotoNeeded = ({ firstRun, droppedRun }, keptDays) =>
  droppedRun === null || keptDays.some(({ run }) => firstRun <= run && run < droppedRun);
