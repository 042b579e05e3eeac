import { Suspense, lazy } from 'react';
import { Loaded } from '../../src/components/common/Loaded';
import { Screen } from '../../src/components/common/Screen';
import { useFormat } from '../../src/hooks/useFormat';

// The readers and their libraries cost a launch nothing.
const Importer = lazy(() => import('../../src/components/import/Importer'));

export default function ImportRoute() {
  const { t } = useFormat();
  return (
    <Screen title={t('import.title')}>
      <Suspense fallback={<Loaded query={{}} />}>
        <Importer />
      </Suspense>
    </Screen>
  );
}
