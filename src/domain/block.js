import { OWNED_LISTS, emptyFields, fieldsWhere, mapFields } from './blockFields';
import { linksAsCategory, startingLinks } from './habits/usualLinks';
import { idsOf } from './ids';
import { inTimeOrder } from './spans';
import { compareText } from './text';

/*
 * A whole block is { id, startSec, endSec, categoryId, zone, createdSec, updatedSec } and the fields of
 * `blockFields.js`. A link is { kind, refId }.
 * Functions that make or change one take a `moment`: { nowSec, zone, newId }, and the categories' `usualLinks` if they count.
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

export function makeBlock(moment, fields) {
  const { nowSec, zone, usualLinks = [] } = moment;
  const block = {
    id: moment.newId(),
    endSec: null,
    zone,
    createdSec: nowSec,
    updatedSec: nowSec,
    ...emptyFields(),
    ...fields,
  };
  return inStoredOrder({ ...block, links: fields.links ?? startingLinks(usualLinks, block) });
}

export const ENDED_WITH_CATEGORY = emptyFields(fieldsWhere((field) => field.endsWithCategory));

export function reviseBlock(moment, block, fields) {
  const { categoryId = block.categoryId } = fields;
  const recategorised = categoryId !== block.categoryId && {
    ...ENDED_WITH_CATEGORY,
    links: linksAsCategory(moment.usualLinks ?? [], block, categoryId),
  };
  return inStoredOrder({ ...block, ...recategorised, ...fields, updatedSec: moment.nowSec });
}

export const addLinks = (moment, block, links) => reviseBlock(moment, block, { links: [...block.links, ...links] });

export const linkedIds = (block, kind) => block.links.filter((link) => link.kind === kind).map((link) => link.refId);

/** What a plan returns: the blocks that it read, and those that take their place. */
export const replaceBlocks = (before, after) => ({ before, after });

/** Blocks in time order, once such a change is made. Making it again changes nothing. */
export function blocksAfter(blocks, { before, after }) {
  const replacedIds = idsOf([...before, ...after]);
  return inTimeOrder([...blocks.filter(({ id }) => !replacedIds.includes(id)), ...after]);
}
