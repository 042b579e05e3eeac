import { saveAddenda, useAddendum } from '../../hooks/addendum';
import { useFormat } from '../../hooks/useFormat';
import { useAddendumDrafts } from '../../store/addendumDrafts';
import { useBrowserExits } from '../common/browserExits';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { TextField } from '../common/TextField';

export function Addendum({ page }) {
  const { t } = useFormat();
  const field = useAddendum(page);
  useBrowserExits(useAddendumDrafts((drafts) => Object.keys(drafts).length > 0));
  return (
    <Card>
      <TextField
        multiline
        label={t('diary.addendum.label')}
        placeholder={t('diary.addendum.placeholder')}
        hint={t('diary.addendum.hint')}
        {...field}
      />
      {field.error && <Button small kind="soft" title={t('common.retry')} onPress={saveAddenda} />}
    </Card>
  );
}
