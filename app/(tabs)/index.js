import { BackupReminder } from '../../src/components/backup/BackupReminder';
import { TabScreen } from '../../src/components/common/Screen';
import { DaySwitcher } from '../../src/components/day/DaySwitcher';
import { WaitingDrafts } from '../../src/components/draft/WaitingDrafts';
import { SelectedDay } from '../../src/components/ledger/LedgerDay';
import { DamageNotice } from '../../src/components/safety/DamageNotice';

export default function LedgerTab() {
  return (
    <TabScreen header={<DaySwitcher />}>
      <DamageNotice />
      <WaitingDrafts />
      <BackupReminder />
      <SelectedDay />
    </TabScreen>
  );
}
