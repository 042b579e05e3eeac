// What the database says of its own tables, so that the journal and backups cover a new one without being told.

/** These hold no records: they are in no step and in no backup. */
export const WORKING_TABLES = ['steps', 'step_rows', 'drafts', 'generated_pages', 'device_state', 'folder_files'];

/** The tables of records, in an order in which they can be filled. Each has its `name`, `columns` and `primaryKey`. */
export async function selectRecordTables(sql) {
  const tables = await sql.all(
    // The triggers that stand in for a link's foreign key cannot be deferred, so links come last.
    `SELECT t.name, (SELECT wr FROM pragma_table_list(t.name)) AS is_without_rowid,
       (SELECT json_group_array(json_object('name', name, 'type', type, 'pk', pk)) FROM pragma_table_info(t.name)) AS columns_json
     FROM sqlite_schema t WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%' ORDER BY t.name = 'block_links', t.rowid`,
  );
  const namesOf = (columns) => columns.map((column) => column.name);
  return tables
    .filter(({ name }) => !WORKING_TABLES.includes(name))
    .map(({ columns, ...table }) => ({
      ...table,
      columns: namesOf(columns),
      realColumns: namesOf(columns.filter((column) => column.type === 'REAL')),
      primaryKey: namesOf(columns.filter((column) => column.pk).sort((a, b) => a.pk - b.pk)),
    }));
}

/** SQL for a row of the table as a JSON array. `prefix` is such as `NEW.`. */
export function rowAsJson({ columns, realColumns }, prefix = '') {
  // JSON functions round a real to 15 digits; quote() keeps all of it.
  const valueOf = (column) =>
    realColumns.includes(column) ? `json(nullif(quote(${prefix}${column}), 'NULL'))` : prefix + column;
  return `json_array(${columns.map(valueOf)})`;
}

/** SQL for the values of some `columns` in such an array. */
export const valuesInJson = (table, json, columns = table.columns) =>
  columns.map((column) => `${json} ->> ${table.columns.indexOf(column)}`).join();
