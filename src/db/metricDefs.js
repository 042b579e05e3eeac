import { WITH_SPANS, spanPairs } from './spans';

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

export const countMetricBlocks = async (sql, metricId) =>
  (
    await sql.get('SELECT count(DISTINCT block_id) AS blocks FROM metric_values WHERE metric_id = :metricId', {
      metricId,
    })
  ).blocks;

/** [span's index, metricId, value] in time order, for the blocks that start in the spans. */
export const selectMetricValues = async (sql, spans) =>
  (
    await sql.get(
      `${WITH_SPANS}
       SELECT json_group_array(json_array(key, metric_id, v.value) ORDER BY b.start_sec, v.id) AS values_json
       FROM span CROSS JOIN blocks b ON b.start_sec >= from_sec AND b.start_sec < to_sec
         CROSS JOIN metric_values v ON v.block_id = b.id`,
      { spans: spanPairs(spans) },
    )
  ).values;
