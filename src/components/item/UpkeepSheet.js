import { router } from 'expo-router';
import { entryToDraft } from '../../domain/entries';
import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useLiveQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteUpkeep, saveUpkeep } from '../../services/items';
import { loadPlanLabels } from '../../services/upkeepPlans';
import { openOverlay } from '../../store/overlays';
import { useToday } from '../../store/ticker';
import { MoneyField } from '../common/MoneyField';
import { Button } from '../common/Button';
import { Choices } from '../common/Choices';
import { DateField } from '../common/DateField';
import { askToDelete } from '../common/Dialog';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';
import { askAboutConflicts } from './askAboutConflicts';

function UpkeepSheet({ item, entry, label = '', close }) {
  const { t, decimalMark } = useFormat();
  const today = useToday();
  const blank = {
    amountMinor: null,
    currency: item.currency,
    direction: 'expense',
    label,
    date: today,
    itemId: item.id,
  };
  const form = useForm(entryToDraft(entry ?? blank, decimalMark), { kind: 'upkeep', itemId: item.id, id: entry?.id });
  const { currency } = form.values;
  const planLabels = useLiveQuery(loadPlanLabels, item.id).data ?? [];

  async function remove() {
    const message = t(entry.blockId ? 'item.upkeep.deleteInBlock' : 'item.upkeep.deleteAlone');
    if (!(await askToDelete({ title: t('item.upkeep.deleteTitle'), message }))) return false;
    await runAction(deleteUpkeep, entry.id);
    return true;
  }

  return (
    <FormSheet
      title={t(entry ? 'item.upkeep.edit' : 'item.upkeep.add')}
      form={form}
      onSave={(values) =>
        askAboutConflicts(values, (draft, options) => runAction(saveUpkeep, draft, decimalMark, options))
      }
      onDelete={entry && remove}
      close={close}
    >
      <MoneyField
        currency={currency}
        onCurrencyChange={(code) => form.set({ currency: code, amount: form.values.amount })}
        hint={currency === item.currency ? null : t('item.upkeep.otherCurrency', { currency: item.currency })}
        autoFocus={!entry}
        {...form.field('amount')}
      />
      <TextField
        label={t('item.upkeep.what')}
        placeholder={t('item.upkeep.example')}
        limit={TEXT_LIMITS.name}
        {...form.field('label')}
      />
      {planLabels.length > 0 && (
        <Choices
          options={planLabels.map((value) => ({ value, title: value }))}
          value={form.values.label}
          onChange={(planLabel) => form.set({ label: planLabel })}
          hint={planLabels.includes(form.values.label) ? t('item.plan.countsAsDone') : null}
        />
      )}
      <DateField label={t('fields.date')} {...form.field('date')} />
      {entry?.blockId && (
        <Button
          small
          kind="soft"
          title={t('item.upkeep.openBlock')}
          disabled={form.isDirty}
          onPress={() => router.navigate(`/block/${entry.blockId}`)}
        />
      )}
    </FormSheet>
  );
}

/** Edits one of the item's upkeep entries, or adds one, perhaps with a `label`. */
export const editUpkeep = (item, entry, label) => openOverlay(UpkeepSheet, { item, entry, label });
