import { METRIC_AGGREGATES, METRIC_TYPES, UNIT_LIMIT } from '../../domain/metrics';
import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { saveMetricDef } from '../../services/metrics';
import { openOverlay } from '../../store/overlays';
import { Choices } from '../common/Choices';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

function MetricSheet({ metric, onDelete, close }) {
  const { t } = useFormat();
  const { id, name = '', unit = '', type = 'number', aggregate = 'sum' } = metric ?? {};
  const form = useForm({ name, unit, type, aggregate }, { kind: 'metric', id });
  const optionsOf = (values, group) => values.map((value) => ({ value, title: t(`metric.${group}.${value}`) }));
  return (
    <FormSheet
      title={t(id ? 'metric.edit' : 'metric.new')}
      form={form}
      onSave={async (values) => (await runAction(saveMetricDef, { id, ...values })).metric}
      onDelete={onDelete}
      close={close}
    >
      <TextField label={t('common.name')} limit={TEXT_LIMITS.name} autoFocus={!id} {...form.field('name')} />
      <Choices label={t('metric.type')} options={optionsOf(METRIC_TYPES, 'types')} {...form.field('type')} />
      {form.values.type !== 'boolean' && (
        <TextField
          label={t('metric.unit')}
          placeholder={t('metric.unitPrompt')}
          autoCapitalize="none"
          limit={UNIT_LIMIT}
          {...form.field('unit')}
        />
      )}
      <Choices
        label={t('metric.aggregate')}
        options={optionsOf(METRIC_AGGREGATES, 'aggregates')}
        {...form.field('aggregate')}
      />
    </FormSheet>
  );
}

/** Edits a metric's definition, or makes one. Resolves to the definition once saved. `onDelete` adds a bin. */
export const editMetric = (metric, { onDelete } = {}) => openOverlay(MetricSheet, { metric, onDelete });
