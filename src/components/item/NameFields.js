// The form's name and kind, and what keeps one thing from being listed twice.
import { draftOverListed, itemToDraft } from '../../domain/itemDraft';
import { isRetired } from '../../domain/itemFigures';
import { ITEM_KINDS, kindIcon, suggestKind } from '../../domain/itemKinds';
import { NO_KIND, kindOf } from '../../domain/itemList';
import { TEXT_LIMITS } from '../../domain/text';
import { callService, useLiveQuery } from '../../hooks/data';
import { currentFormat, useFormat } from '../../hooks/useFormat';
import { loadItem } from '../../services/items';
import { loadNamesake } from '../../services/itemTies';
import { openOverlay } from '../../store/overlays';
import { Choices } from '../common/Choices';
import { ask } from '../common/Dialog';
import { Field } from '../common/Field';
import { PickerBox } from '../common/PickerBox';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/**
 * The draft to save, or null to go on editing. A new item's namesake that has no price was most likely made by typing
 * its name in a block, so the draft may be meant for that one.
 */
export async function askAboutTwin(draft) {
  const { t, decimalMark } = currentFormat();
  const twin = await callService(loadNamesake, draft.name);
  if (!twin || isRetired(twin) || twin.priceMinor !== null) return draft;
  const answer = await ask({
    icon: 'cube-outline',
    title: t('item.twin.title', { name: twin.name }),
    message: t('item.twin.message'),
    actions: [
      { title: t('item.twin.update', { name: twin.name }), value: 'update' },
      { title: t('item.twin.another'), kind: 'soft' },
    ],
    cancel: t('discard.keep'),
  });
  if (answer !== 'update') return answer ? draft : null;
  return draftOverListed(draft, itemToDraft(await callService(loadItem, twin.id), decimalMark));
}

/** A new item's kind follows its name, until the keeper picks another. */
export function NewNameField({ form, predecessorId }) {
  const { t } = useFormat();
  const { name, kind } = form.values;
  const namesake = useLiveQuery(loadNamesake, name).data;
  const hint =
    namesake && namesake.id !== predecessorId
      ? t(isRetired(namesake) ? 'item.twin.retired' : 'item.twin.listed', { name: namesake.name })
      : t('item.onlyName');
  const change = (typed) => form.set({ name: typed, ...(kind === suggestKind(name) && { kind: suggestKind(typed) }) });
  return <NameField form={form} hint={hint} autoFocus={!name} onChange={change} />;
}

export function NameField({ form, ...props }) {
  const { t } = useFormat();
  return (
    <TextField
      label={t('common.name')}
      placeholder={t('item.example')}
      limit={TEXT_LIMITS.name}
      {...form.field('name')}
      {...props}
    />
  );
}

function KindSheet({ value, close }) {
  const { t } = useFormat();
  const optionOf = (kind) => ({ value: kind, title: t(`item.kinds.${kind}`), icon: kindIcon(kind) });
  return (
    <Sheet title={t('item.kind')} close={close}>
      <Choices options={[...ITEM_KINDS, NO_KIND].map(optionOf)} value={value} onChange={close} />
    </Sheet>
  );
}

export function KindField({ value, onChange }) {
  const { t } = useFormat();
  const shown = kindOf({ kind: value });
  async function choose() {
    const kind = await openOverlay(KindSheet, { value: shown });
    if (kind) onChange(kind === NO_KIND ? null : kind);
  }
  return (
    <Field label={t('item.kind')}>
      <PickerBox label={t('item.kind')} text={t(`item.kinds.${shown}`)} icon={kindIcon(value)} onPress={choose} />
    </Field>
  );
}
