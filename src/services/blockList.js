// What a list of blocks shows. Its `filter` is described in `components/blockList/BlockList.js`.
import {
  selectCountedIds,
  selectListedBlocks,
  selectListedMoney,
  selectListedTime,
  selectLooseEntries,
} from '../db/blockList';
import { selectLinkedNames } from '../db/blocks';
import { selectMetricDefs } from '../db/metricDefs';
import { totalEntries } from '../domain/money';
import { selectWanted } from './blockFilter';
import { momentOf } from './environment';

const PAGE_BLOCKS = 20;

async function selectNames(sql, blocks) {
  const metrics = blocks.some((block) => block.metrics.length) ? await selectMetricDefs(sql) : [];
  return {
    ...(await selectLinkedNames(sql, blocks)),
    ...Object.fromEntries(metrics.map(({ id, name }) => [id, name])),
  };
}

/**
 * A page of `blocks`, with the `names` that they refer to, the `words` that were looked for, and what counts of them:
 * the part inside `span`, and the entries among `countedIds`. `cursor` is the previous page's `next`.
 */
export const loadBlockPage = (env, filter, cursor = null) =>
  env.db.read(async (sql) => {
    const wanted = await selectWanted(sql, filter, momentOf(env));
    const { isOldestFirst } = filter;
    const found = await selectListedBlocks(sql, wanted, { isOldestFirst, cursor, limit: PAGE_BLOCKS + 1 });
    const blocks = found.slice(0, PAGE_BLOCKS);
    return {
      blocks,
      names: await selectNames(sql, blocks),
      words: wanted.words,
      span: wanted.span,
      countedIds: await selectCountedIds(sql, wanted, blocks),
      next: found.length > PAGE_BLOCKS ? blocks.at(-1).startSec : null,
    };
  });

/** The whole list's `count`, its time (see `listedSeconds`) and its `money`, which includes any `looseEntries`. */
export const loadListTotals = (env, filter) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const wanted = await selectWanted(sql, filter, moment);
    const looseEntries = wanted.listsLooseEntries ? await selectLooseEntries(sql, wanted.entries) : [];
    return {
      ...(await selectListedTime(sql, wanted, moment.nowSec)),
      span: wanted.span,
      money: totalEntries([...(await selectListedMoney(sql, wanted)), ...looseEntries]),
      looseEntries,
    };
  });
