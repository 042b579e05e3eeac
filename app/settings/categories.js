import { CategoryManager } from '../../src/components/category/CategoryManager';
import { Screen } from '../../src/components/common/Screen';
import { useFormat } from '../../src/hooks/useFormat';

export default function CategoriesRoute() {
  const { t } = useFormat();
  return (
    <Screen title={t('kinds.category')}>
      <CategoryManager />
    </Screen>
  );
}
