/*
 * One step for many blocks, by the rules of a single edit. A `selection` is { filter, isAll, ids }: the blocks with
 * those ids, or if it `isAll`, every block of the list but those.
 */
import { selectListedStarts } from '../db/blockList';
import * as bulk from '../db/bulkEdits';
import { selectCategoryTitle } from '../db/categories';
import { TABLE_OF } from '../db/rows';
import { selectUsualLinks } from '../db/usualLinks';
import { ENDED_WITH_CATEGORY } from '../domain/block';
import { planUsualLinks } from '../domain/habits/usualLinks';
import { Refusal } from '../domain/refusal';
import { sumOf } from '../domain/spans';
import { selectWanted } from './blockFilter';
import { momentOf } from './environment';
import { writeStep } from './history';
import { unlessConflicting } from './itemConflicts';
import { insertMissingNames } from './linkChoices';
import { selectExisting } from './records';

async function selectStarts(sql, { filter, isAll, ids }, moment) {
  const named = await bulk.selectStartsOf(sql, ids);
  if (!isAll) return named;
  const excepted = new Set(named);
  const listed = await selectListedStarts(sql, await selectWanted(sql, filter, moment));
  return listed.filter((sec) => !excepted.has(sec));
}

const readSelected = (env, selection, read) =>
  env.db.read(async (sql) => read(sql, await selectStarts(sql, selection, momentOf(env))));

function writeSelected(env, selection, work) {
  return writeStep(env, async (sql, moment) => {
    const starts = await selectStarts(sql, selection, moment);
    if (!starts.length) throw new Refusal('errors.gone');
    return work(sql, starts, moment);
  });
}

/** A change { link, isLinked, starts }, narrowed to the blocks that are not so already. */
const selectDue = async (sql, { link, isLinked, starts }) => ({
  link,
  isLinked,
  starts: await bulk.selectStartsByLink(sql, starts, { refId: link.refId, isLinked: !isLinked }),
});

const applyLinkChange = (sql, { link, isLinked, starts }) =>
  (isLinked ? bulk.insertLinks : bulk.deleteLinks)(sql, starts, link);

async function selectCategoryChange(sql, selected, categoryId) {
  const starts = await bulk.selectStartsOutside(sql, selected, categoryId);
  const groups = await bulk.selectCategoryGroups(sql, starts);
  const usual = await selectUsualLinks(sql);
  const linkChanges = [];
  for (const change of groups.flatMap((group) => planUsualLinks(usual, group, categoryId)))
    linkChanges.push(await selectDue(sql, change));
  return { starts, linkChanges, todos: sumOf(groups, (group) => group.todos) };
}

/** What else a change of category would do: the names `added` and `removed`, and how many blocks leave their `todos`. */
export const loadCategoryEffects = (env, selection, categoryId) =>
  readSelected(env, selection, async (sql, selected) => {
    const { starts, linkChanges, todos } = await selectCategoryChange(sql, selected, categoryId);
    const namesThat = (isLinked) => [
      ...new Set(
        linkChanges
          .filter((change) => change.isLinked === isLinked && change.starts.length)
          .map(({ link }) => link.name),
      ),
    ];
    return { count: starts.length, added: namesThat(true), removed: namesThat(false), todos };
  });

export const loadSelectedLinks = (env, selection) => readSelected(env, selection, bulk.selectLinkCounts);

export const loadSelectedDetails = (env, selection) => readSelected(env, selection, bulk.selectDetailCounts);

export const changeCategories = (env, selection, categoryId) =>
  writeSelected(env, selection, async (sql, selected, { nowSec }) => {
    await selectExisting(sql, 'categories', categoryId);
    const { starts, linkChanges } = await selectCategoryChange(sql, selected, categoryId);
    for (const change of linkChanges) await applyLinkChange(sql, change);
    await bulk.updateBlocks(sql, starts, { ...ENDED_WITH_CATEGORY, categoryId, updatedSec: nowSec });
    return { kind: 'recategorised', about: { count: starts.length, name: await selectCategoryTitle(sql, categoryId) } };
  });

/**
 * Adds a `choice` (see `domain/links.js`) to the blocks, or with `isLinked` false takes it off them. Their own rows
 * stay as they are: a new `updatedSec` would pass a forgotten block off as one whose length has been checked.
 */
export const changeLinks = (env, selection, choice, { isLinked, isConfirmed }) =>
  writeSelected(env, selection, async (sql, starts, moment) => {
    const [link] = await insertMissingNames(sql, moment, [choice]);
    const { name, path } = await selectExisting(sql, TABLE_OF[link.kind], link.refId);
    const change = await selectDue(sql, { link, isLinked, starts });
    const itemIds = link.kind === 'item' ? [link.refId] : [];
    await unlessConflicting(sql, moment, { itemIds, isConfirmed }, () => applyLinkChange(sql, change));
    return {
      kind: isLinked ? 'linkedMany' : 'unlinkedMany',
      about: { count: change.starts.length, name: path ?? name },
    };
  });

export const deleteBlocks = (env, selection) =>
  writeSelected(env, selection, async (sql, starts) => {
    await bulk.deleteBlocks(sql, starts);
    return { kind: 'deletedMany', about: { count: starts.length } };
  });
