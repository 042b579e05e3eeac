import { Refusal } from '../../domain/refusal';
import { nameKey } from '../../domain/text';
import { deleteAllData } from '../../hooks/session';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { Txt } from '../common/Txt';

export function DeleteAllSheet({ close }) {
  const { t } = useFormat();
  const form = useForm({ typed: '' });
  const word = t('backup.deleteWord');
  const remove = () =>
    form.submit(async ({ typed }) => {
      if (nameKey(typed.trim()) !== nameKey(word))
        throw new Refusal('backup.errors.wrongWord', { word }, { field: 'typed' });
      await deleteAllData();
    });
  const footer = (
    <>
      <ErrorLine error={form.error} />
      <Button kind="danger" icon="trash-outline" title={t('backup.deleteEverything')} onPress={remove} />
    </>
  );
  return (
    <Sheet title={t('backup.deleteAll')} close={close} footer={footer}>
      <Txt color="muted">{t('backup.deleteWarning')}</Txt>
      <TextField
        label={t('backup.typeWord', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('typed')}
      />
    </Sheet>
  );
}
