/** Those of the paths that no photo has, no step could bring back and no draft holds. */
export const selectUnusedPaths = async (sql, paths) =>
  (
    await sql.all(
      `SELECT value FROM json_each(:paths) EXCEPT SELECT path FROM photos
       EXCEPT SELECT value FROM step_rows, json_each(coalesce(before_json, after_json)) WHERE table_name = 'photos'
       EXCEPT SELECT atom FROM drafts, json_tree(draft_json) node WHERE node.key = 'path'`,
      { paths },
    )
  ).map((row) => row.value);
