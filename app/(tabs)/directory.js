import { TabScreen } from '../../src/components/common/Screen';
import { Directory } from '../../src/components/directory/Directory';
import { useFormat } from '../../src/hooks/useFormat';

export default function IndexTab() {
  const { t } = useFormat();
  return (
    <TabScreen title={t('tabs.index')}>
      <Directory />
    </TabScreen>
  );
}
