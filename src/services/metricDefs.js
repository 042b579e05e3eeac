import { hasMisfitValue, selectMetricDefs } from '../db/metricDefs';
import { insertRecords, updateRecord } from '../db/rows';
import { UNIT_LIMIT } from '../domain/metrics';
import { Refusal, mustExist, readFields } from '../domain/refusal';
import { nameKey, readName, readText } from '../domain/text';

export const listMetricDefs = (env) => env.db.read(selectMetricDefs);

/** Defines a metric, or with an `id` changes one. Resolves to the definition. */
export const saveMetricDef = (env, { id, name, unit, type, aggregate }) =>
  env.db.write(async (sql) => {
    const metrics = await selectMetricDefs(sql);
    const isRetyped = id && mustExist(metrics.find((metric) => metric.id === id)).type !== type;
    const losesValues = isRetyped && (await hasMisfitValue(sql, id, type));
    const fields = readFields({
      name: () => {
        const twin = metrics.find((metric) => metric.id !== id && metric.nameKey === nameKey(name));
        if (twin) throw new Refusal('errors.nameTaken', { name: twin.name });
        return readName(name);
      },
      unit: () => (type === 'boolean' ? '' : readText(unit, UNIT_LIMIT)),
      type: () => {
        if (losesValues) throw new Refusal('metric.errors.typeMisfit');
        return type;
      },
    });
    const row = { ...fields, nameKey: nameKey(fields.name), aggregate };
    const saved = { id: id ?? env.newId(), ...row };
    await (id ? updateRecord(sql, 'metric_defs', id, row) : insertRecords(sql, 'metric_defs', [saved]));
    return saved;
  });
