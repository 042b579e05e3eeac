import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadBudgets } from '../../services/budgets';
import { ToolList } from '../studio/ToolList';
import { BudgetSlab } from './BudgetSlab';

/** Every budget's slab, under a `header`. `action` is offered when there are none. */
export function BudgetList({ header, action }) {
  const { t } = useFormat();
  return (
    <ToolList
      query={useScreenQuery(loadBudgets)}
      draw={(budget) => <BudgetSlab budget={budget} />}
      header={header}
      blank={{ icon: 'wallet-outline', message: t('budget.empty'), children: action }}
    />
  );
}
