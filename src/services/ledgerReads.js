import {
  selectBlocksAround,
  selectBlocksInSpan,
  selectLatestBlocks,
  selectLinkedNames,
  selectRecordedSeconds,
} from '../db/blocks';
import { selectRecord } from '../db/rows';
import { listDates } from '../domain/dates';
import { spanOfDay } from '../domain/zones';

/** The whole blocks that meet a date, and the names that they refer to. */
export async function selectWholeDay(sql, date, zone) {
  const span = spanOfDay(date, zone);
  const blocks = await selectBlocksInSpan(sql, span);
  return { date, zone, ...span, blocks, names: await selectLinkedNames(sql, blocks) };
}

export const loadDay = (env, date) => env.db.read((sql) => selectWholeDay(sql, date, env.clock.zone()));

export const loadLatestBlocks = (env, limit) => env.db.read((sql) => selectLatestBlocks(sql, limit));

export const loadSlot = (env, sec) => env.db.read((sql) => selectBlocksAround(sql, sec));

/** What the split and merge sheets call a block's metrics and todo, by id. */
export const loadDetailNames = (env, blocks) =>
  env.db.read(async (sql) => {
    const named = {};
    for (const { todoId, metrics } of blocks) {
      if (todoId) named[todoId] = await selectRecord(sql, 'todos', todoId);
      for (const { metricId } of metrics) named[metricId] = await selectRecord(sql, 'metric_defs', metricId);
    }
    return named;
  });

/** The share of each date that is recorded, from 0 to 1. Today is measured against the part that has passed. */
export const loadCoverage = (env, first, last) =>
  env.db.read(async (sql) => {
    const nowSec = env.clock.nowSec();
    const dates = listDates(first, last);
    const spans = dates.map((date) => spanOfDay(date, env.clock.zone()));
    const recorded = await selectRecordedSeconds(sql, spans, nowSec);
    const share = ({ startSec, endSec }, seconds) =>
      Math.min(1, seconds / Math.max(1, Math.min(endSec, nowSec) - startSec));
    return Object.fromEntries(dates.map((date, index) => [date, share(spans[index], recorded[index])]));
  });
