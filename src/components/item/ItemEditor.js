import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { LIFESPAN_UNITS, blankItem, itemToDraft } from '../../domain/itemDraft';
import { isRetired } from '../../domain/itemFigures';
import { TEXT_LIMITS } from '../../domain/text';
import { announceStep, runAction } from '../../hooks/actions';
import { useOnceQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadItem, saveItem } from '../../services/items';
import { hideNotice } from '../../store/notice';
import { useOwner } from '../../store/session';
import { useToday } from '../../store/ticker';
import { MoneyField } from '../common/MoneyField';
import { Chip } from '../common/Chip';
import { Choices } from '../common/Choices';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { FormBody } from '../common/FormBody';
import { Across, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { TextBox, TextField } from '../common/TextField';
import { PhotoField } from '../photo/PhotoField';
import { RetirementFields } from './Retirement';

function PurchaseDateField({ value, onChange, error }) {
  const { t } = useFormat();
  const today = useToday();
  return (
    <Across style={styles.dateLine}>
      <DateField optional label={t('item.purchasedOn')} value={value} onChange={onChange} error={error} style={FILL} />
      {!value && (
        <Chip
          title={t('common.today')}
          label={t('item.boughtToday')}
          onPress={() => onChange(today)}
          style={styles.today}
        />
      )}
    </Across>
  );
}

function LifespanField({ form }) {
  const { t } = useFormat();
  const { error, ...input } = form.field('lifespan');
  const { lifespan, lifespanUnit, purchasedOn } = form.values;
  return (
    <Field
      label={t('item.lifespan')}
      error={error}
      hint={lifespan && !purchasedOn ? t('item.lifespanNeedsDate') : null}
    >
      <Across>
        <TextBox label={t('item.lifespan')} inputMode="decimal" isInvalid={Boolean(error)} style={FILL} {...input} />
        <Choices
          options={LIFESPAN_UNITS.map((value) => ({ value, title: t(`item.units.${value}`) }))}
          value={lifespanUnit}
          onChange={(unit) => form.set({ lifespanUnit: unit, lifespan })}
        />
      </Across>
    </Field>
  );
}

function ItemFields({ item, prefill }) {
  const { t, decimalMark } = useFormat();
  const form = useForm(itemToDraft(item, decimalMark), { ...prefill, kind: 'item', id: item.id });
  const { currency, price, resale } = form.values;
  const isRelabelled = currency !== item.currency && (item.id || item.priceMinor !== null);

  async function save(draft) {
    const step = await runAction(saveItem, draft, decimalMark);
    if (item.id) return;
    announceStep(step, {
      label: t('item.open'),
      onPress() {
        hideNotice();
        router.navigate(`/item/${step.id}`);
      },
    });
  }

  return (
    <FormBody form={form} onSave={save}>
      <TextField
        label={t('common.name')}
        placeholder={t('item.example')}
        hint={item.id ? null : t('item.onlyName')}
        limit={TEXT_LIMITS.name}
        autoFocus={!item.name}
        {...form.field('name')}
      />
      <MoneyField
        label={t('item.price')}
        currency={currency}
        onCurrencyChange={(code) => form.set({ currency: code, price, resale })}
        hint={isRelabelled ? t('item.notConverted', { from: item.currency, to: currency }) : null}
        {...form.field('price')}
      />
      <PurchaseDateField {...form.field('purchasedOn')} />
      <LifespanField form={form} />
      <TextField
        label={t('item.earlierHours')}
        hint={t('item.earlierHoursHint')}
        inputMode="decimal"
        {...form.field('earlierHours')}
      />
      {isRetired(item) && <RetirementFields form={form} currency={currency} />}
      <TextField
        label={t('common.note')}
        placeholder={t('item.noteExample')}
        multiline
        limit={TEXT_LIMITS.note}
        {...form.field('note')}
      />
      <PhotoField form={form} label={t('item.photos')} />
      <PhotoField form={form} field="receipts" label={t('item.receipts')} />
    </FormBody>
  );
}

export function NewItemForm({ prefill }) {
  return <ItemFields item={blankItem(prefill, useOwner().currency)} prefill={prefill} />;
}

export function StoredItemForm({ id }) {
  return <Loaded query={useOnceQuery(loadItem, id)}>{(item) => <ItemFields item={item} />}</Loaded>;
}

const styles = StyleSheet.create({ dateLine: { alignItems: 'flex-end' }, today: { marginBottom: 4 } });
