import { TabScreen } from '../../src/components/common/Screen';
import { useFormat } from '../../src/hooks/useFormat';

export default function StudioTab() {
  const { t } = useFormat();
  return <TabScreen title={t('tabs.studio')} />;
}
