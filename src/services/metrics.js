import { countMetricBlocks, hasMisfitValue, selectMetricDefs, selectMetricValues } from '../db/metricDefs';
import { selectProfile } from '../db/profile';
import { UNIT_LIMIT } from '../domain/metrics';
import { metricSeries } from '../domain/metricSeries';
import { POINT_LEVELS, splitPeriod } from '../domain/periods';
import { Refusal, mustExist, parseFields } from '../domain/refusal';
import { nameKey, parseFreeName, parseText } from '../domain/text';
import { spanOfDates } from '../domain/zones';
import { writeStep } from './history';
import { deleteExisting, deletedStep, savedStep, upsertRecord } from './records';

/** Every metric with its series over the period, and the `periods` of its points. A value counts where its block starts. */
export const loadMetricCharts = (env, period) =>
  env.db.read(async (sql) => {
    const { weekStart } = await selectProfile(sql);
    const periods = splitPeriod(period, POINT_LEVELS[period.level], weekStart);
    const metrics = await selectMetricDefs(sql);
    const spans = periods.map(({ first, last }) => spanOfDates(first, last, env.clock.zone()));
    const values = new Map(metrics.map(({ id }) => [id, periods.map(() => [])]));
    for (const [point, metricId, value] of await selectMetricValues(sql, spans))
      values.get(metricId)[point].push(value);
    return metrics.map((metric) => ({ ...metric, periods, ...metricSeries(metric, values.get(metric.id)) }));
  });

export const loadMetricBlockCount = (env, id) => env.db.read((sql) => countMetricBlocks(sql, id));

export const loadMetricDefs = (env) => env.db.read(selectMetricDefs);

/** Defines a metric, or with an `id` changes one. The step has the whole `metric`. */
export const saveMetricDef = (env, { id, name, unit, type, aggregate }) =>
  writeStep(env, async (sql, moment) => {
    const metrics = await selectMetricDefs(sql);
    const isRetyped = id && mustExist(metrics.find((metric) => metric.id === id)).type !== type;
    const losesValues = isRetyped && (await hasMisfitValue(sql, id, type));
    const others = metrics.filter((metric) => metric.id !== id);
    const fields = parseFields({
      name: () => parseFreeName(name, others),
      unit: () => (type === 'boolean' ? '' : parseText(unit, UNIT_LIMIT)),
      type: () => {
        if (losesValues) throw new Refusal('metric.errors.typeMisfit');
        return type;
      },
    });
    const row = { ...fields, nameKey: nameKey(fields.name), aggregate };
    const metric = { id: await upsertRecord(sql, moment, 'metric_defs', id, row), ...row };
    return { ...savedStep('metric', id, metric), metric };
  });

export const deleteMetric = (env, id) =>
  writeStep(env, async (sql) => deletedStep('metric', (await deleteExisting(sql, 'metric_defs', id)).name));
