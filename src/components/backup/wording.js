import { MEGABYTE } from '../../domain/backup';
import { dateAt } from '../../domain/zones';

export const describeSize = ({ t, number }, bytes) =>
  t('backup.megabytes', { size: number(Math.max(bytes / MEGABYTE, 0.1), 1) });

export const describeDay = ({ date, zone }, sec) => date(dateAt(sec, zone));

/** `12 blocks, 3 photos, 1 item`, over the days that the blocks span. */
export function describeHoldings(format, holdings) {
  const { t, list } = format;
  const counts = list(
    ['blocks', 'photos', 'items'].map((kind) => t(`backup.counts.${kind}`, { count: holdings[kind] })),
  );
  if (!holdings.blocks) return counts;
  const [first, last] = [holdings.firstSec, holdings.lastSec].map((sec) => describeDay(format, sec));
  return `${counts}\n${first === last ? first : t('period.range', { first, last })}`;
}
