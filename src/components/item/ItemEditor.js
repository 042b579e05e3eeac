import { StyleSheet } from 'react-native';
import { WARRANTY_UNITS, blankItem, itemToDraft } from '../../domain/itemDraft';
import { isRetired } from '../../domain/itemFigures';
import { LENGTH_UNITS } from '../../domain/lengths';
import { Refusal } from '../../domain/refusal';
import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useOnceQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadItem, saveItem } from '../../services/items';
import { loadKnownFields, saveSuccessor } from '../../services/itemTies';
import { useOwner } from '../../store/session';
import { useToday } from '../../store/ticker';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { DateField } from '../common/DateField';
import { FormBody, useFormSave } from '../common/FormBody';
import { Across, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { MoneyField } from '../common/MoneyField';
import { TextField } from '../common/TextField';
import { pickOneItem } from '../link/LinkPicker';
import { PhotoField } from '../photo/PhotoField';
import { askAboutConflicts } from './askAboutConflicts';
import { KindField, NameField, NewNameField, askAboutTwin } from './NameFields';
import { QuantityField } from './QuantityField';
import { RetirementFields } from './Retirement';
import { announceItem } from './trackAsItem';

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

function WarrantyField({ form }) {
  const { t } = useFormat();
  const { warranty, warrantyUnit, purchasedOn } = form.values;
  const isDated = warrantyUnit === 'date';
  return (
    <QuantityField
      form={form}
      name="warranty"
      unitName="warrantyUnit"
      units={WARRANTY_UNITS}
      label={t('item.warranty')}
      hint={warranty && !isDated && !purchasedOn ? t('item.cover.needsDate') : null}
    >
      {isDated && <DateField optional label={t('item.warrantyEndsOn')} {...form.field('warrantyEndsOn')} />}
    </QuantityField>
  );
}

/** For a successor that was bought, and listed, before the old one went. */
function ListedSuccessorButton() {
  const { t } = useFormat();
  const save = useFormSave();
  async function choose() {
    const choice = await pickOneItem({ title: t('item.succession.choose') });
    if (choice) await save({ successorId: choice.refId });
  }
  return <Button small kind="soft" title={t('item.succession.isListed')} onPress={choose} />;
}

/** `origin` holds the route's parameters for a new item. */
function ItemFields({ item, origin = {} }) {
  const { t, decimalMark } = useFormat();
  const { entryId, predecessorId, isAnother } = origin;
  const form = useForm(itemToDraft(item, decimalMark), { ...origin, kind: 'item', id: item.id });
  const { currency, price, resale, lifespan, purchasedOn } = form.values;
  const isRelabelled = currency !== item.currency && (item.id || item.priceMinor !== null);

  const saveDraft = (values) =>
    askAboutConflicts(values, (draft, options) =>
      runAction(saveItem, draft, decimalMark, { entryId, predecessorId, ...options }),
    );

  async function saveNew(values, { successorId } = {}) {
    if (successorId) return announceItem(await runAction(saveSuccessor, predecessorId, successorId));
    const draft = isAnother ? values : await askAboutTwin(values);
    if (!draft) throw new Refusal('item.twin.listed', { name: values.name.trim() }, { field: 'name' });
    return announceItem(await saveDraft(draft));
  }

  return (
    <FormBody form={form} onSave={item.id ? saveDraft : saveNew}>
      {predecessorId && <ListedSuccessorButton />}
      {item.id ? <NameField form={form} /> : <NewNameField form={form} predecessorId={predecessorId} />}
      <MoneyField
        label={t('item.price')}
        currency={currency}
        onCurrencyChange={(code) => form.set({ currency: code, price, resale })}
        hint={isRelabelled ? t('item.notConverted', { from: item.currency, to: currency }) : null}
        {...form.field('price')}
      />
      <PurchaseDateField {...form.field('purchasedOn')} />
      <KindField {...form.field('kind')} />
      {isRetired(item) && <RetirementFields form={form} currency={currency} />}
      <PhotoField form={form} label={t('item.photos')} />
      <WarrantyField form={form} />
      <PhotoField form={form} field="receipts" label={t('item.receipts')} />
      <QuantityField
        form={form}
        name="lifespan"
        unitName="lifespanUnit"
        units={LENGTH_UNITS}
        label={t('item.lifespan')}
        hint={lifespan && !purchasedOn ? t('item.lifespanNeedsDate') : null}
      />
      <TextField
        label={t('item.earlierHours')}
        hint={t('item.earlierHoursHint')}
        inputMode="decimal"
        {...form.field('earlierHours')}
      />
      <TextField
        label={t('item.earlierUses')}
        hint={t('item.earlierUsesHint')}
        inputMode="numeric"
        {...form.field('earlierUses')}
      />
      <TextField
        label={t('common.note')}
        placeholder={t('item.noteExample')}
        multiline
        limit={TEXT_LIMITS.note}
        {...form.field('note')}
      />
    </FormBody>
  );
}

export function NewItemForm({ origin }) {
  const { currency } = useOwner();
  return (
    <Loaded query={useOnceQuery(loadKnownFields, origin)}>
      {(known) => <ItemFields item={blankItem(known, currency)} origin={origin} />}
    </Loaded>
  );
}

export function StoredItemForm({ id }) {
  return <Loaded query={useOnceQuery(loadItem, id)}>{(item) => <ItemFields item={item} />}</Loaded>;
}

const styles = StyleSheet.create({ dateLine: { alignItems: 'flex-end' }, today: { marginBottom: 4 } });
