import { DataSettings } from '../../src/components/backup/DataSettings';
import { Screen, Scrolling } from '../../src/components/common/Screen';
import { LockSettings } from '../../src/components/lock/LockSettings';
import { ReminderSettings } from '../../src/components/reminder/ReminderSettings';
import { OwnerCard } from '../../src/components/settings/OwnerCard';
import { Preferences } from '../../src/components/settings/Preferences';
import { useFormat } from '../../src/hooks/useFormat';

export default function SettingsRoute() {
  const { t } = useFormat();
  return (
    <Screen title={t('common.settings')}>
      <Scrolling>
        <OwnerCard />
        <Preferences />
        <ReminderSettings />
        <LockSettings />
        <DataSettings />
      </Scrolling>
    </Screen>
  );
}
