import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadMetricDefs } from '../../services/metrics';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { MetricValueField } from '../metric/MetricValueField';
import { draftRow } from './draftRows';

export function MetricList({ form, block }) {
  const { t } = useFormat();
  const { data: definitions = [] } = useLiveQuery(loadMetricDefs);
  const { metrics } = form.values;
  if (!metrics.length) return null;

  function field({ id, metricId, text }) {
    const metric = definitions.find((definition) => definition.id === metricId);
    const row = draftRow(form, 'metrics', id, ['value']);
    return (
      metric && (
        <MetricValueField
          key={id}
          metric={metric}
          value={text}
          onChange={(typed) => row.change({ text: typed }, 'value')}
          onRemove={row.remove}
          error={row.errors.value}
          autoFocus={![...block.metrics, ...(form.resumed?.values.metrics ?? [])].some((row) => row.id === id)}
        />
      )
    );
  }
  return (
    <Field label={t('metric.many')}>
      <Card>{metrics.map(field)}</Card>
    </Field>
  );
}
