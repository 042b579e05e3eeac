import { Loaded } from '../../src/components/common/Loaded';
import { Screen } from '../../src/components/common/Screen';
import { LedgerExport } from '../../src/components/export/LedgerExport';
import { useExtent } from '../../src/hooks/exports';
import { useFormat } from '../../src/hooks/useFormat';

export default function ExportRoute() {
  const { t } = useFormat();
  return (
    <Screen title={t('export.title')}>
      <Loaded query={useExtent()}>{(extent) => <LedgerExport extent={extent} />}</Loaded>
    </Screen>
  );
}
