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

/** `12 blocks, 3 photos, 1 item`, over the days that the blocks span. */
export function describeHoldings(format, holdings) {
  const counts = ['blocks', 'photos', 'items'].map((table) => describeCount(format, table, holdings[table]));
  return overTheirDays(format, format.list(counts), holdings.blocks ? holdings : { firstSec: null });
}

const NAMED_TABLES = [
  ...['blocks', 'photos', 'items', 'diary_pages', 'reflections', 'todos', 'money_entries', 'metric_values'],
  ...['people', 'places', 'tags', 'budgets', 'metric_defs', 'templates', 'categories'],
];

/** The same for every kind of record that there is any of. */
export function describeContents(format, { counts, ...span }) {
  const others = sumOf(Object.keys(counts), (table) => (NAMED_TABLES.includes(table) ? 0 : counts[table]));
  const all = [...NAMED_TABLES.map((table) => [table, counts[table]]), ['others', others]];
  const words = all.filter(([, count]) => count).map(([table, count]) => describeCount(format, table, count));
  return overTheirDays(format, format.list(words) || describeCount(format, 'blocks', 0), span);
}

/** Not every drive tells a folder's name. */
export const folderName = ({ t }, { name }) => name || t('backupFolder.unnamed');

/** What a run's failure comes to, from its code. */
export const problemKind = (code) =>
  ['gone', 'unwritable', 'notAllowed'].find((kind) => code === `backupFolder.errors.${kind}`) ?? 'failed';
