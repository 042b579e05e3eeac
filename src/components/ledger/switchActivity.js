import { announceStep, runAction } from '../../hooks/actions';
import { currentFormat } from '../../hooks/useFormat';
import { dropSlip, startBlock } from '../../services/ledgerEdits';

/** Starts a block, or with another `service` a todo's. If that leaves a slip behind, the notice offers to drop it. */
export async function switchActivity(options, service = startBlock) {
  const step = await runAction(service, options);
  const { slip } = step;
  if (slip) {
    const { t, length } = currentFormat();
    const onPress = () => runAction(dropSlip, { blockId: slip.id });
    announceStep(step, { label: t('ledger.dropSlip', { duration: length(slip) }), onPress });
  }
  return step;
}
