import { StyleSheet } from 'react-native';
import { TIME_FIELDS } from '../../domain/blockDraft';
import { linksAsCategory } from '../../domain/habits/usualLinks';
import { isLive, lengthSoFar } from '../../domain/spans';
import { timeAt } from '../../domain/zones';
import { useCategories } from '../../hooks/categories';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadUsualLinks } from '../../services/habits';
import { useCoarseNow } from '../../store/ticker';
import { pickCategory } from '../category/CategoryField';
import { CategoryIcon } from '../category/CategoryIcon';
import { Slab } from '../common/Card';
import { formPart } from '../common/formPart';
import { Icon } from '../common/Icon';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

function Aside({ icon, children }) {
  return (
    <Across>
      <Icon name={icon} color="muted" />
      <Txt color="muted" style={FILL}>
        {children}
      </Txt>
    </Across>
  );
}

/** The draft's category and length. A tap changes the category. */
export const BlockSlab = formPart(['categoryId', ...TIME_FIELDS], function BlockSlab({ form, block, names }) {
  const recordedZone = block.zone;
  const format = useFormat();
  const { t } = format;
  const { byId } = useCategories();
  const nowSec = useCoarseNow();
  const draft = form.values;
  const category = byId[draft.categoryId];
  const name = category?.title ?? '';
  const length = lengthSoFar(draft, nowSec) >= 0 && !draft.unreadTimes.length ? format.length(draft, nowSec) : '';
  // Another category makes it another activity, and Save lets the todo go.
  const todo = block.todoId && draft.categoryId === block.categoryId && t('block.todo', { title: names[block.todoId] });
  const elsewhere =
    recordedZone !== format.zone &&
    t('block.recordedIn', {
      zone: recordedZone.replaceAll('_', ' '),
      from: format.clockTime(timeAt(draft.startSec, recordedZone)),
    });

  async function pick() {
    const categoryId = await pickCategory({ value: draft.categoryId });
    if (!categoryId) return;
    const usual = await callService(loadUsualLinks);
    form.set((values) => ({ categoryId, links: linksAsCategory(usual, { ...values, zone: format.zone }, categoryId) }));
  }

  return (
    <>
      <Slab label={`${t('category.one')}: ${name}`} accessibilityHint={length} onPress={pick} style={styles.slab}>
        <Across>
          <Txt variant="label" color="onSlabMuted" style={FILL}>
            {t('category.one')}
          </Txt>
          <Txt variant="label" color={isLive(draft) ? 'slabGreen' : 'onSlabMuted'}>
            {t(isLive(draft) ? 'block.soFar' : 'block.length')}
          </Txt>
        </Across>
        <Across>
          {category && <CategoryIcon category={category} size={22} ink="onSlab" />}
          <Txt variant="title" color="onSlab" lines={2} style={styles.name}>
            {name}
          </Txt>
          <Icon name="chevron-down" size={16} color="onSlabMuted" />
          <Txt variant="title" color="onSlab" style={styles.length}>
            {length}
          </Txt>
        </Across>
      </Slab>
      {todo && <Aside icon="checkbox-outline">{todo}</Aside>}
      {elsewhere && <Aside icon="globe-outline">{elsewhere}</Aside>}
    </>
  );
});

const styles = StyleSheet.create({
  slab: { paddingVertical: 14, gap: 2 },
  name: { flexShrink: 1 },
  length: { flexGrow: 1, flexShrink: 0, maxWidth: '60%', marginLeft: 'auto', textAlign: 'right' },
});
