import { useState } from 'react';
import { knownIndexes } from '../../domain/metricSeries';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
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

/** The chart, over the value of one of its points: at first the latest. */
function Series({ metric }) {
  const format = useFormat();
  const { t } = format;
  const { name, aggregate, points, periods } = metric;
  const [picked, setPicked] = useState(null);
  const known = knownIndexes(points);
  const chosen = known.includes(picked) ? picked : known.at(-1);
  const dateName = (date) => format.date(date, periods[0].level === 'month' ? 'monthName' : 'short');
  const figureAt = (index) => figureWithUnit(metric, points[index], format);
  const spoken = known.map((index) => `${dateName(periods[index].first)} ${figureAt(index)}`);
  function arrow(icon, key, step) {
    const next = known[known.indexOf(chosen) + step];
    return (
      <IconButton
        repeats
        icon={icon}
        color="plum"
        label={t(key, { name })}
        disabled={next === undefined}
        onPress={() => setPicked(next)}
      />
    );
  }
  return (
    <>
      <MetricPlot
        values={points}
        asBars={aggregate === 'sum'}
        show={(figure) => figureText(metric, figure, format)}
        ends={[periods[0].first, periods.at(-1).last].map(dateName)}
        summary={t('metricChart.summary', { name, points: format.list(spoken) })}
        chosen={chosen}
        onChoose={setPicked}
      />
      <Across gap={0}>
        <Down gap={0} accessible aria-live="polite" style={FILL}>
          <Txt variant="label">{periodTitle(format, periods[chosen])}</Txt>
          <Txt variant="value">{figureAt(chosen)}</Txt>
        </Down>
        {arrow('chevron-back', 'metricChart.earlier', -1)}
        {arrow('chevron-forward', 'metricChart.later', 1)}
      </Across>
    </>
  );
}

/** A metric with its series, from `loadMetricCharts`. */
export function MetricCard({ metric }) {
  const format = useFormat();
  const { t } = format;
  const { name, aggregate, overall, periods } = metric;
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
      {overall !== null && <Series key={periods[0].first + periods.at(-1).last} metric={metric} />}
    </Card>
  );
}
