// Reading a damaged database. A statement that touches a bad page fails whole, so these ask for less and less until
// they get an answer. Rows are arrays, in the order of the table's columns.
import { LONG_TEXT_BYTES } from './integrity';
import { rowAsJson, valuesInJson } from './schema';

const PAGE_ROWS = 512;
// Slow enough to land on a single good page between two bad ones.
const STRIDE_GROWTH = 1.2;
const LONGEST_STRIDE = 2 ** 36;
// The place before a table's first row.
const START = [];
// A table whose index is lost as well would otherwise cost two failed statements for each row.
const HALVINGS = 5;

const orNull = (promise) => promise.catch(() => null);

/** What makes a row the same row in another copy. A block keeps its id when its start moves. */
export const identityOf = (table) => (table.columns.includes('id') ? ['id'] : table.primaryKey);

export const keyOfRow = (table, row) => identityOf(table).map((column) => row[table.columns.indexOf(column)]);

/** The order of the rows on disk. */
const orderOf = (table) => (table.isWithoutRowid ? table.primaryKey : ['rowid']);

/** The `rows` after a place in that order, as JSON, with their `count` and the place of the `last`. Null on failure. */
function selectRowsAfter(sql, table, after, limit, columns = table.columns) {
  const order = orderOf(table);
  const isLater = `(${order}) > (${order.map((_, index) => `coalesce(:after ->> ${index}, '')`)})`;
  return orNull(
    sql.get(
      `SELECT count(*) AS count, json_group_array(${rowAsJson(table)}) AS rows, json_group_array(json(place)) -> '$[#-1]' AS last_json
       FROM (SELECT json_array(${order}) AS place, ${columns} FROM ${table.name} NOT INDEXED
         WHERE ${after === START ? 'TRUE' : isLater} ORDER BY ${order} LIMIT ${limit})`,
      after === START ? {} : { after },
    ),
  );
}

/** Measuring a text does not read the pages that it runs on to. The columns after it lie on those pages too. */
const withoutLongTexts = ({ columns }) =>
  columns.map((column, index) => {
    const areLong = columns.slice(0, index + 1).map((other) => `octet_length(${other}) > ${LONG_TEXT_BYTES}`);
    return `iif(${areLong.join(' OR ')}, '', ${column}) AS ${column}`;
  });

/** The first place past a bad stretch from which a row can be read, or null. Only numbered rows can be stepped over. */
async function findFooting(sql, table, [start = 0]) {
  if (typeof start !== 'number') return null;
  const holds = async (key) => Boolean(await selectRowsAfter(sql, table, [key], 1, withoutLongTexts(table)));
  let [bad, good] = [start, start + 1];
  for (let stride = 1; !(await holds(good)); stride = Math.ceil(stride * STRIDE_GROWTH)) {
    if (stride > LONGEST_STRIDE) return null;
    [bad, good] = [good, good + stride];
  }
  while (good - bad > 1) {
    const middle = Math.floor((good + bad) / 2);
    [bad, good] = (await holds(middle)) ? [bad, middle] : [middle, good];
  }
  return [good];
}

/**
 * Hands `take` each batch of rows that can be read, as JSON. Resolves to the rows that are `maimed`, having lost
 * some of a long text, and to whether the table `isWhole`.
 */
export async function readTable(sql, table, take) {
  const maimed = [];
  let [after, limit, count, hasHoles] = [START, PAGE_ROWS, 0, false];
  // No stored text has a NUL, and nearly any page of zeros or noise does.
  const isZeroed = (row) => row.some((value) => value?.includes?.('\0'));
  // Keys out of order are damage too, and would lead round in a circle.
  const leadsOn = (page) => page && (!page.count || !(page.last[0] < after[0] || `${page.last}` === `${after}`));

  while (after) {
    const page = await selectRowsAfter(sql, table, after, limit);
    if (leadsOn(page)) {
      if (!page.count) break;
      const rows = page.rows.includes('\\u0000') ? JSON.parse(page.rows) : null;
      maimed.push(...(rows?.filter(isZeroed) ?? []));
      await take(rows ? JSON.stringify(rows.filter((row) => !isZeroed(row))) : page.rows, page.count);
      [after, limit, count] = [page.last, Math.min(limit * 8, PAGE_ROWS), count + page.count];
    } else if (limit > 1) {
      limit /= 8;
    } else {
      const stub = await selectRowsAfter(sql, table, after, 1, withoutLongTexts(table));
      if (leadsOn(stub)) maimed.push(...JSON.parse(stub.rows));
      after = leadsOn(stub) ? stub.last : await findFooting(sql, table, after);
      hasHoles = true;
    }
  }
  const total = await orNull(sql.get(`SELECT count(*) AS count FROM ${table.name} NOT INDEXED`));
  return {
    maimed: maimed.map((row) => row.map((value) => value?.replaceAll?.('\0', '') ?? value)),
    isWhole: !hasHoles && !maimed.length && total?.count === count,
  };
}

/** Those of the rows that the table does not have. It needs only the index of their identity. */
export const selectAbsentRows = async (sql, table, rows) =>
  (
    await sql.get(
      `SELECT json_group_array(json(given.value)) AS rows_json FROM json_each(:rows) given WHERE NOT EXISTS (
         SELECT 1 FROM ${table.name} WHERE (${identityOf(table)}) = (${valuesInJson(table, 'given.value', identityOf(table))}))`,
      { rows },
    )
  ).rows;

/** The rows of an older copy, less those that the damaged table is known not to have: the keeper deleted them. */
export async function withoutDeleted(sql, table, rows, halvings = HALVINGS) {
  const absent = await orNull(selectAbsentRows(sql, table, rows));
  if (absent) {
    const deleted = new Set(absent.map((row) => `${keyOfRow(table, row)}`));
    return rows.filter((row) => !deleted.has(`${keyOfRow(table, row)}`));
  }
  if (rows.length < 2 || !halvings) return rows;
  const middle = Math.ceil(rows.length / 2);
  const first = await withoutDeleted(sql, table, rows.slice(0, middle), halvings - 1);
  return [...first, ...(await withoutDeleted(sql, table, rows.slice(middle), halvings - 1))];
}

/** How the journal's steps left each row that they changed, by its key. Null is a deleted row. */
export async function readJournal(sql, table) {
  const changes = await orNull(
    sql.all(
      `SELECT iif(is_undone, after_json, before_json) AS old_json, iif(is_undone, before_json, after_json) AS new_json
       FROM step_rows NOT INDEXED CROSS JOIN steps ON steps.id = step_id WHERE table_name = :name
       ORDER BY is_undone, iif(is_undone, -step_rows.id, step_rows.id)`,
      { name: table.name },
    ),
  );
  const rows = new Map();
  for (const change of changes ?? []) {
    if (change.old) rows.set(`${keyOfRow(table, change.old)}`, null);
    if (change.new) rows.set(`${keyOfRow(table, change.new)}`, change.new);
  }
  return rows;
}

/** Tells an empty schema where the tables and indexes of the file begin. Needs `writable_schema`. */
export async function insertLayout(sql, layout) {
  await sql.run(
    `INSERT INTO sqlite_schema SELECT value ->> 'type', value ->> 'name', value ->> 'tblName', value ->> 'rootpage',
       value ->> 'sql' FROM json_each(:layout)`,
    { layout },
  );
  await sql.exec('PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON');
}
