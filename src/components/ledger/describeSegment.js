import { EMOTION_FACES } from '../../domain/block';
import { summariseBlock } from '../../i18n/blockSummary';

/** The words for a segment of a day, as plain values, so that a band is drawn again only when they change. */
export function describeSegment(segment, day, categories, format) {
  const { t } = format;
  const { block, fromEarlierDay, intoLaterDay, isGrowing } = segment;
  const category = block && categories[block.categoryId];
  const name = block ? category.title : t('ledger.unrecorded');
  const shown = { startSec: segment.startSec, endSec: isGrowing ? null : segment.endSec };
  const { from, to } = format.ends(shown);
  const duration = format.length(shown, segment.endSec);
  const { note, details } = block
    ? summariseBlock({ ...block, emotion: null }, day.names, format)
    : { note: '', details: '' };
  const until = () => (block.endSec === null ? t('common.now') : format.dateTime(block.endSec));
  return {
    name,
    color: category?.color,
    times: format.span(shown),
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
    isDraft: block?.isDraft,
    label: t('ledger.spoken', { name: block?.isDraft ? t('usual.drafted', { name }) : name, from, to, duration }),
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
