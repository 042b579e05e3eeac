import { meetsSpan, secondsInSpan, spanPairs } from './spans';

const BLANKS = 'char(9, 10, 13, 32)';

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

const IN_DAY = meetsSpan('b', 'from_sec', 'to_sec');
const GLIMPSE_CHARACTERS = 160;

/**
 * Those `days` ({ date, startSec, endSec }) that have blocks, as their `index`, their first `photo` and a `line`: the
 * start of the addendum or else of the longest note. With neither, `categoryIds` are the three that took most time,
 * apart from what crosses midnight, as the night does.
 */
export const selectGlimpses = async (sql, days, nowSec) =>
  (
    await sql.get(
      `WITH day AS MATERIALIZED (
         SELECT key, value ->> 0 AS date, value ->> 1 AS from_sec, value ->> 2 AS to_sec FROM json_each(:days)),
       told AS MATERIALIZED (
         SELECT *, substr(coalesce(
           (SELECT nullif(trim(addendum, ${BLANKS}), '') FROM diary_pages WHERE date = day.date),
           (SELECT note FROM blocks b WHERE ${IN_DAY} AND note <> '' ORDER BY length(note) DESC LIMIT 1)
         ), 1, ${GLIMPSE_CHARACTERS}) AS line
         FROM day WHERE EXISTS (SELECT 1 FROM blocks b WHERE ${IN_DAY}))
       SELECT json_group_array(json_object('index', key, 'line', line,
         'photo', json((SELECT json_object('id', p.id, 'path', path, 'width', width, 'height', height)
           FROM blocks b CROSS JOIN photos p ON p.block_id = b.id WHERE ${IN_DAY} ORDER BY start_sec, p.id LIMIT 1)),
         'categoryIds', json(iif(line IS NULL, (SELECT json_group_array(category_id) FROM (
           SELECT category_id, total(${secondsInSpan('b', 'from_sec', 'to_sec')})
             FILTER (WHERE start_sec >= from_sec AND end_sec <= to_sec) AS seconds
           FROM blocks b WHERE ${IN_DAY} GROUP BY +category_id ORDER BY seconds DESC LIMIT 3)), '[]'))
       ) ORDER BY key) AS glimpses_json FROM told`,
      { days: days.map(({ date, startSec, endSec }) => [date, startSec, endSec]), nowSec },
    )
  ).glimpses;

/** The dates in a range that have an addendum or a reflection. */
export const selectWrittenDates = async (sql, range) =>
  (
    await sql.all(
      `SELECT date FROM diary_pages WHERE date BETWEEN :first AND :last AND trim(addendum, ${BLANKS}) <> ''
       UNION SELECT date FROM reflections WHERE date BETWEEN :first AND :last`,
      range,
    )
  ).map((row) => row.date);
