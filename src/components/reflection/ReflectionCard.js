import { router } from 'expo-router';
import { answeredPrompts } from '../../domain/reflections';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** A reflection in full, under its `caption`. */
export function ReflectionCard({ reflection, caption }) {
  const format = useFormat();
  const { id, templateName, date } = reflection;
  return (
    <Card>
      <Across>
        <Down gap={2} style={FILL}>
          <Txt variant="label">{caption}</Txt>
          <Txt variant="heading" role="heading" aria-level={2}>
            {templateName}
          </Txt>
        </Down>
        <IconButton
          icon="create-outline"
          color="plum"
          label={format.t('reflection.editOf', { name: templateName, date: format.date(date) })}
          onPress={() => router.navigate({ pathname: '/studio/reflection', params: { id } })}
        />
      </Across>
      {answeredPrompts(reflection).map(({ prompt, answer }, index) => (
        <Down key={index} gap={2}>
          <Txt variant="strong" color="muted">
            {prompt}
          </Txt>
          <Txt variant="field" selectable>
            {answer}
          </Txt>
        </Down>
      ))}
    </Card>
  );
}
