import { OWNED_LISTS, emptyFields, fieldsWhere, mapFields } from './blockFields';
import { compareText } from './text';

/*
 * A whole block is { id, startSec, endSec, categoryId, zone, createdSec, updatedSec } and the fields of
 * `blockFields.js`. A link is { kind, refId }.
 * Functions that make or change one take a `moment`: { nowSec, zone, newId }.
 */

export const LINK_KINDS = ['person', 'place', 'item', 'tag'];

export const EMOTION_FACES = { '-2': '😞', '-1': '🙁', 0: '😐', 1: '🙂', 2: '😄' };

const byId = (a, b) => compareText(a.id, b.id);
const uniqueLinks = (links) => [...new Map(links.map(({ kind, refId }) => [refId, { kind, refId }])).values()];

/** The block with its lists in the order that the database returns them, so that the two compare equal. */
const inStoredOrder = (block) => ({
  ...block,
  links: uniqueLinks(block.links).sort((a, b) => compareText(a.refId, b.refId)),
  ...mapFields(OWNED_LISTS, (list) => [...block[list]].sort(byId)),
});

export const makeBlock = (moment, fields) =>
  inStoredOrder({
    id: moment.newId(),
    endSec: null,
    zone: moment.zone,
    createdSec: moment.nowSec,
    updatedSec: moment.nowSec,
    ...emptyFields(),
    ...fields,
  });

const ENDED_WITH_CATEGORY = emptyFields(fieldsWhere((field) => field.endsWithCategory));

export function reviseBlock(moment, block, fields) {
  const isRecategorised = (fields.categoryId ?? block.categoryId) !== block.categoryId;
  return inStoredOrder({ ...block, ...(isRecategorised && ENDED_WITH_CATEGORY), ...fields, updatedSec: moment.nowSec });
}

export const linkedIds = (block, kind) => block.links.filter((link) => link.kind === kind).map((link) => link.refId);

/** What a plan returns: the blocks that it read, and those that take their place. */
export const replaceBlocks = (before, after) => ({ before, after });
