import { useBudgets } from '../../hooks/budgets';
import { useFormat } from '../../hooks/useFormat';
import { ToolList } from '../studio/ToolList';
import { BudgetSlab } from './BudgetSlab';

/** Every budget's slab, under a `header`. `action` is offered when there are none. */
export function BudgetList({ header, action }) {
  const { t } = useFormat();
  return (
    <ToolList
      query={useBudgets()}
      draw={(budget) => <BudgetSlab budget={budget} />}
      header={header}
      blank={{ icon: 'wallet-outline', message: t('budget.empty'), children: action }}
    />
  );
}
