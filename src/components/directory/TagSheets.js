import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadTagTree, saveTag, saveTagPath } from '../../services/directory';
import { openOverlay } from '../../store/overlays';
import { Field } from '../common/Field';
import { FormSheet } from '../common/FormSheet';
import { pickOption } from '../common/OptionSheet';
import { PickerBox } from '../common/PickerBox';
import { TextField } from '../common/TextField';
import { saveOrMerge } from './merging';

function NewTagSheet({ close }) {
  const { t } = useFormat();
  const form = useForm({ name: '' }, { kind: 'tag' });
  return (
    <FormSheet
      title={t('directory.tag.add')}
      form={form}
      onSave={({ name }) => runAction(saveTagPath, name)}
      close={close}
    >
      <TextField
        label={t('directory.tag.path')}
        hint={t('directory.tag.pathHint')}
        autoCapitalize="none"
        autoFocus
        {...form.field('name')}
      />
    </FormSheet>
  );
}

function TagSheet({ tag, tags, onDelete, close }) {
  const { t } = useFormat();
  const form = useForm({ name: tag.name, parentId: tag.parentId }, { kind: 'tag', id: tag.id });
  const parent = form.field('parentId');
  const title = t('directory.tag.parent');
  const options = [
    { value: null, title: t('directory.tag.topLevel') },
    ...tags.filter(({ id }) => !tag.refIds.includes(id)).map(({ id, name }) => ({ value: id, title: name })),
  ];

  async function pickParent() {
    const picked = await pickOption({ title, options, value: parent.value });
    if (picked !== undefined) parent.onChange(picked);
  }

  return (
    <FormSheet
      title={t('directory.tag.edit')}
      form={form}
      onSave={(values) => saveOrMerge('tag', { id: tag.id, ...values }, (draft) => runAction(saveTag, draft))}
      onDelete={onDelete}
      close={close}
    >
      <TextField label={t('common.name')} autoCapitalize="none" {...form.field('name')} />
      <Field label={title} hint={t('directory.tag.parentHint')} error={parent.error}>
        <PickerBox
          label={title}
          text={options.find(({ value }) => value === parent.value)?.title}
          isInvalid={Boolean(parent.error)}
          onPress={pickParent}
        />
      </Field>
    </FormSheet>
  );
}

/** Resolves to the step, with the new tag's `id`, once saved. */
export const addTag = () => openOverlay(NewTagSheet);

export const editTag = async (tag, onDelete) =>
  openOverlay(TagSheet, { tag, tags: await callService(loadTagTree), onDelete });
