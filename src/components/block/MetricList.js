import { memo } from 'react';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadMetricDefs } from '../../services/metrics';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { formPart } from '../common/formPart';
import { MetricValueField } from '../metric/MetricValueField';
import { draftRow, useRowsForm } from './draftRows';

const MetricValue = memo(function MetricValue({ form, block, metric, id, text }) {
  const row = draftRow(form, 'metrics', id, ['value']);
  return (
    <MetricValueField
      metric={metric}
      value={text}
      onChange={(typed) => row.change({ text: typed }, 'value')}
      onRemove={row.remove}
      error={row.errors.value}
      autoFocus={![...block.metrics, ...(form.resumed?.values.metrics ?? [])].some((earlier) => earlier.id === id)}
    />
  );
});

export const MetricList = formPart(['metrics'], function MetricList({ form, block }) {
  const { t } = useFormat();
  const { data: definitions = [] } = useLiveQuery(loadMetricDefs);
  const rowsForm = useRowsForm(form);
  function field({ id, metricId, text }) {
    const metric = definitions.find((definition) => definition.id === metricId);
    return metric && <MetricValue key={id} form={rowsForm} block={block} metric={metric} id={id} text={text} />;
  }
  return (
    <Field label={t('metric.many')}>
      <Card>{form.values.metrics.map(field)}</Card>
    </Field>
  );
});
