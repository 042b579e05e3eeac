import { checkBoundaryMove } from '../../domain/edits/reshape';
import { refusalOf } from '../../domain/refusal';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useCoarseNow } from '../../store/ticker';
import { FormSheet } from '../common/FormSheet';
import { InstantField } from '../common/InstantField';
import { pickingWithin, rangeInside, refuseUnpicked } from './cuts';
import { moveBetween } from './reshape';
import { SpanPreview } from './SpanPreview';

function BoundarySheet({ first, second, close }) {
  const { t } = useFormat();
  const form = useForm({ atSec: second.startSec });
  const nowSec = useCoarseNow();
  const range = rangeInside({ startSec: first.startSec, endSec: second.endSec }, nowSec);
  const { atSec } = form.values;
  const isMoved = atSec !== null && atSec !== second.startSec;
  const refusal = isMoved ? refusalOf(() => checkBoundaryMove(first, second, atSec, nowSec)) : null;
  const shownSec = isMoved && !refusal ? atSec : second.startSec;
  async function save() {
    refuseUnpicked(refusal ? null : atSec);
    if (isMoved) await moveBetween(first, second, atSec);
  }
  return (
    <FormSheet title={t('ledger.boundary.action')} form={form} isDirty={false} onSave={save} close={close}>
      <SpanPreview
        parts={[
          { ...first, endSec: shownSec },
          { ...second, startSec: shownSec },
        ]}
      />
      <InstantField
        label={t('ledger.boundary.at')}
        {...pickingWithin(range)}
        {...form.field('atSec')}
        edges={[second.startSec]}
        error={refusal}
      />
    </FormSheet>
  );
}

export const openBoundary = (first, second) => openOverlay(BoundarySheet, { first, second });
