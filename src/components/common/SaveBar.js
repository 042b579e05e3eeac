import { Refusal } from '../../domain/refusal';
import { sumOf } from '../../domain/spans';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles, wash } from '../../theme';
import { Button } from './Button';
import { ErrorLine } from './Field';
import { IconButton } from './IconButton';
import { Across, Down, FILL } from './Layout';
import { Txt } from './Txt';

const NOT_SAVED = new Refusal('common.notSaved');

function BinButton(props) {
  const { t } = useFormat();
  return (
    <IconButton icon="trash-outline" color="coral" label={t('common.delete')} style={useStyles().bin} {...props} />
  );
}

/** Counts the photos that are on their way. It is here, since their field grows and may be out of sight. */
function Arrivals({ form: { arrivals, giveUpArrivals } }) {
  const { t } = useFormat();
  const [done, total] = ['done', 'total'].map((key) => sumOf(arrivals, (arrival) => arrival[key]));
  return (
    <Across>
      <Down gap={2} style={FILL}>
        {total > 1 && <Txt variant="strong">{t('photo.addingCount', { number: done + 1, total })}</Txt>}
        <Txt variant="small" color="muted" aria-live="polite">
          {t('draft.waitsForPhotos')}
        </Txt>
      </Down>
      <Button small kind="link" title={t('photo.stop')} label={t('photo.stopAdding')} onPress={giveUpArrivals} />
    </Across>
  );
}

/** Says that the form opened with its draft. */
function Resumed({ hasClash, savedSec }) {
  const { t, when } = useFormat();
  return (
    <Txt variant="small" color="muted" aria-live="polite">
      {t(hasClash ? 'draft.resumedWithClash' : 'draft.resumed', { when: when(savedSec) })}
    </Txt>
  );
}

/** A form's failure, over its Save button and an optional bin. A field at fault may be scrolled out of sight. */
export function SaveBar({ form, title, onSave, onDelete }) {
  const { t } = useFormat();
  const error = form.error ?? (Object.keys(form.errors).length ? NOT_SAVED : null);
  const isWaiting = form.arrivals.length > 0;
  return (
    <>
      {isWaiting && <Arrivals form={form} />}
      {error ? (
        <ErrorLine error={error} />
      ) : (
        !isWaiting && form.resumed && form.isDirty && <Resumed {...form.resumed} />
      )}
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
