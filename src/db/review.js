// A period's sums. Each query walks the period's own stretch of a table, so history costs nothing.
import { nameOf } from './blocks';
import { WITH_SPANS, meetsSpan, secondsInSpan, spanPairs } from './spans';

/** Groups as [ids, seconds], in one JSON value. `rows` selects `ids`, a JSON list, and `seconds`. */
const selectGroups = (rows) => async (sql, span) =>
  (await sql.get(`SELECT json_group_array(json_array(json(ids), seconds)) AS groups_json FROM (${rows})`, span)).groups;

// The plus keeps SQLite from grouping through an index, which it would read from end to end.
export const selectCategoryGroups = selectGroups(`
  SELECT json_array(category_id) AS ids, sum(${secondsInSpan('b')}) AS seconds
  FROM blocks b WHERE ${meetsSpan('b')} GROUP BY +category_id`);

/** Time by the set of tags that a block has, so that a shared parent can count the block once. */
export const selectTagGroups = selectGroups(`
  SELECT ids, sum(seconds) AS seconds FROM (
    SELECT json_group_array(ref_id) AS ids, ${secondsInSpan('link')} AS seconds
    FROM block_links link WHERE ${meetsSpan('link')} AND kind = 'tag' GROUP BY start_sec)
  GROUP BY ids`);

/** The people, places and items of those `kinds`, as { kind, id, name, seconds }. */
export const selectNamedSeconds = async (sql, kinds, span) =>
  (
    await sql.get(
      `SELECT json_group_array(json_object('kind', kind, 'id', ref_id, 'seconds', seconds, 'name', ${nameOf('ref_id')})) AS named_json
       FROM (SELECT kind, ref_id, sum(${secondsInSpan('link')}) AS seconds FROM block_links link
             WHERE ${meetsSpan('link')} AND instr(:kinds, kind) GROUP BY +ref_id)`,
      { ...span, kinds },
    )
  ).named;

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

export const selectMoneyTotals = (sql, { first, last }) =>
  sql.all(
    `SELECT currency, direction, sum(amount_minor) AS amount_minor FROM money_entries
     WHERE date BETWEEN :first AND :last GROUP BY currency, direction ORDER BY currency, direction`,
    { first, last },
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
