/*
 * Two of a kind become one. A `pair` is { kind, goneId, keptId }, with the `draft` of the form whose new name was
 * taken, if that is where it began. `format` words what two items disagree on.
 */
import { selectListedTime } from '../db/blockList';
import { selectCategoryTitle } from '../db/categories';
import { updateReferences } from '../db/merging';
import { TABLE_OF, deleteRecords, selectRecord, selectRecords, updateRecord } from '../db/rows';
import { planItemMerge } from '../domain/itemMerge';
import { Refusal } from '../domain/refusal';
import { planTagPaths } from '../domain/tagTree';
import { joinNotes, parseText } from '../domain/text';
import { withAncestors } from '../domain/trees';
import { selectWanted } from './blockFilter';
import { updateFamily, upsertCategory } from './categories';
import { momentOf } from './environment';
import { writeStep } from './history';
import { selectExisting } from './records';

async function selectPair(sql, { kind, goneId, keptId }) {
  const [gone, kept] = [
    await selectExisting(sql, TABLE_OF[kind], goneId),
    await selectExisting(sql, TABLE_OF[kind], keptId),
  ];
  if (withAncestors(await selectRecords(sql, TABLE_OF[kind]), keptId).includes(goneId))
    throw new Refusal('errors.ownAncestor');
  return { gone, kept };
}

const selectTitle = async (sql, kind, { id, name, path }) =>
  kind === 'category' ? selectCategoryTitle(sql, id) : (path ?? name);

async function replaceRecord(sql, kind, gone, kept) {
  await updateReferences(sql, kind, { goneId: gone.id, keptId: kept.id });
  await deleteRecords(sql, TABLE_OF[kind], [gone.id]);
}

async function mergeNamed(sql, { kind, gone, kept, draft }) {
  const note = joinNotes([kept.note, draft ? parseText(draft.note) : gone.note]);
  await updateRecord(sql, TABLE_OF[kind], kept.id, { note });
  await replaceRecord(sql, kind, gone, kept);
}

/** What was in use stays in use, and what was pinned stays pinned. */
async function inheritStanding(sql, gone, kept) {
  if (!gone.isArchived) await updateFamily(sql, kept.id, withAncestors, { isArchived: false });
  await updateRecord(sql, 'categories', kept.id, { pinPlace: kept.pinPlace ?? gone.pinPlace });
}

/** Children follow, and two of the same name merge in their turn. */
async function mergeBranches(sql, kind, goneId, keptId) {
  const table = TABLE_OF[kind];
  // Merging into its own parent, it could stand in the way of a child of its name. No name has a blank at its start.
  await updateRecord(sql, table, goneId, { nameKey: ` ${goneId}` });
  const selectChildren = async (id) => (await selectRecords(sql, table)).filter(({ parentId }) => parentId === id);
  for (const child of await selectChildren(goneId)) {
    const twin = (await selectChildren(keptId)).find(({ nameKey }) => nameKey === child.nameKey);
    if (twin) await mergeBranches(sql, kind, child.id, twin.id);
    else await updateRecord(sql, table, child.id, { parentId: keptId });
  }
  const [gone, kept] = [await selectRecord(sql, table, goneId), await selectRecord(sql, table, keptId)];
  await replaceRecord(sql, kind, gone, kept);
  if (kind === 'category') await inheritStanding(sql, gone, kept);
}

async function mergeTags(sql, { gone, kept }) {
  await mergeBranches(sql, 'tag', gone.id, kept.id);
  for (const { id, path } of planTagPaths(await selectRecords(sql, 'tags')))
    await updateRecord(sql, 'tags', id, { path });
}

async function mergeCategories(sql, { gone, kept, draft, moment }) {
  if (draft) await upsertCategory(sql, moment, { id: gone.id, links: draft.links, isPinned: draft.isPinned });
  await mergeBranches(sql, 'category', gone.id, kept.id);
}

async function selectItemPlan(sql, { gone, kept, format }) {
  const withPredecessor = async (item) => ({
    ...item,
    predecessorName: (await selectRecord(sql, 'items', item.predecessorId))?.name,
  });
  return planItemMerge(await withPredecessor(kept), await withPredecessor(gone), format);
}

async function mergeItems(sql, { gone, kept, format }) {
  const { columns } = await selectItemPlan(sql, { gone, kept, format });
  // What bought the one may be upkeep of the other. It cannot be both, and in no block it can only be upkeep.
  const purchase = await selectRecord(sql, 'money_entries', columns.purchaseEntryId);
  const isUpkeep = [gone.id, kept.id].includes(purchase?.itemId);
  if (isUpkeep && purchase.blockId) await updateRecord(sql, 'money_entries', purchase.id, { itemId: null });
  await updateRecord(sql, 'items', kept.id, {
    ...columns,
    ...(isUpkeep && !purchase.blockId && { purchaseEntryId: null }),
  });
  await replaceRecord(sql, 'item', gone, kept);
}

const MERGES = { person: mergeNamed, place: mergeNamed, item: mergeItems, tag: mergeTags, category: mergeCategories };

/** The `name` and number of `blocks` of the `gone` and of the `kept`, and an item's facts that would be `setAside`. */
export const loadMergeOffer = (env, pair, format) =>
  env.db.read(async (sql) => {
    const { kind } = pair;
    const moment = momentOf(env);
    const { gone, kept } = await selectPair(sql, pair);
    async function describe(record) {
      const wanted = await selectWanted(sql, { [kind === 'category' ? 'categoryIds' : 'refIds']: [record.id] }, moment);
      const { count } = await selectListedTime(sql, wanted, moment.nowSec);
      return { name: await selectTitle(sql, kind, record), blocks: count, isArchived: record.isArchived };
    }
    const { setAside = [] } = kind === 'item' ? await selectItemPlan(sql, { gone, kept, format }) : {};
    return { gone: await describe(gone), kept: await describe(kept), setAside };
  });

export const mergeRecords = (env, pair, format) =>
  writeStep(env, async (sql, moment) => {
    const { kind, draft } = pair;
    const { gone, kept } = await selectPair(sql, pair);
    const about = {
      noun: kind,
      name: await selectTitle(sql, kind, kept),
      otherName: await selectTitle(sql, kind, gone),
    };
    await MERGES[kind](sql, { kind, gone, kept, draft, moment, format });
    return { kind: 'mergedInto', about, id: kept.id };
  });
