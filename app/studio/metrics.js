import { useState } from 'react';
import { MetricCard } from '../../src/components/metric/MetricCard';
import { editMetric } from '../../src/components/metric/MetricSheet';
import { PeriodPager } from '../../src/components/review/PeriodPager';
import { ToolList } from '../../src/components/studio/ToolList';
import { ToolScreen } from '../../src/components/studio/ToolScreen';
import { POINT_LEVELS } from '../../src/domain/periods';
import { useScreenQuery } from '../../src/hooks/data';
import { useFormat } from '../../src/hooks/useFormat';
import { usePeriod } from '../../src/hooks/period';
import { loadMetricCharts } from '../../src/services/metrics';

export default function MetricsRoute() {
  const { t } = useFormat();
  const [choice, setChoice] = useState({ level: 'month', date: null });
  const period = usePeriod(choice);
  const query = useScreenQuery(loadMetricCharts, period);
  const pager = <PeriodPager choice={choice} onChange={setChoice} levels={Object.keys(POINT_LEVELS)} />;
  return (
    <ToolScreen title={t('studio.tools.metrics')} addLabel={t('block.add.metric')} onAdd={() => editMetric()}>
      <ToolList
        query={query}
        draw={(metric) => <MetricCard metric={metric} />}
        header={query.data?.length ? pager : null}
        blank={{ icon: 'stats-chart-outline', message: t('metricChart.empty') }}
      />
    </ToolScreen>
  );
}
