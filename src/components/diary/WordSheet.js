import { useOnceQuery } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadExtent } from '../../services/export/extent';
import { planDiaryExport } from '../../services/export/word';
import { Sheet } from '../common/Sheet';
import { ExportButton } from '../export/ExportButton';
import { RangeFields } from '../export/RangeFields';

export function WordSheet({ date, close }) {
  const { t } = useFormat();
  const day = { first: date, last: date };
  const form = useForm(day);
  const { data: extent } = useOnceQuery(loadExtent);
  return (
    <Sheet
      title={t('export.word.action')}
      close={close}
      footer={<ExportButton title={t('export.title')} form={form} plan={planDiaryExport} onDone={close} />}
    >
      <RangeFields form={form} day={day} extent={extent} />
    </Sheet>
  );
}
