import { prepareDiaryExport, useExtent } from '../../hooks/exports';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { Sheet } from '../common/Sheet';
import { ExportButton } from '../export/ExportButton';
import { RangeFields } from '../export/RangeFields';

export function WordSheet({ date, close }) {
  const { t } = useFormat();
  const day = { first: date, last: date };
  const form = useForm(day);
  const { data: extent } = useExtent();
  return (
    <Sheet
      title={t('export.word.action')}
      close={close}
      footer={<ExportButton title={t('export.title')} form={form} prepare={prepareDiaryExport} onDone={close} />}
    >
      <RangeFields form={form} day={day} extent={extent} />
    </Sheet>
  );
}
