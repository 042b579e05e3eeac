export const UNFINISHED = "status IN ('open', 'in_progress')";

/** Those in progress first, then by due date, and those with none last. */
export const selectUnfinishedTodos = (sql) =>
  sql.all(`SELECT * FROM todos WHERE ${UNFINISHED} ORDER BY status = 'open', due NULLS LAST, id`);

/** The todos finished before the one given ({ doneSec, id }), or all of them, the latest first. */
export const selectDoneTodosBefore = (sql, cursor, limit) =>
  sql.all(
    `SELECT * FROM todos WHERE status = 'done' AND (done_sec, id) < (:doneSec, :id)
     ORDER BY done_sec DESC, id DESC LIMIT :limit`,
    { doneSec: cursor?.doneSec ?? Number.MAX_SAFE_INTEGER, id: cursor?.id ?? '', limit },
  );

export const hasTodoBlock = async (sql, id) =>
  Boolean(await sql.get('SELECT id FROM blocks WHERE todo_id = :id LIMIT 1', { id }));
