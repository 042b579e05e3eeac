import { insertRecords, selectRecords, updateRecord } from '../db/rows';
import { QUICK_PLACES, inTreeOrder, leastUsedColor, withDescendants } from '../domain/categories';
import { Refusal, mustExist, readFields } from '../domain/refusal';
import { TEXT_LIMITS, nameColumns, nameKey, readName } from '../domain/text';

/** All categories, archived ones too, in tree order. */
export const listCategories = (env) => env.db.read(async (sql) => inTreeOrder(await selectRecords(sql, 'categories')));

function readSiblingName(typed, siblings) {
  const name = readName(typed, TEXT_LIMITS.category);
  const twin = siblings.find((sibling) => sibling.nameKey === nameKey(name));
  if (twin)
    throw new Refusal(twin.isArchived ? 'category.errors.archivedTwin' : 'errors.nameTaken', { name: twin.name });
  return name;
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
      parentId: () => {
        if (id && withDescendants(categories, id).includes(draft.parentId)) throw new Refusal('errors.ownAncestor');
        return draft.parentId;
      },
      isPinned: () => (draft.isPinned ? (stored.pinPlace ?? firstFreePlace(categories)) : null),
    });
    const row = { ...nameColumns(name), color: draft.color, parentId, pinPlace: isPinned };
    const savedId = id ?? env.newId();
    await (id ? updateRecord(sql, 'categories', id, row) : insertRecords(sql, 'categories', [{ id: savedId, ...row }]));
    return savedId;
  });
