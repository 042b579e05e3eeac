import { useLiveQuery } from '../../hooks/data';
import { hasReminders, loadIsAllowed } from '../../hooks/reminders';
import { savePreferences } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { REMINDER_KINDS } from '../../services/reminders';
import { useOwner } from '../../store/session';
import { Row } from '../common/Row';
import { RowGroup } from '../settings/RowGroup';
import { startReminders } from './offerReminders';

function PhoneReminders() {
  const { t } = useFormat();
  const { reminders, mutedReminders: muted } = useOwner();
  const isOn = reminders === 'on';
  // Read again on each return to the app, such as from the system's settings.
  const isDenied = useLiveQuery(loadIsAllowed).data === false;
  function toggle(kind) {
    const kinds = muted.includes(kind) ? muted.filter((other) => other !== kind) : [...muted, kind];
    return savePreferences({ mutedRemindersJson: JSON.stringify(kinds) });
  }
  return (
    <RowGroup title={t('reminders.group')} hint={t('reminders.hint')}>
      <Row
        icon="notifications-outline"
        title={t('reminders.title')}
        value={t(isOn ? 'lock.on' : 'lock.off')}
        onPress={isOn ? () => savePreferences({ reminders: 'off' }) : startReminders}
      />
      {isOn && isDenied && (
        <Row
          icon="warning-outline"
          title={t('reminders.denied.title')}
          detail={t('reminders.denied.detail')}
          onPress={startReminders}
        />
      )}
      {isOn &&
        REMINDER_KINDS.map((kind) => (
          <Row
            key={kind}
            role="checkbox"
            title={t(`reminders.kinds.${kind}.title`)}
            isChosen={!muted.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
    </RowGroup>
  );
}

export function ReminderSettings() {
  const { t } = useFormat();
  if (hasReminders) return <PhoneReminders />;
  return (
    <RowGroup title={t('reminders.group')}>
      <Row icon="notifications-outline" title={t('reminders.title')} detail={t('reminders.phonesOnly')} />
    </RowGroup>
  );
}
