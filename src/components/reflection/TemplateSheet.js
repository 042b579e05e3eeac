import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteTemplate, saveTemplate } from '../../services/reflections';
import { openOverlay } from '../../store/overlays';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';
import { confirmDelete } from '../studio/confirmDelete';

function TemplateSheet({ template, close }) {
  const { t } = useFormat();
  const { id, name = '', prompts = [] } = template ?? {};
  const form = useForm({ id, name, lines: prompts.join('\n') }, { kind: 'template', id });
  return (
    <FormSheet
      title={t(id ? 'template.edit' : 'template.new')}
      form={form}
      onSave={(draft) => runAction(saveTemplate, draft)}
      onDelete={id && (() => confirmDelete(name, t('template.answersStay'), () => runAction(deleteTemplate, id)))}
      close={close}
    >
      <TextField label={t('common.name')} limit={TEXT_LIMITS.name} autoFocus={!id} {...form.field('name')} />
      <TextField
        multiline
        label={t('template.lines')}
        placeholder={t('template.example')}
        hint={id && t('template.answersStay')}
        {...form.field('lines')}
      />
    </FormSheet>
  );
}

/** Edits one of the keeper's own templates, or makes one. */
export const editTemplate = (template) => openOverlay(TemplateSheet, { template });
