import { i18n } from '../../i18n';
import { pickOption } from '../common/OptionSheet';
import { editMetric } from './MetricSheet';

const NEW = 'new';

/** Resolves to one of the `definitions` or to one defined on the spot, or to undefined. */
export async function pickMetric(definitions) {
  if (!definitions.length) return editMetric();
  const options = definitions.map(({ id, name, unit, type }) => ({
    value: id,
    title: name,
    detail: unit || i18n.t(`metric.types.${type}`),
  }));
  const id = await pickOption({
    title: i18n.t('block.add.metric'),
    options: [...options, { value: NEW, icon: 'add-circle-outline', title: i18n.t('metric.new') }],
  });
  return id === NEW ? editMetric() : definitions.find((definition) => definition.id === id);
}
