// A period's sums. Each query walks the period's own stretch of a table, so history costs nothing.
import { nameOf } from './blocks';
import { jsonObject } from './rows';
import { WITH_SPANS, meetsSpan, secondsInSpan, spanPairs } from './spans';

/** Groups as [ids, seconds], in one JSON value. `rows` selects `ids`, a JSON list, and `seconds`. */
const groupsOf = (rows) => `SELECT json_group_array(json_array(json(ids), seconds)) FROM (${rows})`;

const SUMS = {
  // The plus keeps SQLite from grouping through an index, which it would read from end to end.
  categories: groupsOf(`
    SELECT json_array(category_id) AS ids, sum(${secondsInSpan('b')}) AS seconds
    FROM blocks b WHERE ${meetsSpan('b')} GROUP BY +category_id`),

  // By the set of tags that a block has, so that a shared parent can count the block once.
  tagged: groupsOf(`
    SELECT ids, sum(seconds) AS seconds FROM (
      SELECT json_group_array(ref_id) AS ids, ${secondsInSpan('link')} AS seconds
      FROM block_links link WHERE ${meetsSpan('link')} AND kind = 'tag' GROUP BY start_sec)
    GROUP BY ids`),

  tags: `SELECT json_group_array(${jsonObject(['id', 'parentId', 'name', 'path'])}) FROM tags`,

  // The people, places and items of the `:kinds`.
  named: `
    SELECT json_group_array(json_object('kind', kind, 'id', ref_id, 'seconds', seconds, 'name', ${nameOf('ref_id')}))
    FROM (SELECT kind, ref_id, sum(${secondsInSpan('link')}) AS seconds FROM block_links link
          WHERE ${meetsSpan('link')} AND instr(:kinds, kind) GROUP BY +ref_id)`,

  // From the date `:first` to `:last`.
  money: `
    SELECT json_group_array(${jsonObject(['currency', 'direction', 'amountMinor'])} ORDER BY currency, direction)
    FROM (SELECT currency, direction, sum(amount_minor) AS amount_minor FROM money_entries
          WHERE date BETWEEN :first AND :last GROUP BY currency, direction)`,
};

/** Those of `SUMS` that are named, in one statement, since each statement costs several trips to SQLite's thread. */
export const selectSums = (sql, names, params) =>
  sql.get(`SELECT ${names.map((name) => `(${SUMS[name]}) AS ${name}_json`)}`, params);

/** The duration-weighted mean emotion of each span, or null where no block has one. */
export async function selectMeanEmotions(sql, spans, nowSec) {
  const seconds = secondsInSpan('b', 'from_sec', 'to_sec');
  const { means } = await sql.get(
    `${WITH_SPANS}
     SELECT json_group_array((SELECT total(emotion * ${seconds}) / total(${seconds}) FROM blocks b
       WHERE ${meetsSpan('b', 'from_sec', 'to_sec')} AND emotion IS NOT NULL) ORDER BY key) AS means_json FROM span`,
    { spans: spanPairs(spans), nowSec },
  );
  return means;
}

/** The blocks of the span that have an emotion, each with its start and its seconds inside the span. */
export const selectEmotionBlocks = (sql, span) =>
  sql.all(
    `SELECT max(start_sec, :startSec) AS from_sec, ${secondsInSpan('b')} AS seconds, emotion, category_id
     FROM blocks b WHERE ${meetsSpan('b')} AND emotion IS NOT NULL ORDER BY start_sec`,
    span,
  );

const sumsBy = (key) => `(SELECT json_group_array(json_array(${key}, amount)) FROM (
  SELECT ${key}, sum(amount_minor) AS amount FROM entry GROUP BY ${key}))`;

/** One of `selectMoneyTotals` as groups of [key, amountMinor]: by `categories`, `labels` and `dates`. */
export const selectMoneyGroups = (sql, { first, last }, { currency, direction }) =>
  sql.get(
    `WITH entry AS MATERIALIZED (
       SELECT amount_minor, label, date, (SELECT category_id FROM blocks WHERE id = block_id) AS category_id
       FROM money_entries WHERE date BETWEEN :first AND :last AND currency = :currency AND direction = :direction)
     SELECT ${sumsBy('category_id')} AS categories_json, ${sumsBy('label')} AS labels_json, ${sumsBy('date')} AS dates_json`,
    { first, last, currency, direction },
  );
