import { memo } from 'react';
import { budgetProgress } from '../../domain/budgets';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { loadPastPeriods } from '../../services/budgets';
import { useCoarseNow } from '../../store/ticker';
import { useColors } from '../../theme';
import { Slab } from '../common/Card';
import { Across, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Txt } from '../common/Txt';
import { editBudget } from './BudgetSheet';
import { PastPeriods } from './PastPeriods';

const INKS = {
  normal: 'slabGreen',
  near: 'amberFill',
  reached: 'amberFill',
  over: 'slabRed',
  short: 'slabPlum',
  met: 'slabGreen',
};

export const BudgetSlab = memo(function BudgetSlab({ budget }) {
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  const { name, kind, currency, scopeName, period } = budget;
  const { used, limit, percent, state, leftOut } = budgetProgress(budget, useCoarseNow());
  const show = (amount) => (kind === 'time' ? format.duration(amount) : format.money(amount, currency));
  const scope = [t(`period.current.${period}`), scopeName].filter(Boolean).join(' · ');
  const share = `${format.number(percent)}%`;
  const usedOf = t(budget.isAtLeast ? 'budget.usedOfGoal' : 'fields.used', { used: show(used), limit: show(limit) });
  const standing = t(`budget.states.${state}`, { amount: show(Math.abs(limit - used)) });
  const amounts = format.list(leftOut.map((total) => format.money(total.amountMinor, total.currency)));
  const note = amounts && t('budget.leftOut', { amounts, currency });
  // Apart from the budgets' own load, so that the present never waits for the past.
  const { data: past = [] } = useScreenQuery(loadPastPeriods, budget.id);
  const verdicts = past.map((each) =>
    t(each.isMet ? 'budget.met' : 'budget.missed', { period: periodTitle(format, each.period), used: show(each.used) }),
  );
  const ink = INKS[state];
  return (
    <Slab
      label={[name, scope, share, usedOf, standing, note, ...verdicts].filter(Boolean).join(', ')}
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
      {past.length > 0 && <PastPeriods past={past} />}
    </Slab>
  );
});
