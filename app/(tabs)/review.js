import { TabScreen } from '../../src/components/common/Screen';
import { PeriodReview } from '../../src/components/review/PeriodReview';
import { useFormat } from '../../src/hooks/useFormat';

export default function ReviewTab() {
  const { t } = useFormat();
  return (
    <TabScreen title={t('tabs.review')}>
      <PeriodReview />
    </TabScreen>
  );
}
