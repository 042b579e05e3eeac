import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { deleteMetric, loadMetricBlockCount } from '../../services/metrics';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { confirmDelete } from '../studio/confirmDelete';
import { MetricPlot } from './MetricPlot';
import { editMetric } from './MetricSheet';

/** A figure without its unit. The average of yes and no is the share that were yes. */
function figureText({ type, aggregate }, value, format) {
  if (type === 'boolean' && aggregate === 'last') return format.t(value ? 'metric.yes' : 'metric.no');
  if (type === 'boolean' && aggregate === 'avg') return `${format.number(value * 100, 0)}%`;
  return format.number(value, aggregate === 'avg' && Math.abs(value) >= 0.1 ? 2 : 6);
}

function figureWithUnit(metric, figure, format) {
  const value = figureText(metric, figure, format);
  if (metric.type === 'boolean' && metric.aggregate !== 'last') return format.t('metricChart.yeses', { value });
  return metric.unit ? `${value} ${metric.unit}` : value;
}

async function askAndDelete({ id, name }, t) {
  const count = await callService(loadMetricBlockCount, id);
  const message = count ? t('metricChart.deleting', { count }) : t('metricChart.deletingUnused');
  return confirmDelete(name, message, () => runAction(deleteMetric, id));
}

/** A metric with its series, from `loadMetricCharts`. */
export function MetricCard({ metric }) {
  const format = useFormat();
  const { t } = format;
  const { name, aggregate, overall, points, periods } = metric;
  const dateName = (date) => format.date(date, periods[0].level === 'month' ? 'monthName' : 'short');
  const spoken = points.flatMap((figure, index) =>
    figure === null ? [] : `${dateName(periods[index].first)} ${figureWithUnit(metric, figure, format)}`,
  );
  return (
    <Card>
      <Across>
        <Down gap={2} style={FILL}>
          <Txt variant="label" role="heading" aria-level={3}>
            {`${name} · ${t(`metric.aggregates.${aggregate}`)}`}
          </Txt>
          {overall === null ? (
            <Txt color="muted">{t('metricChart.noValues')}</Txt>
          ) : (
            <Txt variant="headline">{figureWithUnit(metric, overall, format)}</Txt>
          )}
        </Down>
        <IconButton
          icon="create-outline"
          color="plum"
          label={t('studio.editOf', { name })}
          onPress={() => editMetric(metric, { onDelete: () => askAndDelete(metric, t) })}
        />
      </Across>
      {overall !== null && (
        <MetricPlot
          values={points}
          asBars={aggregate === 'sum'}
          show={(figure) => figureText(metric, figure, format)}
          ends={[periods[0].first, periods.at(-1).last].map(dateName)}
          summary={t('metricChart.summary', { name, points: format.list(spoken) })}
        />
      )}
    </Card>
  );
}
