import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { editTemplate } from './TemplateSheet';
import { promptsOf } from './templateWording';

export function TemplateCard({ template }) {
  const { t } = useFormat();
  const { id, name, isBuiltIn } = template;
  return (
    <Card>
      <Across gap={4}>
        <Txt variant="heading" role="heading" aria-level={2} lines={2} style={FILL}>
          {name}
        </Txt>
        {!isBuiltIn && (
          <IconButton
            icon="create-outline"
            color="plum"
            label={t('studio.editOf', { name })}
            onPress={() => editTemplate(template)}
          />
        )}
        <Button
          small
          kind="soft"
          title={t('template.fill')}
          label={t('template.fillOf', { name })}
          onPress={() => router.navigate({ pathname: '/studio/reflection', params: { templateId: id } })}
        />
      </Across>
      <Down gap={4}>
        {promptsOf(template, t).map((prompt, index) => (
          <Txt key={index} color="muted">
            {prompt}
          </Txt>
        ))}
      </Down>
    </Card>
  );
}
