import { MEGABYTE } from '../../domain/backup';
import { sumOf } from '../../domain/spans';
import { dateAt } from '../../domain/zones';

export const describeSize = ({ t, number }, bytes) =>
  t('backup.megabytes', { size: number(Math.max(bytes / MEGABYTE, 0.1), 1) });

export const describeDay = ({ date, zone }, sec) => date(dateAt(sec, zone));

function overTheirDays(format, counts, { firstSec, lastSec }) {
  if (firstSec === null) return counts;
  const [first, last] = [firstSec, lastSec].map((sec) => describeDay(format, sec));
  return `${counts}
${first === last ? first : format.t('period.range', { first, last })}`;
}

const describeCount = ({ t }, table, count) => t(`backup.counts.${table}`, { count });

const MAIN_TABLES = ['blocks', 'photos', 'items'];

/** `12 blocks, 3 photos, 1 item`, over the days that the blocks span. */
export function describeHoldings(format, holdings) {
  const counts = MAIN_TABLES.map((table) => describeCount(format, table, holdings[table]));
  return overTheirDays(format, format.list(counts), holdings.blocks ? holdings : { firstSec: null });
}

const FURTHER_TABLES = [
  ...['diary_pages', 'reflections', 'todos', 'money_entries', 'metric_values'],
  ...['people', 'places', 'tags', 'budgets', 'metric_defs', 'templates', 'categories'],
];

/** Every further kind of record that there is any of. */
export function describeFurther(format, counts) {
  const isNamed = (table) => MAIN_TABLES.includes(table) || FURTHER_TABLES.includes(table);
  const others = sumOf(Object.keys(counts), (table) => (isNamed(table) ? 0 : counts[table]));
  const all = [...FURTHER_TABLES.map((table) => [table, counts[table]]), ['others', others]];
  return format.list(all.filter(([, count]) => count).map(([table, count]) => describeCount(format, table, count)));
}

/** Not every drive tells a folder's name. */
export const folderName = ({ t }, { name }) => name || t('backupFolder.unnamed');

/** What a run's failure comes to, from its code. */
export const problemKind = (code) =>
  ['gone', 'unwritable', 'notAllowed'].find((kind) => code === `backupFolder.errors.${kind}`) ?? 'failed';
