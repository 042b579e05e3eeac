import { countMetricBlocks, selectMetricDefs, selectMetricValues } from '../db/metricDefs';
import { selectProfile } from '../db/profile';
import { metricSeries, pointPeriods } from '../domain/metricSeries';
import { spanOfDates } from '../domain/zones';
import { eraserOf } from './records';

/** Every metric with its series over the period, and the `periods` of its points. A value counts where its block starts. */
export const loadMetricCharts = (env, period) =>
  env.db.read(async (sql) => {
    const { weekStart } = await selectProfile(sql);
    const periods = pointPeriods(period, weekStart);
    const metrics = await selectMetricDefs(sql);
    const spans = periods.map(({ first, last }) => spanOfDates(first, last, env.clock.zone()));
    const values = new Map(metrics.map(({ id }) => [id, periods.map(() => [])]));
    for (const [point, metricId, value] of await selectMetricValues(sql, spans))
      values.get(metricId)[point].push(value);
    return metrics.map((metric) => ({ ...metric, periods, ...metricSeries(metric, values.get(metric.id)) }));
  });

export const loadMetricBlockCount = (env, id) => env.db.read((sql) => countMetricBlocks(sql, id));

export const eraseMetric = eraserOf('metric_defs');
