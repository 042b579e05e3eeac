import { isSlip } from '../../domain/edits/live';
import { announceStep, runAction } from '../../hooks/actions';
import { currentFormat } from '../../hooks/useFormat';
import { dropSlip, startBlock } from '../../services/ledgerEdits';

/** Starts a block, or with another `service` a todo's. If that leaves a slip behind, the notice offers to drop it. */
export async function switchActivity(options, service = startBlock) {
  const step = await runAction(service, options);
  const ended = step.after.at(-2);
  if (ended && isSlip(ended)) {
    const { t, length } = currentFormat();
    const onPress = () => runAction(dropSlip, { blockId: ended.id });
    announceStep(step, { label: t('ledger.dropSlip', { duration: length(ended) }), onPress });
  }
  return step;
}
