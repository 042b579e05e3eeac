import { countCategoryUses } from '../db/categories';
import { deleteRecords, selectRecord, selectRecords, updateRecord } from '../db/rows';
import { QUICK_PLACES, leastUsedColor } from '../domain/categories';
import { Refusal, mustExist, readFields } from '../domain/refusal';
import { TEXT_LIMITS, findNamed, nameColumns, readName, refuseTwin } from '../domain/text';
import { inTreeOrder, withAncestors, withDescendants } from '../domain/trees';
import { putRecord } from './records';

/** All categories, archived ones too, in tree order. */
export const listCategories = (env) => env.db.read(async (sql) => inTreeOrder(await selectRecords(sql, 'categories')));

function readSiblingName(typed, siblings) {
  const name = readName(typed, TEXT_LIMITS.category);
  const twin = findNamed(siblings, name);
  if (twin?.isArchived) throw new Refusal('category.errors.archivedTwin', { name: twin.name });
  refuseTwin(twin);
  return name;
}

function readParent({ id, parentId, isArchived }, categories) {
  if (parentId === null) return null;
  const parent = mustExist(categories.find((category) => category.id === parentId));
  if (withAncestors(categories, parentId).includes(id)) throw new Refusal('errors.ownAncestor');
  if (parent.isArchived && !isArchived)
    throw new Refusal('categoryManager.errors.archivedParent', { name: parent.name });
  return parentId;
}

function firstFreePlace(categories) {
  const taken = new Set(categories.map((category) => category.pinPlace));
  const place = [...Array(QUICK_PLACES).keys()].find((candidate) => !taken.has(candidate));
  if (place === undefined) throw new Refusal('category.errors.pinsFull', { count: QUICK_PLACES });
  return place;
}

/** Creates a category, or with an `id` changes the fields given. Resolves to its id. */
export const saveCategory = (env, { id, ...fields }) =>
  env.db.write(async (sql) => {
    const categories = await selectRecords(sql, 'categories');
    const stored = id
      ? mustExist(categories.find((category) => category.id === id))
      : { color: leastUsedColor(categories), parentId: null, pinPlace: null };
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    const draft = { isPinned: stored.pinPlace !== null, ...stored, ...Object.fromEntries(given) };
    const siblings = categories.filter((other) => other.id !== id && other.parentId === draft.parentId);
    const { name, parentId, isPinned } = readFields({
      name: () => readSiblingName(draft.name, siblings),
      parentId: () => readParent(draft, categories),
      isPinned: () => (draft.isPinned && !draft.isArchived ? (stored.pinPlace ?? firstFreePlace(categories)) : null),
    });
    const row = { ...nameColumns(name), color: draft.color, parentId, pinPlace: isPinned };
    return putRecord(env, sql, 'categories', id, row);
  });

const changeWith = (relatives, fields) => (env, id) =>
  env.db.write(async (sql) => {
    mustExist(await selectRecord(sql, 'categories', id));
    for (const relative of relatives(await selectRecords(sql, 'categories'), id))
      await updateRecord(sql, 'categories', relative, fields);
  });

// Between them, these keep every active category's parent active.
export const archiveCategory = changeWith(withDescendants, { isArchived: true, pinPlace: null });
export const restoreCategory = changeWith(withAncestors, { isArchived: false });

const selectUses = async (sql, id) => Object.entries(await countCategoryUses(sql, id)).filter(([, count]) => count);

/** What keeps a category from being deleted, as [kind, count]: blocks, todos, budgets and children. */
export const listCategoryUses = (env, id) => env.db.read((sql) => selectUses(sql, id));

export const deleteCategory = (env, id) =>
  env.db.write(async (sql) => {
    const { name } = mustExist(await selectRecord(sql, 'categories', id));
    if ((await selectUses(sql, id)).length) throw new Refusal('categoryManager.errors.inUse', { name });
    await deleteRecords(sql, 'categories', [id]);
  });
