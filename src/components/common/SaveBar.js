import { Refusal } from '../../domain/refusal';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles, wash } from '../../theme';
import { Button } from './Button';
import { ErrorLine } from './Field';
import { IconButton } from './IconButton';
import { Across, FILL } from './Layout';
import { Txt } from './Txt';

const NOT_SAVED = new Refusal('common.notSaved');

function BinButton(props) {
  const { t } = useFormat();
  return (
    <IconButton icon="trash-outline" color="coral" label={t('common.delete')} style={useStyles().bin} {...props} />
  );
}

/** Says that photos are on their way, or that the form opened with its draft. */
function Standing({ form: { arrivals, resumed, isDirty } }) {
  const { t, when } = useFormat();
  const words = arrivals.length
    ? t('draft.waitsForPhotos')
    : resumed &&
      isDirty &&
      t(resumed.hasClash ? 'draft.resumedWithClash' : 'draft.resumed', { when: when(resumed.savedSec) });
  return words ? (
    <Txt variant="small" color="muted" aria-live="polite">
      {words}
    </Txt>
  ) : null;
}

/** A form's failure, over its Save button and an optional bin. A field at fault may be scrolled out of sight. */
export function SaveBar({ form, title, onSave, onDelete }) {
  const { t } = useFormat();
  const error = form.error ?? (Object.keys(form.errors).length ? NOT_SAVED : null);
  return (
    <>
      {error ? <ErrorLine error={error} /> : <Standing form={form} />}
      <Across gap={12}>
        {onDelete && <BinButton onPress={onDelete} />}
        <Button title={title ?? t('common.save')} onPress={onSave} style={FILL} />
      </Across>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bin: { width: 52, height: 52, borderRadius: 26, backgroundColor: wash(colors.coral) },
}));
