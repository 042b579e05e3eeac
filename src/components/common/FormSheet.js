import { SaveBar } from './SaveBar';
import { Sheet } from './Sheet';

/**
 * A short form (`useForm`) in a sheet. It closes with what `onSave(values)` resolves to, or true.
 * `onDelete` resolves to whether it deleted.
 */
export function FormSheet({ form, onSave, onDelete, saveTitle, close, ...sheet }) {
  const save = () => form.submit(async (values) => close((await onSave(values)) ?? true));
  const remove = onDelete && (() => form.submit(async () => (await onDelete()) && close()));
  return (
    <Sheet
      close={close}
      isDirty={form.isDirty}
      footer={<SaveBar form={form} title={saveTitle} onSave={save} onDelete={remove} />}
      {...sheet}
    />
  );
}
