import { BudgetList } from '../../src/components/budget/BudgetList';
import { editBudget } from '../../src/components/budget/BudgetSheet';
import { ToolScreen } from '../../src/components/studio/ToolScreen';
import { useFormat } from '../../src/hooks/useFormat';

export default function BudgetsRoute() {
  const { t } = useFormat();
  return (
    <ToolScreen title={t('studio.tools.budgets')} addLabel={t('budget.add')} onAdd={() => editBudget()}>
      <BudgetList />
    </ToolScreen>
  );
}
