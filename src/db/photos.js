/** Those of the paths that no photo has. */
export const selectUnusedPaths = async (sql, paths) =>
  (await sql.all('SELECT value FROM json_each(:paths) WHERE value NOT IN (SELECT path FROM photos)', { paths })).map(
    (row) => row.value,
  );
