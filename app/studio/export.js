import { Loaded } from '../../src/components/common/Loaded';
import { Screen } from '../../src/components/common/Screen';
import { LedgerExport } from '../../src/components/export/LedgerExport';
import { useOnceQuery } from '../../src/hooks/data';
import { useFormat } from '../../src/hooks/useFormat';
import { loadExtent } from '../../src/services/export/extent';

export default function ExportRoute() {
  const { t } = useFormat();
  return (
    <Screen title={t('export.title')}>
      <Loaded query={useOnceQuery(loadExtent)}>{(extent) => <LedgerExport extent={extent} />}</Loaded>
    </Screen>
  );
}
