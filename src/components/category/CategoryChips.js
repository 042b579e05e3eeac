import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FEW_CATEGORIES, arrangeChoices, searchChoices } from '../../domain/categoryChoices';
import { useCategories, useLikelyIds } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, wash } from '../../theme';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Across, Down, FILL } from '../common/Layout';
import { SearchBox } from '../common/SearchBox';
import { Txt } from '../common/Txt';
import { CategoryDisc } from './CategoryIcon';
import { editCategory, startCategory } from './CategorySheet';
import { ChoiceTile, useColumns } from './ChoiceTile';

const Grid = ({ style, ...props }) => <View style={[styles.grid, style]} {...props} />;

/**
 * Every active category, one tap each, under a row of the first `likelyIds` (by default, what tends to come now).
 * `detailOf(id)` puts a few words under each. One can be made here, and changed by a long press or after Edit.
 */
export function CategoryChips({ label, value, likelyIds, detailOf, onPick }) {
  const { t } = useFormat();
  const { active, byId } = useCategories();
  const usualIds = useLikelyIds();
  const columns = useColumns();
  const [isEditing, setEditing] = useState(false);
  const [typed, setTyped] = useState('');
  const found = typed.trim() ? searchChoices(active, typed) : null;
  const { likely, families, loose } = found
    ? { likely: [], families: [], loose: found }
    : arrangeChoices(active, likelyIds ?? usualIds, columns);

  async function choose(id) {
    await onPick(id);
    setTyped('');
  }
  async function create() {
    const saved = await startCategory(typed.trim());
    if (saved && !isEditing) await choose(saved.id);
  }
  const tile = (category, { head, isFramed } = {}) => (
    <ChoiceTile
      key={category.id}
      columns={columns}
      label={category.title}
      name={category.name}
      overline={category.parentId !== head?.id && byId[category.parentId]?.name}
      detail={detailOf && !isEditing ? detailOf(category.id) : undefined}
      mark={isEditing ? 'pencil' : category.pinPlace !== null && 'pin'}
      isFramed={isFramed}
      isChosen={value === undefined || isEditing ? undefined : category.id === value}
      onPress={() => (isEditing ? editCategory(category) : choose(category.id))}
      onLongPress={() => editCategory(category)}
    >
      <CategoryDisc category={category} />
    </ChoiceTile>
  );

  return (
    <Down gap={6}>
      <Across style={styles.heading}>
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
      {likely.length > 0 && (
        <Grid role="group" aria-label={t('category.likely')}>
          {likely.map((category) => tile(category, { isFramed: true }))}
        </Grid>
      )}
      {(active.length > FEW_CATEGORIES || typed !== '') && (
        <SearchBox label={t('category.search')} value={typed} onChange={setTyped} />
      )}
      {found?.length === 0 && <Txt color="muted">{t('fields.noMatch')}</Txt>}
      {families.map((family) => {
        const [head] = family;
        const hue = { backgroundColor: wash(head.color, 0.1) };
        return (
          <Grid key={head.id} role="group" aria-label={head.name} style={[styles.family, hue]}>
            {family.map((category) => tile(category, { head }))}
          </Grid>
        );
      })}
      <Grid>
        {loose.map((category) => tile(category))}
        <ChoiceTile columns={columns} label={t('category.new')} name={t('category.new')} onPress={create}>
          <IconDisc name="add" size={36} />
        </ChoiceTile>
      </Grid>
    </Down>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  family: { borderRadius: RADIUS.tile },
});
