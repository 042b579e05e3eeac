import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { BlockList } from '../blockList/BlockList';
import { Patterns } from '../chart/Patterns';
import { Blank } from '../common/Blank';
import { Across, Down, FILL } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';
import { CategoryDisc } from './CategoryIcon';

function Overview({ category }) {
  const { t } = useFormat();
  return (
    <Down gap={14}>
      <Across gap={12}>
        <CategoryDisc category={category} size={44} />
        <Txt variant="headline" role="heading" aria-level={2} style={FILL}>
          {category.title}
        </Txt>
      </Across>
      <Patterns kind="category" id={category.id} />
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('usage.blocks')}
      </Txt>
    </Down>
  );
}

/** A category with its descendants, over all time. */
export function CategoryPage({ id }) {
  const { t } = useFormat();
  const { byId, isLoaded } = useCategories();
  return (
    <Screen title={t('pattern.category')}>
      {byId[id] ? (
        <BlockList
          filter={{ categoryIds: [id] }}
          header={<Overview category={byId[id]} />}
          emptyMessage={t('pattern.noBlocks')}
        />
      ) : (
        isLoaded && <Blank icon="help-outline" message={t('trouble.missing')} />
      )}
    </Screen>
  );
}
