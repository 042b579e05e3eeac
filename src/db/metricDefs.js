export const selectMetricDefs = (sql) =>
  sql.all('SELECT id, name, name_key, unit, type, aggregate FROM metric_defs ORDER BY name_key');

const MISFITS = { number: 'FALSE', count: 'value < 0 OR value <> round(value)', boolean: 'value NOT IN (0, 1)' };

/** Whether the metric has a value that `type` could not hold. */
export const hasMisfitValue = async (sql, metricId, type) =>
  Boolean(
    await sql.get(`SELECT id FROM metric_values WHERE metric_id = :metricId AND (${MISFITS[type]}) LIMIT 1`, {
      metricId,
    }),
  );
