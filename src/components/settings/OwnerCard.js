import { TEXT_LIMITS } from '../../domain/text';
import { dateAt } from '../../domain/zones';
import { savePreferences } from '../../hooks/session';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useOwner } from '../../store/session';
import { Card } from '../common/Card';
import { FormSheet } from '../common/FormSheet';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';

function NameSheet({ close }) {
  const { t } = useFormat();
  const form = useForm({ displayName: useOwner().displayName }, { kind: 'owner' });
  return (
    <FormSheet title={t('settings.displayName')} form={form} onSave={savePreferences} close={close}>
      <TextField label={t('welcome.name')} limit={TEXT_LIMITS.name} autoFocus {...form.field('displayName')} />
    </FormSheet>
  );
}

export const editOwnerName = () => openOverlay(NameSheet);

export function OwnerCard() {
  const { t, date, zone } = useFormat();
  const { displayName, createdSec } = useOwner();
  return (
    <Card flush>
      <Row
        leading={<IconDisc name="person-outline" size={56} />}
        title={displayName || t('settings.addName')}
        detail={t('settings.since', { date: date(dateAt(createdSec, zone)) })}
        label={`${t('settings.displayName')}, ${displayName || t('settings.addName')}`}
        onPress={editOwnerName}
      />
    </Card>
  );
}
