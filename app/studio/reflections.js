import { router } from 'expo-router';
import { pickOption } from '../../src/components/common/OptionSheet';
import { ReflectionCard } from '../../src/components/reflection/ReflectionCard';
import { ToolList } from '../../src/components/studio/ToolList';
import { ToolScreen } from '../../src/components/studio/ToolScreen';
import { usePagedQuery, useScreenQuery } from '../../src/hooks/data';
import { useFormat } from '../../src/hooks/useFormat';
import { loadReflectionPage, loadTemplates } from '../../src/services/reflections';

export default function ReflectionsRoute() {
  const { t, date } = useFormat();
  const { data: templates = [] } = useScreenQuery(loadTemplates);
  async function add() {
    const options = templates.map(({ id, name }) => ({ value: id, title: name }));
    const templateId = await pickOption({ title: t('template.choose'), options });
    if (templateId) router.navigate({ pathname: '/studio/reflection', params: { templateId } });
  }
  return (
    <ToolScreen title={t('studio.tools.reflections')} addLabel={t('reflection.add')} onAdd={add}>
      <ToolList
        query={usePagedQuery(loadReflectionPage)}
        draw={(reflection) => <ReflectionCard reflection={reflection} caption={date(reflection.date, 'long')} />}
        blank={{ icon: 'bulb-outline', message: t('reflection.empty') }}
      />
    </ToolScreen>
  );
}
