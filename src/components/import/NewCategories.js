import { useMemo } from 'react';
import { iconToShow } from '../../domain/categoryIcons';
import { planCategories } from '../../domain/import/categories';
import { useCategories } from '../../hooks/categories';
import { categoryOptions } from '../../hooks/importing';
import { useFormat } from '../../hooks/useFormat';
import { CategoryDisc } from '../category/CategoryIcon';
import { FirstFew } from '../common/FirstFew';
import { pickOption } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { RowGroup } from '../settings/RowGroup';

const AS_NEW = 'new';

/** The category that each of a plan's wanted ones goes to, by key. */
export function usePlannedCategories({ wanted }, pointed) {
  const { all } = useCategories();
  return useMemo(() => planCategories(wanted, all, categoryOptions(pointed)).byKey, [wanted, all, pointed]);
}

const discOf = (category) => <CategoryDisc size={32} category={{ shownIcon: iconToShow(category), ...category }} />;

/** The categories that an import would make, the most used first. Each can be pointed at one that is there. */
export function NewCategories({ plan, pointed, onPoint }) {
  const { t } = useFormat();
  const { active, byId, isLoaded } = useCategories();
  const unpointed = usePlannedCategories(plan);
  const fresh = plan.wanted.filter(({ key }) => !unpointed.get(key).id).sort((a, b) => b.count - a.count);
  if (!isLoaded || !fresh.length) return null;

  async function point(key) {
    const own = unpointed.get(key);
    const options = [
      { value: AS_NEW, title: t('import.keepNew', { name: own.title }), leading: discOf(own) },
      ...active.map((category) => ({ value: category.id, title: category.title, leading: discOf(category) })),
    ];
    const id = await pickOption({
      title: t('import.pointTitle', { name: own.name }),
      options,
      value: pointed[key] ?? AS_NEW,
    });
    if (id) onPoint(key, id === AS_NEW ? undefined : id);
  }

  return (
    <RowGroup title={t('import.newCategories')} hint={t('import.pointHint')}>
      <FirstFew entries={fresh}>
        {({ key, count }) => (
          <Row
            key={key}
            leading={discOf(byId[pointed[key]] ?? unpointed.get(key))}
            title={unpointed.get(key).title}
            detail={t('import.counts.block', { count })}
            value={pointed[key] ? `→ ${byId[pointed[key]]?.title}` : t('import.asNew')}
            onPress={() => point(key)}
          />
        )}
      </FirstFew>
    </RowGroup>
  );
}
