import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { saveNamed } from '../../services/directory';
import { openOverlay } from '../../store/overlays';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';
import { saveOrMerge } from './merging';

function NamedSheet({ listing: { kind, id, name = '', note = '' }, onDelete, close }) {
  const { t } = useFormat();
  const form = useForm({ name, note }, { kind, id });
  return (
    <FormSheet
      title={t(`directory.${kind}.${id ? 'edit' : 'add'}`)}
      form={form}
      onSave={(values) => saveOrMerge(kind, { id, ...values }, (draft) => runAction(saveNamed, kind, draft))}
      onDelete={onDelete}
      close={close}
    >
      <TextField label={t('common.name')} limit={TEXT_LIMITS.name} autoFocus={!id} {...form.field('name')} />
      <TextField label={t('common.note')} limit={TEXT_LIMITS.note} multiline {...form.field('note')} />
    </FormSheet>
  );
}

/** Edits a person or a place, or adds one if `listing` has only its `kind`. */
export const editNamed = (listing, onDelete) => openOverlay(NamedSheet, { listing, onDelete });
