import { CATEGORY_COLORS, leastUsedColor } from '../../domain/categories';
import { TEXT_LIMITS } from '../../domain/text';
import { saveCategory, useCategories } from '../../hooks/categories';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { TARGET, themedStyles } from '../../theme';
import { Dot } from '../common/Dot';
import { Field } from '../common/Field';
import { FormSheet } from '../common/FormSheet';
import { Across } from '../common/Layout';
import { TextField } from '../common/TextField';
import { Tick } from '../common/Tick';
import { Touch } from '../common/Touch';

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

function CategorySheet({ category, close }) {
  const { t } = useFormat();
  const { all } = useCategories();
  const form = useForm({
    name: category?.name ?? '',
    color: category?.color ?? leastUsedColor(all),
    isPinned: Boolean(category) && category.pinPlace !== null,
  });
  return (
    <FormSheet
      title={t(category ? 'category.edit' : 'category.new')}
      form={form}
      onSave={(values) => saveCategory({ id: category?.id, ...values })}
      close={close}
    >
      <TextField label={t('common.name')} limit={TEXT_LIMITS.category} autoFocus={!category} {...form.field('name')} />
      <ColorField {...form.field('color')} />
      <Tick title={t('category.pin')} {...form.field('isPinned')} />
    </FormSheet>
  );
}

/** Edits a category, or makes one. Resolves to its id once saved. */
export const editCategory = (category) => openOverlay(CategorySheet, { category });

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
