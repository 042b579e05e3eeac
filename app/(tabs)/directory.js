import { TabScreen } from '../../src/components/common/Screen';
import { ItemShelf } from '../../src/components/item/ItemShelf';
import { useFormat } from '../../src/hooks/useFormat';

export default function IndexTab() {
  const { t } = useFormat();
  return (
    <TabScreen title={t('tabs.index')}>
      <ItemShelf />
    </TabScreen>
  );
}
