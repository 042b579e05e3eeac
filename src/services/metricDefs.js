import { hasMisfitValue, selectMetricDefs } from '../db/metricDefs';
import { UNIT_LIMIT } from '../domain/metrics';
import { Refusal, mustExist, readFields } from '../domain/refusal';
import { nameKey, readFreeName, readText } from '../domain/text';
import { putRecord } from './records';

export const listMetricDefs = (env) => env.db.read(selectMetricDefs);

/** Defines a metric, or with an `id` changes one. Resolves to the definition. */
export const saveMetricDef = (env, { id, name, unit, type, aggregate }) =>
  env.db.write(async (sql) => {
    const metrics = await selectMetricDefs(sql);
    const isRetyped = id && mustExist(metrics.find((metric) => metric.id === id)).type !== type;
    const losesValues = isRetyped && (await hasMisfitValue(sql, id, type));
    const others = metrics.filter((metric) => metric.id !== id);
    const fields = readFields({
      name: () => readFreeName(name, others),
      unit: () => (type === 'boolean' ? '' : readText(unit, UNIT_LIMIT)),
      type: () => {
        if (losesValues) throw new Refusal('metric.errors.typeMisfit');
        return type;
      },
    });
    const row = { ...fields, nameKey: nameKey(fields.name), aggregate };
    return { id: await putRecord(env, sql, 'metric_defs', id, row), ...row };
  });
