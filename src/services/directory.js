// A listing is a person, a place or a tag.
import { selectNameCandidates, selectNamesAfter, selectTagBudgets, selectTagUsage } from '../db/directory';
import { selectByNameKey, selectLinkOptions } from '../db/linkChoices';
import { TABLE_OF, deleteRecords, selectRecord, selectRecords, updateRecord } from '../db/rows';
import { selectUsage } from '../db/usage';
import { idsOf } from '../domain/ids';
import { optionNamed, readTagPath, tagsAsOptions } from '../domain/links';
import { mustExist, readFields } from '../domain/refusal';
import { findMatches, searchWords } from '../domain/search';
import { planTagChange } from '../domain/tagTree';
import { nameColumns, nameKey, readName, readText, refuseTwin, withoutNul } from '../domain/text';
import { withDescendants } from '../domain/trees';
import { momentOf } from './environment';
import { storeChoices } from './linkChoices';
import { pageOf } from './paging';
import { putRecord } from './records';

const PAGE_NAMES = 20;

const selectTagTree = async (sql) => tagsAsOptions(await selectLinkOptions(sql, 'tag'));
const selectTagFamily = async (sql, id) => withDescendants(await selectRecords(sql, 'tags'), id);

/** A page of people or places, from A to Z. `cursor` is the previous page's `next`. */
export const loadNamePage = (env, kind, cursor = null) =>
  env.db.read(async (sql) => {
    const names = await selectNamesAfter(sql, kind, cursor ?? { searchKey: '', id: '' }, PAGE_NAMES);
    return pageOf(names, PAGE_NAMES);
  });

export const loadTagTree = (env) => env.db.read(selectTagTree);

/** A listing with its `usage`, the `refIds` that count for it, and the `budgets` that depend on it. Or null. */
export const loadListing = (env, kind, id) =>
  env.db.read(async (sql) => {
    const record = await selectRecord(sql, TABLE_OF[kind], id);
    if (!record) return null;
    if (kind !== 'tag') return { ...record, kind, refIds: [id], usage: await selectUsage(sql, id), budgets: [] };
    const refIds = await selectTagFamily(sql, id);
    const usage = await selectTagUsage(sql, refIds);
    return { ...record, kind, refIds, usage, budgets: await selectTagBudgets(sql, refIds) };
  });

export const loadMatches = (env, typed) =>
  env.db.read(async (sql) =>
    findMatches(typed, {
      named: await selectNameCandidates(sql, searchWords(typed)[0] ?? ''),
      tags: await selectTagTree(sql),
      categories: await selectRecords(sql, 'categories'),
    }),
  );

/** Creates a person or a place, or with an `id` changes one. Resolves to the id. */
export const storeNamed = (env, kind, draft) =>
  env.db.write(async (sql) => {
    const table = TABLE_OF[kind];
    const twin = await selectByNameKey(sql, table, nameKey(withoutNul(draft.name)));
    const { name, note } = readFields({
      name() {
        if (twin?.id !== draft.id) refuseTwin(twin);
        return readName(draft.name);
      },
      note: () => readText(draft.note),
    });
    return putRecord(env, sql, table, draft.id, { ...nameColumns(name), note });
  });

/** Creates what is missing of a typed path. Resolves to the id of its last tag. */
export const addTagPath = (env, typed) =>
  env.db.write(async (sql) => {
    const tags = await selectTagTree(sql);
    const { name } = readFields({
      name() {
        const path = readTagPath(typed).join('/');
        refuseTwin(optionNamed('tag', tags, path));
        return path;
      },
    });
    const [{ refId }] = await storeChoices(sql, momentOf(env), [{ kind: 'tag', refId: null, name }]);
    return refId;
  });

/** Renames a tag, moves it, or both. The draft is { id, name, parentId }. */
export const changeTag = (env, draft) =>
  env.db.write(async (sql) => {
    const tags = await selectRecords(sql, 'tags');
    mustExist(tags.find(({ id }) => id === draft.id));
    for (const { id, fields } of planTagChange(tags, draft)) await updateRecord(sql, 'tags', id, fields);
  });

/** Blocks stay. A tag takes along its descendants and the budgets scoped to any of them. */
export const eraseListing = (env, kind, id) =>
  env.db.write(async (sql) => {
    if (kind === 'tag') {
      const budgets = await selectTagBudgets(sql, await selectTagFamily(sql, id));
      await deleteRecords(sql, 'budgets', idsOf(budgets));
    }
    await deleteRecords(sql, TABLE_OF[kind], [id]);
  });
