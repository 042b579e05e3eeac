import { CATEGORY_COLORS, leastUsedColor } from '../../domain/categories';
import { CATEGORY_ICONS, iconToKeep, iconToShow } from '../../domain/categoryIcons';
import { usualChoices } from '../../domain/habits/usualLinks';
import { TEXT_LIMITS } from '../../domain/text';
import { withDescendants } from '../../domain/trees';
import { useCategories } from '../../hooks/categories';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { saveCategory } from '../../services/categories';
import { loadUsualLinks } from '../../services/habits';
import { openOverlay } from '../../store/overlays';
import { TARGET, themedStyles } from '../../theme';
import { Dot } from '../common/Dot';
import { Field } from '../common/Field';
import { FormSheet } from '../common/FormSheet';
import { IconField } from '../common/IconField';
import { Across } from '../common/Layout';
import { pickOption } from '../common/OptionSheet';
import { PickerBox } from '../common/PickerBox';
import { TextField } from '../common/TextField';
import { Tick } from '../common/Tick';
import { Touch } from '../common/Touch';
import { saveOrMerge } from '../directory/merging';
import { CategoryIcon } from './CategoryIcon';
import { UsualLinksField } from './UsualLinksField';

function ColorField({ value, onChange }) {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <Field label={t('category.color')}>
      <Across wrap gap={4} role="radiogroup" aria-label={t('category.color')}>
        {Object.entries(CATEGORY_COLORS).map(([name, color]) => (
          <Touch
            key={name}
            role="radio"
            label={t(`category.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, color === value && styles.chosen]}
          >
            <Dot color={color} size={32} />
          </Touch>
        ))}
      </Across>
    </Field>
  );
}

// Deeper levels would leave no room for the name.
const MAX_INDENT = 4;

export const indentOf = (category) => Math.min(category.depth, MAX_INDENT);

function ParentField({ category, value, onChange, error }) {
  const { t } = useFormat();
  const { all, active, byId } = useCategories();
  const label = t('categoryManager.parent');
  async function pick() {
    const own = category ? withDescendants(all, category.id) : [];
    const parents = active
      .filter(({ id }) => !own.includes(id))
      .map((parent) => ({
        value: parent.id,
        title: parent.name,
        leading: <CategoryIcon category={parent} size={20} />,
        indent: indentOf(parent),
      }));
    const picked = await pickOption({
      title: label,
      value,
      options: [{ value: null, title: t('common.none') }, ...parents],
    });
    if (picked !== undefined) onChange(picked);
  }
  return (
    <Field label={label} error={error}>
      <PickerBox
        label={label}
        text={byId[value]?.title ?? t('common.none')}
        isInvalid={Boolean(error)}
        onPress={pick}
      />
    </Field>
  );
}

function CategorySheet({ category, name = '', links = [], onDelete, close }) {
  const { t } = useFormat();
  const { all, byId } = useCategories();
  const form = useForm(
    {
      name: category?.name ?? name,
      icon: category?.icon ?? null,
      color: category?.color ?? leastUsedColor(all),
      parentId: category?.parentId ?? null,
      isPinned: Boolean(category) && category.pinPlace !== null,
      links,
    },
    { kind: 'category', id: category?.id, name },
  );
  const draft = { ...form.values, icon: iconToKeep(form.values, category) };
  function save(values) {
    const changed = { id: category?.id, ...values };
    const store = () => runAction(saveCategory, changed);
    // Where it may not be deleted, a form beneath this sheet still names it, so it may not be merged away either.
    return onDelete ? saveOrMerge('category', changed, store) : store();
  }
  return (
    <FormSheet
      title={t(category ? 'category.edit' : 'category.new')}
      form={form}
      onSave={save}
      onDelete={onDelete}
      close={close}
    >
      <TextField label={t('common.name')} limit={TEXT_LIMITS.category} autoFocus={!category} {...form.field('name')} />
      <IconField icons={CATEGORY_ICONS} {...form.field('icon')} value={iconToShow(draft, byId[draft.parentId])} />
      <ColorField {...form.field('color')} />
      <ParentField category={category} {...form.field('parentId')} />
      <UsualLinksField form={form} categoryId={category?.id} />
      {!category?.isArchived && <Tick title={t('category.pin')} {...form.field('isPinned')} />}
    </FormSheet>
  );
}

/** Edits a category, or makes one. Resolves to the step, with its `id`, once saved. `onDelete` adds a bin. */
export async function editCategory(category, onDelete) {
  const links = usualChoices(await callService(loadUsualLinks), category?.id);
  return openOverlay(CategorySheet, { category, links, onDelete });
}

/** Makes a category, with its name already typed. */
export const startCategory = (name) => openOverlay(CategorySheet, { name });

const useStyles = themedStyles((colors) => ({
  swatch: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderColor: colors.text },
}));
