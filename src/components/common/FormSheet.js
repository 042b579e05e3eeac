import { SaveBar } from './SaveBar';
import { Sheet } from './Sheet';

/**
 * A short form (`useForm`) in a sheet. It closes with what `onSave(values)` resolves to, or true.
 * `onDelete` resolves to whether it deleted.
 */
export function FormSheet({ form, onSave, onDelete, saveTitle, close, ...sheet }) {
  function leave(result) {
    form.end();
    close(result);
  }
  const save = () => form.save(async (values) => leave((await onSave(values)) ?? true));
  const remove = onDelete && (() => form.submit(async () => (await onDelete()) && leave()));
  return (
    <Sheet
      close={leave}
      isDirty={form.isDirty}
      failures={form.failures}
      footer={<SaveBar form={form} title={saveTitle} onSave={save} onDelete={remove} />}
      {...sheet}
    />
  );
}
