import { TemplateCard } from '../../src/components/reflection/TemplateCard';
import { editTemplate } from '../../src/components/reflection/TemplateSheet';
import { ToolList } from '../../src/components/studio/ToolList';
import { ToolScreen } from '../../src/components/studio/ToolScreen';
import { useScreenQuery } from '../../src/hooks/data';
import { useFormat } from '../../src/hooks/useFormat';
import { loadTemplates } from '../../src/services/reflections';

export default function TemplatesRoute() {
  const { t } = useFormat();
  return (
    <ToolScreen title={t('studio.tools.templates')} addLabel={t('template.add')} onAdd={() => editTemplate()}>
      <ToolList query={useScreenQuery(loadTemplates)} draw={(template) => <TemplateCard template={template} />} />
    </ToolScreen>
  );
}
