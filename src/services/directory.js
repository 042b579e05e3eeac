// A listing is a person, a place or a tag.
import { selectNamesAfter, selectSeenAfter, selectTagBudgets, selectTagUsage } from '../db/directory';
import { selectByNameKey, selectLinkOptions } from '../db/linkChoices';
import { TABLE_OF, deleteRecords, selectRecord, selectRecords, updateRecord } from '../db/rows';
import { selectUsage } from '../db/usage';
import { idsOf } from '../domain/ids';
import { optionNamed, parseTagPath, tagsAsOptions } from '../domain/links';
import { mustExist, parseFields } from '../domain/refusal';
import { planTagChange } from '../domain/tagTree';
import { nameColumns, nameKey, parseName, parseText, refuseTakenName, withoutNul } from '../domain/text';
import { withDescendants } from '../domain/trees';
import { writeStep } from './history';
import { insertMissingNames } from './linkChoices';
import { loadPage } from './paging';
import { deleteExisting, deletedStep, savedStep, upsertRecord } from './records';

const PAGE_NAMES = 20;

const selectTagTree = async (sql) => tagsAsOptions(await selectLinkOptions(sql, 'tag'));
const selectTagFamily = async (sql, id) => withDescendants(await selectRecords(sql, 'tags'), id);

/** A page of people or places, by `name` or by when they were last `seen`. `cursor` is the previous page's `next`. */
export function loadNamePage(env, kind, order = 'name', cursor) {
  const selectAfter = order === 'seen' ? selectSeenAfter : selectNamesAfter;
  const select = (sql, lastRow, limit) =>
    selectAfter(sql, kind, lastRow ?? { searchKey: '', id: '' }, limit, env.clock.nowSec());
  return loadPage(env, select, cursor, PAGE_NAMES);
}

export const loadTagTree = (env) => env.db.read(selectTagTree);

/** A listing with its `usage`, the `refIds` that count for it, and the `budgets` that depend on it. Or null. */
export const loadListing = (env, kind, id) =>
  env.db.read(async (sql) => {
    const record = await selectRecord(sql, TABLE_OF[kind], id);
    if (!record) return null;
    const nowSec = env.clock.nowSec();
    if (kind !== 'tag')
      return { ...record, kind, refIds: [id], usage: await selectUsage(sql, id, nowSec), budgets: [] };
    const refIds = await selectTagFamily(sql, id);
    const usage = await selectTagUsage(sql, refIds, nowSec);
    return { ...record, kind, refIds, usage, budgets: await selectTagBudgets(sql, refIds) };
  });

/** Creates a person or a place, or with an `id` changes one. */
export const saveNamed = (env, kind, draft) =>
  writeStep(env, async (sql, moment) => {
    const table = TABLE_OF[kind];
    const twin = await selectByNameKey(sql, table, nameKey(withoutNul(draft.name)));
    const { name, note } = parseFields({
      name() {
        if (twin?.id !== draft.id) refuseTakenName(twin);
        return parseName(draft.name);
      },
      note: () => parseText(draft.note),
    });
    const id = await upsertRecord(sql, moment, table, draft.id, { ...nameColumns(name), note });
    return savedStep(kind, draft.id, { id, name });
  });

/** Creates what is missing of a typed path. The step's `id` is that of its last tag. */
export const saveTagPath = (env, typed) =>
  writeStep(env, async (sql, moment) => {
    const tags = await selectTagTree(sql);
    const { name } = parseFields({
      name() {
        const path = parseTagPath(typed).join('/');
        refuseTakenName(optionNamed('tag', tags, path));
        return path;
      },
    });
    const [{ refId }] = await insertMissingNames(sql, moment, [{ kind: 'tag', refId: null, name }]);
    return savedStep('tag', null, { id: refId, name });
  });

/** Renames a tag, moves it, or both. The draft is { id, name, parentId }. */
export const saveTag = (env, draft) =>
  writeStep(env, async (sql) => {
    const tags = await selectRecords(sql, 'tags');
    const { path } = mustExist(tags.find(({ id }) => id === draft.id));
    for (const { id, fields } of planTagChange(tags, draft)) await updateRecord(sql, 'tags', id, fields);
    return savedStep('tag', draft.id, { id: draft.id, name: path });
  });

/** Blocks stay. A tag takes along its descendants and the budgets scoped to any of them. */
export const deleteListing = (env, kind, id) =>
  writeStep(env, async (sql) => {
    if (kind === 'tag') {
      const budgets = await selectTagBudgets(sql, await selectTagFamily(sql, id));
      await deleteRecords(sql, 'budgets', idsOf(budgets));
    }
    const { name, path } = await deleteExisting(sql, TABLE_OF[kind], id);
    return deletedStep(kind, path ?? name);
  });
