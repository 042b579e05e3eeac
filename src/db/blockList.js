// The queries of a list of blocks. `wanted` is what `services/blockFilter.js` makes of its filter.
import { blockCondition, clauseCondition, entryCondition, runBound } from './blockConditions';
import { WHOLE_BLOCKS, nameOf } from './blocks';
import { secondsInSpan } from './spans';

/** A block that was found only by the label of an entry counts that entry, and not the others beside it. */
function countedCondition({ entries, wordClauses }, bind) {
  const labels = wordClauses.flatMap((clause) => clause.labels);
  if (!labels.length) return entryCondition(entries, bind);
  const otherwise = wordClauses.map((clause) => clauseCondition({ ...clause, labels: [] }, bind));
  return `${entryCondition(entries, bind)} AND (${entryCondition({ labels }, bind)} OR ${otherwise.join(' AND ')})`;
}

/** Whole blocks, from the newest back unless `isOldestFirst`, after the one that starts at `cursor`. */
export function selectListedBlocks(sql, wanted, { isOldestFirst, cursor, limit }) {
  const [follows, order] = isOldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
  return runBound(
    sql.all,
    (bind) => `${WHOLE_BLOCKS} WHERE ${cursor === null ? '' : `b.start_sec ${follows} ${bind(cursor)} AND`}
      ${blockCondition(wanted, bind)} ORDER BY b.start_sec ${order} LIMIT ${bind(limit)} + 0`,
  );
}

/** The ids of those entries of the blocks that count towards the list's money. */
export async function selectCountedIds(sql, wanted, blocks) {
  const starts = blocks.filter(({ entries }) => entries.length).map(({ startSec }) => startSec);
  if (!starts.length) return [];
  const { ids } = await runBound(
    sql.get,
    (bind) => `SELECT json_group_array(e.id) AS ids_json FROM json_each(${bind(starts)}) listed
      CROSS JOIN blocks b ON b.start_sec = listed.value
      CROSS JOIN money_entries e INDEXED BY entries_by_block ON e.block_id = b.id WHERE ${countedCondition(wanted, bind)}`,
  );
  return ids;
}

/**
 * The `count` of the blocks, their `endedSec` inside the span, and `liveStartSec` if the live block is among them.
 * One that starts before `countedFromSec` brings only its time.
 */
export const selectListedTime = (sql, wanted, nowSec, countedFromSec = Number.MIN_SAFE_INTEGER) =>
  runBound(
    sql.get,
    (bind) => `SELECT count(*) FILTER (WHERE b.start_sec >= :countedFromSec) AS count,
        max(b.start_sec) FILTER (WHERE b.end_sec IS NULL) AS live_start_sec,
        total(${secondsInSpan('b')}) FILTER (WHERE b.end_sec IS NOT NULL) AS ended_sec
      FROM blocks b WHERE ${blockCondition(wanted, bind)}`,
    { ...wanted.span, nowSec, countedFromSec },
  );

/** The sums of the entries that count, by currency and direction. */
export function selectListedMoney(sql, wanted) {
  // Entries are fewer than blocks, so they lead unless the blocks can be gathered.
  const tables = wanted.rarest
    ? 'blocks b CROSS JOIN money_entries e INDEXED BY entries_by_block'
    : 'money_entries e CROSS JOIN blocks b';
  return runBound(
    sql.all,
    (bind) => `SELECT e.currency, e.direction, sum(e.amount_minor) AS amount_minor FROM ${tables} ON e.block_id = b.id
      WHERE ${blockCondition(wanted, bind)} AND ${countedCondition(wanted, bind)} GROUP BY 1, 2 ORDER BY 1, 2`,
  );
}

/** Such `entries` as are upkeep in no block, the latest first, each with its `itemName`. */
export const selectLooseEntries = (sql, entries) =>
  runBound(
    sql.all,
    (bind) => `SELECT *, ${nameOf('e.item_id')} AS item_name FROM money_entries e
      WHERE e.block_id IS NULL AND ${entryCondition(entries, bind)} ORDER BY e.date DESC, e.id DESC`,
  );

/** Each spelling of a label among such `entries`. */
export const selectLabels = async (sql, entries) =>
  (
    await runBound(
      sql.get,
      (bind) =>
        `SELECT json_group_array(DISTINCT label) AS labels_json FROM money_entries e WHERE ${entryCondition(entries, bind)}`,
    )
  ).labels;

/** The start of every block in the list. */
export const selectListedStarts = async (sql, wanted) =>
  (
    await runBound(
      sql.get,
      (bind) =>
        `SELECT json_group_array(b.start_sec) AS starts_json FROM blocks b WHERE ${blockCondition(wanted, bind)}`,
    )
  ).starts;
