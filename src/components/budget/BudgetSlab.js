import { memo } from 'react';
import { budgetProgress } from '../../domain/budgets';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow } from '../../store/ticker';
import { useColors } from '../../theme';
import { Slab } from '../common/Card';
import { Across, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Txt } from '../common/Txt';
import { editBudget } from './BudgetSheet';

const INKS = { normal: 'slabGreen', near: 'amberFill', reached: 'amberFill', over: 'slabRed' };

export const BudgetSlab = memo(function BudgetSlab({ budget }) {
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  const { name, kind, currency, scopeName, period } = budget;
  const { used, limit, percent, state, leftOut } = budgetProgress(budget, useCoarseNow());
  const show = (amount) => (kind === 'time' ? format.duration(amount) : format.money(amount, currency));
  const scope = [t(`period.current.${period}`), scopeName].filter(Boolean).join(' · ');
  const share = `${format.number(percent)}%`;
  const usedOf = t('fields.used', { used: show(used), limit: show(limit) });
  const standing = t(`budget.states.${state}`, { amount: show(Math.abs(limit - used)) });
  const amounts = format.list(leftOut.map((total) => format.money(total.amountMinor, total.currency)));
  const note = amounts && t('budget.leftOut', { amounts, currency });
  const ink = INKS[state];
  return (
    <Slab
      label={[name, scope, share, usedOf, standing, note].filter(Boolean).join(', ')}
      onPress={() => editBudget(budget)}
    >
      <Txt variant="heading" color="onSlab" lines={2}>
        {name}
      </Txt>
      <Txt variant="small" color="onSlabMuted">
        {scope}
      </Txt>
      <Across>
        <Txt variant="strong" color="onSlab" style={FILL}>
          {usedOf}
        </Txt>
        <Txt variant="heading" color={ink}>
          {share}
        </Txt>
      </Across>
      <Meter share={used / limit} fill={colors[ink]} track={colors.slabLine} height={8} />
      <Txt variant="strong" color={ink}>
        {standing}
      </Txt>
      {note ? (
        <Txt variant="small" color="onSlabMuted">
          {note}
        </Txt>
      ) : null}
    </Slab>
  );
});
