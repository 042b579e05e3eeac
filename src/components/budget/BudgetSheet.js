import { BUDGET_KINDS, budgetToDraft } from '../../domain/budgets';
import { PERIOD_LEVELS } from '../../domain/periods';
import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteBudget, saveBudgetDraft } from '../../services/budgets';
import { openOverlay } from '../../store/overlays';
import { useOwner } from '../../store/session';
import { Choices } from '../common/Choices';
import { Field } from '../common/Field';
import { FormSheet } from '../common/FormSheet';
import { Across, FILL } from '../common/Layout';
import { MoneyField } from '../common/MoneyField';
import { TextBox, TextField } from '../common/TextField';
import { Txt } from '../common/Txt';
import { confirmDelete } from '../studio/confirmDelete';
import { ScopeFields } from './ScopeFields';

/** The props of a control that has a say in the limit, and so clears its error. */
const limitPart = (form, name) => ({
  value: form.values[name],
  onChange(value) {
    form.set({ [name]: value });
    form.clear('limit');
  },
});

function LimitField({ form }) {
  const { t } = useFormat();
  const field = { label: t(form.values.isAtLeast ? 'budget.goal' : 'budget.limit'), error: form.errors.limit };
  if (form.values.kind === 'money') {
    const currency = limitPart(form, 'currency');
    return (
      <MoneyField
        {...field}
        currency={currency.value}
        onCurrencyChange={currency.onChange}
        {...limitPart(form, 'amount')}
      />
    );
  }
  const part = (name, inputMode) => (
    <>
      <TextBox
        label={t(`budget.${name}`)}
        inputMode={inputMode}
        placeholder="0"
        isInvalid={Boolean(field.error)}
        style={FILL}
        {...limitPart(form, name)}
      />
      <Txt variant="strong">{t(`budget.${name}`)}</Txt>
    </>
  );
  return (
    <Field {...field}>
      <Across>
        {part('hours', 'decimal')}
        {part('minutes', 'numeric')}
      </Across>
    </Field>
  );
}

function BudgetSheet({ budget, close }) {
  const { t, decimalMark } = useFormat();
  const form = useForm(budgetToDraft(budget, { usualCurrency: useOwner().currency, decimalMark }), {
    kind: 'budget',
    id: budget?.id,
  });
  const choices = (name, values) => (
    <Choices
      label={t(`budget.${name}`)}
      options={values.map((value) => ({ value, title: t(`budget.${name}s.${value}`) }))}
      {...limitPart(form, name)}
    />
  );
  return (
    <FormSheet
      title={t(budget ? 'budget.edit' : 'budget.new')}
      form={form}
      onSave={(draft) => runAction(saveBudgetDraft, draft, decimalMark)}
      onDelete={
        budget && (() => confirmDelete(budget.name, t('budget.deleting'), () => runAction(deleteBudget, budget.id)))
      }
      close={close}
    >
      <TextField label={t('common.name')} limit={TEXT_LIMITS.name} autoFocus={!budget} {...form.field('name')} />
      {choices('kind', BUDGET_KINDS)}
      <Choices
        label={t('budget.aim')}
        options={[
          { value: false, title: t('budget.atMost') },
          { value: true, title: t('budget.atLeast') },
        ]}
        {...limitPart(form, 'isAtLeast')}
      />
      <LimitField form={form} />
      {choices('period', PERIOD_LEVELS)}
      <ScopeFields form={form} />
    </FormSheet>
  );
}

/** Edits a budget, or makes one. */
export const editBudget = (budget) => openOverlay(BudgetSheet, { budget });
