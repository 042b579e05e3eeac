import { router } from 'expo-router';
import { answerField } from '../../domain/reflections';
import { TEXT_LIMITS } from '../../domain/text';
import { announceStep, runAction } from '../../hooks/actions';
import { useOnceQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteReflection, loadReflection, loadTemplate, saveReflection } from '../../services/reflections';
import { useToday } from '../../store/ticker';
import { DateField } from '../common/DateField';
import { FormBody } from '../common/FormBody';
import { Loaded } from '../common/Loaded';
import { TextField } from '../common/TextField';
import { Txt } from '../common/Txt';
import { confirmDelete } from '../studio/confirmDelete';
import { promptsOf } from './templateWording';

function ReflectionFields({ reflection }) {
  const { t } = useFormat();
  const form = useForm(
    reflection,
    reflection.id
      ? { kind: 'reflection', id: reflection.id }
      : { kind: 'reflection', templateId: reflection.templateId },
  );
  const { id, templateName, prompts, answers } = form.values;

  function answer(index, text) {
    form.set((values) => ({ answers: values.answers.map((old, place) => (place === index ? text : old)) }));
    form.clear(answerField(index));
  }
  async function save(draft) {
    const step = await runAction(saveReflection, draft);
    if (id) return;
    announceStep(step, {
      label: t('reflection.read'),
      onPress: () => router.navigate('/studio/reflections'),
    });
  }
  const remove = () => confirmDelete(templateName, t('reflection.deleting'), () => runAction(deleteReflection, id));

  return (
    <FormBody form={form} onSave={save} onDelete={id && remove}>
      <Txt variant="headline" role="heading" aria-level={2}>
        {templateName}
      </Txt>
      <DateField label={t('reflection.date')} {...form.field('date')} />
      {prompts.map((prompt, index) => (
        <TextField
          key={index}
          multiline
          label={prompt}
          limit={TEXT_LIMITS.note}
          value={answers[index]}
          onChange={(text) => answer(index, text)}
          error={form.errors[answerField(index)]}
        />
      ))}
    </FormBody>
  );
}

export function NewReflectionForm({ templateId }) {
  const { t } = useFormat();
  const date = useToday();
  const blank = (template) => ({
    templateId,
    templateName: template.name,
    date,
    prompts: promptsOf(template, t),
    answers: template.prompts.map(() => ''),
  });
  return (
    <Loaded query={useOnceQuery(loadTemplate, templateId)}>
      {(template) => <ReflectionFields reflection={blank(template)} />}
    </Loaded>
  );
}

export function StoredReflectionForm({ id }) {
  return (
    <Loaded query={useOnceQuery(loadReflection, id)}>
      {(reflection) => <ReflectionFields reflection={reflection} />}
    </Loaded>
  );
}
