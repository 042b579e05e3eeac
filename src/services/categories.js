import { countCategoryUses, selectCategories, selectCategoryTitle } from '../db/categories';
import { deleteRecords, selectRecords, updateRecord } from '../db/rows';
import { selectUsualLinks, upsertUsualLinks } from '../db/usualLinks';
import { QUICK_PLACES, leastUsedColor } from '../domain/categories';
import { iconToKeep } from '../domain/categoryIcons';
import { usualChoices } from '../domain/habits/usualLinks';
import { isAmong } from '../domain/links';
import { Refusal, mustExist, parseFields } from '../domain/refusal';
import { TEXT_LIMITS, findNamed, nameColumns, parseName, refuseTakenName } from '../domain/text';
import { withAncestors, withDescendants } from '../domain/trees';
import { writeStep } from './history';
import { insertMissingNames } from './linkChoices';
import { deletedStep, savedStep, selectExisting, upsertRecord } from './records';

export const loadCategories = (env) => env.db.read(selectCategories);

function parseSiblingName(typed, siblings) {
  const name = parseName(typed, TEXT_LIMITS.category);
  const twin = findNamed(siblings, name);
  if (twin?.isArchived) throw new Refusal('category.errors.archivedTwin', { name: twin.name }, { offer: { twin } });
  refuseTakenName(twin);
  return name;
}

function parseParent({ id, parentId, isArchived }, categories) {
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

/** One that is taken off counts as declined, so that the app does not offer it straight back. */
async function replaceUsualLinks(sql, moment, categoryId, choices) {
  const links = await insertMissingNames(sql, moment, choices);
  const removed = usualChoices(await selectUsualLinks(sql), categoryId).filter((link) => !isAmong(links, link));
  await upsertUsualLinks(sql, moment, categoryId, removed, { isDeclined: true });
  await upsertUsualLinks(sql, moment, categoryId, links, { isDeclined: false });
}

/** Creates a category, or with an `id` changes the fields given. `links` are what each new block of it starts with. */
export async function upsertCategory(sql, moment, { id, links, ...fields }) {
  const categories = await selectRecords(sql, 'categories');
  const stored = id
    ? mustExist(categories.find((category) => category.id === id))
    : { color: leastUsedColor(categories), parentId: null, pinPlace: null };
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  const draft = { isPinned: stored.pinPlace !== null, ...stored, ...Object.fromEntries(given) };
  const siblings = categories.filter((other) => other.id !== id && other.parentId === draft.parentId);
  const { name, parentId, isPinned } = parseFields({
    name: () => parseSiblingName(draft.name, siblings),
    parentId: () => parseParent(draft, categories),
    isPinned: () => (draft.isPinned && !draft.isArchived ? (stored.pinPlace ?? firstFreePlace(categories)) : null),
  });
  const row = {
    ...nameColumns(name),
    color: draft.color,
    icon: iconToKeep(draft, stored),
    parentId,
    pinPlace: isPinned,
  };
  const savedId = await upsertRecord(sql, moment, 'categories', id, row);
  if (links) await replaceUsualLinks(sql, moment, savedId, links);
  return savedId;
}

export const saveCategory = (env, draft) =>
  writeStep(env, async (sql, moment) => {
    const id = await upsertCategory(sql, moment, draft);
    return savedStep('category', draft.id, { id, name: await selectCategoryTitle(sql, id) });
  });

/** Updates a category and its `relatives`, and resolves to its title. */
export async function updateFamily(sql, id, relatives, fields) {
  await selectExisting(sql, 'categories', id);
  for (const relative of relatives(await selectRecords(sql, 'categories'), id)) {
    await updateRecord(sql, 'categories', relative, fields);
  }
  return selectCategoryTitle(sql, id);
}

// Between them, these two keep every active category's parent active.
export const archiveCategory = (env, id) =>
  writeStep(env, async (sql) => {
    const name = await updateFamily(sql, id, withDescendants, { isArchived: true, pinPlace: null });
    return { kind: 'archived', about: { name } };
  });

export const restoreCategory = (env, id) =>
  writeStep(env, async (sql) => {
    const name = await updateFamily(sql, id, withAncestors, { isArchived: false });
    return { kind: 'broughtBack', about: { name } };
  });

const selectUses = async (sql, id) => Object.entries(await countCategoryUses(sql, id)).filter(([, count]) => count);

/** What keeps a category from being deleted, as [kind, count]: blocks, todos, budgets and children. */
export const loadCategoryUses = (env, id) => env.db.read((sql) => selectUses(sql, id));

export const deleteCategory = (env, id) =>
  writeStep(env, async (sql) => {
    const { name } = await selectExisting(sql, 'categories', id);
    if ((await selectUses(sql, id)).length) throw new Refusal('categoryManager.errors.inUse', { name });
    const step = deletedStep('category', await selectCategoryTitle(sql, id));
    await deleteRecords(sql, 'categories', [id]);
    return step;
  });
