import { REPAIR_REACH_BLOCKS, planClockRepair } from '../../domain/edits/clockRepair';
import { runAction } from '../../hooks/actions';
import { useCategories } from '../../hooks/categories';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { repairClock } from '../../services/ledgerEdits';
import { loadLatestBlocks } from '../../services/ledgerReads';
import { openOverlay } from '../../store/overlays';
import { useTicker } from '../../store/ticker';
import { Dot } from '../common/Dot';
import { Field } from '../common/Field';
import { FirstFew } from '../common/FirstFew';
import { FormSheet } from '../common/FormSheet';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

function ClockRepairSheet({ repaired, nowSec, close }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useCategories();
  const line = (block) => (
    <Across key={block.id} accessible>
      <Dot color={byId[block.categoryId].color} />
      <Txt variant="strong" lines={1} style={FILL}>
        {byId[block.categoryId].title}
      </Txt>
      <Txt color="muted">{format.datedSpan(block)}</Txt>
    </Across>
  );
  return (
    <FormSheet
      title={t('ledger.repair.title')}
      saveTitle={t('ledger.repair.confirm')}
      form={useForm({})}
      onSave={() => runAction(repairClock, nowSec)}
      close={close}
    >
      <Txt>{t('ledger.repair.ifWrongNow', { time: format.dateTime(nowSec, 'medium') })}</Txt>
      <Txt>{t('ledger.repair.ifRightNow')}</Txt>
      <Field label={t('ledger.repair.afterwards')}>
        <FirstFew entries={repaired}>{line}</FirstFew>
      </Field>
    </FormSheet>
  );
}

export async function openClockRepair() {
  const latest = await callService(loadLatestBlocks, REPAIR_REACH_BLOCKS);
  const { nowSec, zone } = useTicker.getState();
  return openOverlay(ClockRepairSheet, { repaired: planClockRepair({ nowSec, zone }, latest).after, nowSec });
}
