import { meetsSpan, spanPairs } from './spans';

export const selectDiaryPage = (sql, date) => sql.get('SELECT * FROM diary_pages WHERE date = :date', { date });

export const upsertGeneratedText = (sql, page) =>
  sql.run(
    `INSERT INTO diary_pages (date, generated_text, generated_sec) VALUES (:date, :text, :nowSec)
     ON CONFLICT DO UPDATE SET generated_text = :text, generated_sec = :nowSec`,
    page,
  );

export const upsertAddendum = (sql, page) =>
  sql.run(
    'INSERT INTO diary_pages (date, addendum) VALUES (:date, :addendum) ON CONFLICT DO UPDATE SET addendum = :addendum',
    page,
  );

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
