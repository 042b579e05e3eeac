import { useState } from 'react';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { editCategory } from './CategorySheet';

/** Every active category, one tap each. One can be made here, and changed by a long press or after Edit. */
export function CategoryChips({ label, value, onPick }) {
  const { t } = useFormat();
  const { active } = useCategories();
  const [isEditing, setEditing] = useState(false);
  async function create() {
    const saved = await editCategory();
    if (saved && !isEditing) await onPick(saved.id);
  }
  return (
    <Down gap={0}>
      <Across>
        <Txt variant="label" style={FILL}>
          {isEditing ? t('category.tapToEdit') : (label ?? t('category.one'))}
        </Txt>
        <Button
          small
          kind="link"
          title={t(isEditing ? 'common.done' : 'common.edit')}
          label={t(isEditing ? 'common.done' : 'category.editAll')}
          onPress={() => setEditing(!isEditing)}
        />
      </Across>
      <Across wrap>
        {active.map((category) => (
          <Chip
            key={category.id}
            title={category.title}
            dot={category.color}
            trailingIcon={isEditing ? 'pencil' : category.pinPlace === null ? null : 'pin'}
            isChosen={value === undefined || isEditing ? undefined : category.id === value}
            onPress={() => (isEditing ? editCategory(category) : onPick(category.id))}
            onLongPress={() => editCategory(category)}
          />
        ))}
        <Chip icon="add" title={t('category.new')} onPress={create} />
      </Across>
    </Down>
  );
}
