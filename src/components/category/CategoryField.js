import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { PickerBox } from '../common/PickerBox';
import { Sheet } from '../common/Sheet';
import { CategoryIcon } from './CategoryIcon';
import { CategoryChips } from './CategoryChips';

function CategoryPickSheet({ title, value, likelyIds, optional, close }) {
  const { t } = useFormat();
  return (
    <Sheet title={title ?? t('category.choose')} close={close}>
      <CategoryChips value={value} likelyIds={likelyIds} onPick={close} />
      {optional && <Button kind="quiet" title={t('category.none')} onPress={() => close(null)} />}
    </Sheet>
  );
}

/** Resolves to a category's id, to null for "none" if `optional`, or to undefined when dismissed. */
export const pickCategory = (props) => openOverlay(CategoryPickSheet, props);

export function CategoryField({ label, value, onChange, optional, error }) {
  const { t } = useFormat();
  const { byId } = useCategories();
  const category = byId[value];
  const name = label ?? t('category.one');
  async function pick() {
    const id = await pickCategory({ value, optional });
    if (id !== undefined) onChange(id);
  }
  return (
    <Field label={name} error={error}>
      <PickerBox
        label={name}
        text={category ? category.title : optional && t('common.none')}
        leading={category && <CategoryIcon category={category} size={20} />}
        isInvalid={Boolean(error)}
        onPress={pick}
      />
    </Field>
  );
}
