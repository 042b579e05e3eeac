import { EMOTION_FACES } from '../../domain/block';
import { CATEGORY_COLORS } from '../../domain/categories';
import { summariseBlock } from '../../i18n/blockSummary';

function describeCrowd(segment, categories, format) {
  const { t } = format;
  const name = t('ledger.crowd', { count: segment.crowd.filter(({ block }) => block).length });
  const titles = segment.crowd.map(({ block }) =>
    block ? categories[block.categoryId].title : t('ledger.unrecorded'),
  );
  const duration = format.length(segment);
  return {
    name,
    color: CATEGORY_COLORS.slate,
    times: format.span(segment),
    duration,
    details: format.list([...new Set(titles)]),
    label: t('ledger.spoken', { name, ...format.ends(segment), duration }),
    hint: t('ledger.zoomIn'),
  };
}

/** The words for a segment of a day. `names` are those that its block refers to. */
export function describeSegment(segment, names, categories, format) {
  if (segment.crowd) return describeCrowd(segment, categories, format);
  const { t } = format;
  const { block, fromEarlierDay, intoLaterDay, isGrowing } = segment;
  const category = block && categories[block.categoryId];
  const name = block ? category.title : t('ledger.unrecorded');
  const shown = { startSec: segment.startSec, endSec: isGrowing ? null : segment.endSec };
  const { from, to } = format.ends(shown);
  const duration = format.length(shown, segment.endSec);
  const { note, details } = block
    ? summariseBlock({ ...block, emotion: null }, names, format)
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
