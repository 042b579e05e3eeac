import { clampTo } from '../../domain/spans';
import { moveBoundary } from '../../hooks/ledger';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useCoarseNow } from '../../store/ticker';
import { FormSheet } from '../common/FormSheet';
import { InstantField } from '../common/InstantField';
import { pickingWithin, rangeInside, refuseUnpicked } from './cuts';
import { SpanPreview } from './SpanPreview';

function BoundarySheet({ first, second, close }) {
  const { t } = useFormat();
  const form = useForm({ atSec: second.startSec });
  const range = rangeInside({ startSec: first.startSec, endSec: second.endSec }, useCoarseNow());
  const shownSec = form.isDirty
    ? clampTo(form.values.atSec ?? second.startSec, range.minSec, range.maxSec)
    : second.startSec;
  async function save({ atSec }) {
    refuseUnpicked(atSec);
    if (atSec !== second.startSec) await moveBoundary({ blockIds: [first.id, second.id], atSec });
  }
  return (
    <FormSheet title={t('ledger.boundary.action')} form={form} isDirty={false} onSave={save} close={close}>
      <SpanPreview
        parts={[
          { ...first, endSec: shownSec },
          { ...second, startSec: shownSec },
        ]}
      />
      <InstantField label={t('ledger.boundary.at')} {...pickingWithin(range)} {...form.field('atSec')} />
    </FormSheet>
  );
}

export const openBoundary = (first, second) => openOverlay(BoundarySheet, { first, second });
