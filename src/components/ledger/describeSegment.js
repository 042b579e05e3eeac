import { segmentLength } from '../../domain/day';
import { summariseBlock } from '../../i18n/blockSummary';

/** The words for a segment of a day, as plain values, so that a band is drawn again only when they change. */
export function describeSegment(segment, day, categories, format) {
  const { t } = format;
  const { block, fromEarlierDay, intoLaterDay, isGrowing } = segment;
  const category = block && categories[block.categoryId];
  const name = block ? category.name : t('ledger.unrecorded');
  const from = format.time(segment.startSec);
  const to = isGrowing ? t('common.now') : segment.endSec === day.endSec ? '24:00' : format.time(segment.endSec);
  const duration = format.duration(segmentLength(segment));
  const { note, details } = block ? summariseBlock(block, day.names, format) : { note: '', details: '' };
  const until = () => (block.endSec === null ? t('common.now') : format.dateTime(block.endSec));
  return {
    name,
    color: category?.color,
    times: `${from}–${to}`,
    duration,
    continues: [
      fromEarlierDay && `↑ ${t('ledger.fromEarlier', { time: format.dateTime(block.startSec) })}`,
      intoLaterDay && `↓ ${t('ledger.intoLater', { time: until() })}`,
    ]
      .filter(Boolean)
      .join('  '),
    note,
    details,
    photoCount: block?.photos.length ?? 0,
    label: t('ledger.spoken', { name, from, to, duration }),
    hint: format.list(
      [
        fromEarlierDay && t('ledger.spokenFromEarlier'),
        intoLaterDay && t('ledger.spokenIntoLater'),
        note,
        details,
      ].filter(Boolean),
    ),
  };
}
