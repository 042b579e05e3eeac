/*
 * A block as the editor holds it:
 *   { startSec, endSec, unreadTimes, categoryId, photos, ...its plain fields,
 *     links:   [{ kind, refId, name }]   refId is null for a name that Save will create
 *     entries: [{ id, amount, currency, direction, label, date, pickedDate, itemId, itemName }]
 *     metrics: [{ id, metricId, text }] }
 * `unreadTimes` lists the time fields whose last pick named no instant.
 */
import { PLAIN_FIELDS, mapFields } from './blockFields';
import { carriedEntryDate } from './blockTimes';
import { entryToDraft } from './entries';
import { idsOf } from './ids';
import { metricToText } from './metrics';

export const TIME_FIELDS = ['startSec', 'endSec', 'unreadTimes'];

export const blockToDraft = (block, names, decimalMark) => ({
  startSec: block.startSec,
  endSec: block.endSec,
  unreadTimes: [],
  categoryId: block.categoryId,
  ...mapFields(PLAIN_FIELDS, (name) => block[name]),
  photos: block.photos,
  links: block.links.map((link) => ({ ...link, name: names[link.refId] })),
  entries: block.entries.map((entry) => ({
    ...entryToDraft(entry, decimalMark),
    pickedDate: null,
    itemName: names[entry.itemId] ?? null,
  })),
  metrics: block.metrics.map(({ value, ...row }) => ({ ...row, text: metricToText(value, decimalMark) })),
});

// A row added to a draft gets its real id on Save.
const freeRowId = (rows) => `new${Math.max(0, ...rows.map(({ id }) => Number(/^new(\d+)$/.exec(id)?.[1] ?? 0))) + 1}`;

/** `date` is the `defaultEntryDate` of the stored block, fixed now so that nothing done later shifts it unasked. */
export const withNewEntry = (entries, { direction, currency, date }) => [
  ...entries,
  {
    id: freeRowId(entries),
    amount: '',
    currency: entries.at(-1)?.currency ?? currency,
    direction,
    label: '',
    date,
    pickedDate: null,
    itemId: null,
    itemName: null,
  },
];

const FIRST_TEXTS = { number: '', count: '1', boolean: '1' };

export const withNewMetric = (metrics, { id, type }) => [
  ...metrics,
  { id: freeRowId(metrics), metricId: id, text: FIRST_TEXTS[type] },
];

/** The date that a draft's entry will be saved with, when its block goes from the span `from` to `to`. */
export const entryDateOf = ({ date, pickedDate }, from, to, calendar) =>
  pickedDate ?? carriedEntryDate(date, from, to, calendar);

/** The name under which a form keeps the error of one row's field. */
export const rowField = (list, id, field) => `${list}.${id}.${field}`;

/** The stored id of the `draft`'s entry `rowId`, from the step that saved it. New entries get their ids in order. */
export function savedEntryId({ before, after }, blockId, draft, rowId) {
  const entryIdsIn = (blocks) => idsOf(blocks.find(({ id }) => id === blockId).entries);
  const isNew = (id) => !entryIdsIn(before).includes(id);
  if (!before.length || !isNew(rowId)) return rowId;
  return entryIdsIn(after).filter(isNew)[idsOf(draft.entries).filter(isNew).indexOf(rowId)];
}
