import { EMOTION_FACES } from '../../domain/block';
import { MINUTE_SEC } from '../../domain/dates';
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
  // Bands are drawn by the minute, so a growing one must not show seconds that stand still.
  const duration = format.duration(isGrowing && segmentLength(segment) < MINUTE_SEC ? 0 : segmentLength(segment));
  const { note, details } = block
    ? summariseBlock({ ...block, emotion: null }, day.names, format)
    : { note: '', details: '' };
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
    face: EMOTION_FACES[block?.emotion],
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
