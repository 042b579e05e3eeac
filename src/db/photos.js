export const PHOTO_OBJECT = `json_object('id', id, 'path', path, 'width', width, 'height', height, 'takenSec', taken_sec)`;

/** Those of the paths that no photo has. */
export const selectUnusedPaths = async (sql, paths) =>
  (await sql.all('SELECT value FROM json_each(:paths) WHERE value NOT IN (SELECT path FROM photos)', { paths })).map(
    (row) => row.value,
  );
