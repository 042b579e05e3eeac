import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { planLedgerExport } from '../../services/export/excel';
import { Card } from '../common/Card';
import { Footer, Scrolling } from '../common/Screen';
import { Txt } from '../common/Txt';
import { ExportButton } from './ExportButton';
import { RangeFields } from './RangeFields';

/** The Excel export's form. `extent` is the range that holds everything. */
export function LedgerExport({ extent }) {
  const { t } = useFormat();
  const form = useForm(extent);
  return (
    <>
      <Scrolling>
        <Txt color="muted">{t('export.excel.about')}</Txt>
        <Card>
          <RangeFields form={form} extent={extent} />
        </Card>
      </Scrolling>
      <Footer>
        <ExportButton title={t('export.excel.action')} form={form} plan={planLedgerExport} />
      </Footer>
    </>
  );
}
