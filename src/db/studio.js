import { UNFINISHED } from './todos';

/** The number on each tool's tile. */
export const selectToolCounts = (sql) =>
  sql.get(
    `SELECT (SELECT count(*) FROM todos WHERE ${UNFINISHED}) AS todos, (SELECT count(*) FROM budgets) AS budgets,
       (SELECT count(*) FROM metric_defs) AS metrics, (SELECT count(*) FROM templates) AS templates,
       (SELECT count(*) FROM reflections) AS reflections`,
  );
