import { compareText } from './text';

/*
 * A whole block:
 *   { id, startSec, endSec, categoryId, zone, note, emotion, todoId, createdSec, updatedSec,
 *     links:   [{ kind, refId }],
 *     entries: [{ id, amountMinor, currency, direction, label, date, itemId }],
 *     photos:  [{ id, path, width, height, takenSec }],
 *     metrics: [{ id, metricId, value }] }
 * Functions that make or change one take a `moment`: { nowSec, zone, newId }.
 */

export const LINK_KINDS = ['person', 'place', 'item', 'tag'];

/** The lists whose rows belong to one block only. */
export const OWNED_LISTS = ['entries', 'photos', 'metrics'];

export const EMOTION_FACES = { '-2': '😞', '-1': '🙁', 0: '😐', 1: '🙂', 2: '😄' };

const byId = (a, b) => compareText(a.id, b.id);
const uniqueLinks = (links) => [...new Map(links.map(({ kind, refId }) => [refId, { kind, refId }])).values()];

/** The block with its lists in the order that the database returns them, so that the two compare equal. */
const inStoredOrder = (block) => ({
  ...block,
  links: uniqueLinks(block.links).sort((a, b) => compareText(a.refId, b.refId)),
  ...Object.fromEntries(OWNED_LISTS.map((list) => [list, [...block[list]].sort(byId)])),
});

export const makeBlock = (moment, fields) =>
  inStoredOrder({
    id: moment.newId(),
    endSec: null,
    zone: moment.zone,
    note: '',
    emotion: null,
    todoId: null,
    createdSec: moment.nowSec,
    updatedSec: moment.nowSec,
    links: [],
    entries: [],
    photos: [],
    metrics: [],
    ...fields,
  });

export const reviseBlock = (moment, block, fields) => inStoredOrder({ ...block, ...fields, updatedSec: moment.nowSec });

export const linkedIds = (block, kind) => block.links.filter((link) => link.kind === kind).map((link) => link.refId);

/**
 * A change to the ledger is the records before it and after it; undoing it is the same pair swapped.
 * Besides blocks, each side may hold `entries` (upkeep outside any block) and `todos` ({ id, status, doneSec }).
 */
export const replaceBlocks = (before, after) => ({
  before: { blocks: before, entries: [], todos: [] },
  after: { blocks: after, entries: [], todos: [] },
});

export const reverseChange = (change) => ({ ...change, before: change.after, after: change.before });
