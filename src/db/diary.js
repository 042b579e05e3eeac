import { meetsSpan, spanPairs } from './spans';

/** A date's `addendum` and stored `generatedText`, each empty if there is none. */
export const selectDiaryPage = (sql, date) =>
  sql.get(
    `SELECT coalesce((SELECT addendum FROM diary_pages WHERE date = :date), '') AS addendum,
       coalesce((SELECT generated_text FROM generated_pages WHERE date = :date), '') AS generated_text`,
    { date },
  );

export const upsertGeneratedText = (sql, page) =>
  sql.run('INSERT OR REPLACE INTO generated_pages VALUES (:date, :text, :nowSec)', page);

/** Any record may be told on any page. The condition keeps SQLite from writing to a table that is already empty. */
export const deleteGeneratedPages = (sql) => sql.run("DELETE FROM generated_pages WHERE date <> ''");

export const upsertAddendum = (sql, { date, addendum }) =>
  addendum
    ? sql.run('INSERT INTO diary_pages VALUES (:date, :addendum) ON CONFLICT DO UPDATE SET addendum = :addendum', {
        date,
        addendum,
      })
    : sql.run('DELETE FROM diary_pages WHERE date = :date', { date });

/** The indexes of those spans that a block meets. */
export const selectSpansWithBlocks = async (sql, spans) =>
  (
    await sql.get(
      `SELECT json_group_array(key) AS indexes_json FROM json_each(:spans)
       WHERE EXISTS (SELECT 1 FROM blocks b WHERE ${meetsSpan('b', '(value ->> 0)', '(value ->> 1)')})`,
      { spans: spanPairs(spans) },
    )
  ).indexes;

/** The dates in a range that have an addendum or a reflection. */
export const selectWrittenDates = async (sql, range) =>
  (
    await sql.all(
      `SELECT date FROM diary_pages WHERE date BETWEEN :first AND :last AND trim(addendum, char(9, 10, 13, 32)) <> ''
       UNION SELECT date FROM reflections WHERE date BETWEEN :first AND :last`,
      range,
    )
  ).map((row) => row.date);
