// Whether a database is sound. Each question is about one table, so that no single statement runs for long.

/** Text that runs on past its page is longer than this. */
export const LONG_TEXT_BYTES = 1000;

/** Also compares the table with its indexes. For `sqlite_schema`, it checks the list of free pages too. */
export const isTableSound = async (sql, name) =>
  (await sql.get(`PRAGMA integrity_check(${name})`)).integrityCheck === 'ok';

/** The last page of a long text points to no other, so SQLite cannot tell when it is lost. No stored text has a NUL. */
export async function hasZeroedText(sql, { name, columns }) {
  const isZeroed = (column) =>
    `(octet_length(${column}) > ${LONG_TEXT_BYTES} AND instr(CAST(${column} AS BLOB), zeroblob(1)))`;
  return Boolean(await sql.get(`SELECT 1 FROM ${name} WHERE ${columns.map(isZeroed).join(' OR ')} LIMIT 1`));
}

/** Where each table and index begins in the file, and how it is declared. */
export const selectLayout = (sql) =>
  sql.all("SELECT type, name, tbl_name, rootpage, sql FROM sqlite_schema WHERE type IN ('table', 'index')");

export const tablesIn = (layout) => layout.filter(({ type }) => type === 'table');

export const selectVersion = async (sql) => (await sql.get('PRAGMA user_version')).userVersion;
