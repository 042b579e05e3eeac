import { BackupReminder } from '../../src/components/backup/BackupReminder';
import { Loaded } from '../../src/components/common/Loaded';
import { TabScreen } from '../../src/components/common/Screen';
import { DaySwitcher } from '../../src/components/day/DaySwitcher';
import { WaitingDrafts } from '../../src/components/draft/WaitingDrafts';
import { LedgerDay } from '../../src/components/ledger/LedgerDay';
import { DamageNotice } from '../../src/components/safety/DamageNotice';
import { useCategories } from '../../src/hooks/categories';
import { useLiveQuery } from '../../src/hooks/data';
import { useDay } from '../../src/hooks/ledger';
import { loadPresent } from '../../src/services/present';
import { useSelectedDay } from '../../src/store/selectedDay';

export default function LedgerTab() {
  const { isLoaded } = useCategories();
  // Asked for here too, so that the day and the dock appear together.
  const { isPending } = useLiveQuery(loadPresent);
  const day = useDay(useSelectedDay());
  return (
    <TabScreen header={<DaySwitcher />}>
      <DamageNotice />
      <WaitingDrafts />
      <BackupReminder />
      <Loaded query={day}>{(loaded) => isLoaded && !isPending && <LedgerDay day={loaded} />}</Loaded>
    </TabScreen>
  );
}
