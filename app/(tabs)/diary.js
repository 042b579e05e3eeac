import { Loaded } from '../../src/components/common/Loaded';
import { TabScreen } from '../../src/components/common/Screen';
import { DaySwitcher } from '../../src/components/day/DaySwitcher';
import { DiaryPage } from '../../src/components/diary/DiaryPage';
import { useDiary } from '../../src/hooks/diary';
import { useSelectedDay } from '../../src/store/selectedDay';

export default function DiaryTab() {
  const { query, unfold } = useDiary(useSelectedDay());
  return (
    <TabScreen header={<DaySwitcher />}>
      <Loaded query={query}>{(page) => <DiaryPage key={page.date} page={page} onUnfold={unfold} />}</Loaded>
    </TabScreen>
  );
}
