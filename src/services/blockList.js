// What a list of blocks shows. Its `filter` is described in `components/blockList/BlockList.js`.
import {
  selectCountedIds,
  selectListedBlocks,
  selectListedMoney,
  selectListedTime,
  selectLooseEntries,
} from '../db/blockList';
import { selectFirstStart, selectLinkedNames } from '../db/blocks';
import { selectMetricDefs } from '../db/metricDefs';
import { DAY_SEC } from '../domain/dates';
import { totalEntries } from '../domain/money';
import { cutSpan, sumOf } from '../domain/spans';
import { selectWanted } from './blockFilter';
import { momentOf } from './environment';

const PAGE_BLOCKS = 20;
// Some five thousand blocks.
const STRETCH_SEC = 180 * DAY_SEC;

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

/** Walking every block of a long ledger takes many turns of the queue, so that a tap meanwhile need not wait for it. */
async function loadListedTime(env, wanted, nowSec) {
  const fromSec = wanted.rarest ? nowSec : ((await env.db.read(selectFirstStart)) ?? nowSec);
  const stretches = [];
  for (const span of cutSpan(wanted.span, { fromSec, toSec: nowSec, stepSec: STRETCH_SEC })) {
    const countedFromSec = stretches.length ? span.startSec : undefined;
    stretches.push(await env.db.read((sql) => selectListedTime(sql, { ...wanted, span }, nowSec, countedFromSec)));
  }
  return {
    count: sumOf(stretches, ({ count }) => count),
    endedSec: sumOf(stretches, ({ endedSec }) => endedSec),
    liveStartSec: stretches.at(-1).liveStartSec,
  };
}

/** The whole list's `count`, its time (see `listedSeconds`) and its `money`, which includes any `looseEntries`. */
export async function loadListTotals(env, filter) {
  const moment = momentOf(env);
  const wanted = await env.db.read((sql) => selectWanted(sql, filter, moment));
  const time = await loadListedTime(env, wanted, moment.nowSec);
  return env.db.read(async (sql) => {
    const looseEntries = wanted.listsLooseEntries ? await selectLooseEntries(sql, wanted.entries) : [];
    const money = totalEntries([...(await selectListedMoney(sql, wanted)), ...looseEntries]);
    return { ...time, span: wanted.span, money, looseEntries };
  });
}
