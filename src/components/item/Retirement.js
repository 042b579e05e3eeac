import { RETIRE_REASONS, retirementToDraft } from '../../domain/itemDraft';
import { isRetired } from '../../domain/itemFigures';
import { announceStep, runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { retireItem } from '../../services/items';
import { hideNotice } from '../../store/notice';
import { openOverlay } from '../../store/overlays';
import { useToday } from '../../store/ticker';
import { MoneyField } from '../common/MoneyField';
import { Choices } from '../common/Choices';
import { DateField } from '../common/DateField';
import { FormSheet } from '../common/FormSheet';
import { Txt } from '../common/Txt';
import { askAboutConflicts } from './askAboutConflicts';
import { openItemForm } from './itemRoutes';

export function RetirementFields({ form, currency }) {
  const { t } = useFormat();
  const { retireReason } = form.values;
  return (
    <>
      <DateField label={t('item.retiredOn')} {...form.field('retiredOn')} />
      <Choices
        label={t('item.reason')}
        options={RETIRE_REASONS.map((value) => ({ value, title: t(`item.reasons.${value}`) }))}
        value={retireReason}
        onChange={(reason) => form.set({ retireReason: reason === retireReason ? null : reason })}
      />
      <MoneyField label={t('item.resale')} currency={currency} {...form.field('resale')} />
    </>
  );
}

/** Opens the form of its successor. */
export function replaceItem({ id }) {
  hideNotice();
  openItemForm({ predecessorId: id });
}

function RetireSheet({ item, close }) {
  const { t, decimalMark } = useFormat();
  const today = useToday();
  const form = useForm(retirementToDraft({ ...item, retiredOn: item.retiredOn ?? today }, decimalMark), {
    kind: 'retirement',
    itemId: item.id,
  });
  const isNew = !isRetired(item);

  async function save(values) {
    const step = await askAboutConflicts(values, (draft, options) =>
      runAction(retireItem, item.id, draft, decimalMark, options),
    );
    if (isNew && !item.successorId) announceStep(step, { label: t('item.replace'), onPress: () => replaceItem(item) });
  }

  return (
    <FormSheet
      title={isNew ? t('item.retireNamed', { name: item.name }) : t('item.retirement')}
      form={form}
      saveTitle={t(isNew ? 'item.retire' : 'common.save')}
      onSave={save}
      close={close}
    >
      {isNew && <Txt color="muted">{t('item.retireHint')}</Txt>}
      {isNew && item.usage?.last?.endSec === null && <Txt color="muted">{t('item.retireWhileLive')}</Txt>}
      <RetirementFields form={form} currency={item.currency} />
    </FormSheet>
  );
}

/** Retires an active item, or corrects how a retired one ended. */
export const editRetirement = (item) => openOverlay(RetireSheet, { item });
