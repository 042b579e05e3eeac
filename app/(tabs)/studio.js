import { BudgetList } from '../../src/components/budget/BudgetList';
import { editBudget } from '../../src/components/budget/BudgetSheet';
import { Button } from '../../src/components/common/Button';
import { TabScreen } from '../../src/components/common/Screen';
import { ToolTiles } from '../../src/components/studio/ToolTiles';
import { useFormat } from '../../src/hooks/useFormat';

export default function StudioTab() {
  const { t } = useFormat();
  return (
    <TabScreen title={t('tabs.studio')}>
      <BudgetList
        header={<ToolTiles />}
        action={<Button small kind="soft" title={t('budget.add')} onPress={() => editBudget()} />}
      />
    </TabScreen>
  );
}
