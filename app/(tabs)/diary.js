import { Loaded } from '../../src/components/common/Loaded';
import { TabScreen } from '../../src/components/common/Screen';
import { DaySwitcher } from '../../src/components/day/DaySwitcher';
import { DiaryPage } from '../../src/components/diary/DiaryPage';
import { useDiary } from '../../src/hooks/diary';
import { useSelectedDay } from '../../src/store/selectedDay';

export default function DiaryTab() {
  const diary = useDiary(useSelectedDay());
  return (
    <TabScreen header={<DaySwitcher />}>
      <Loaded query={diary}>{(page) => <DiaryPage key={page.date} page={page} />}</Loaded>
    </TabScreen>
  );
}
