import { callService, useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { describeStep } from '../../i18n/steps';
import { loadNextSteps } from '../../services/history';
import { IconButton } from '../common/IconButton';
import { openHistory, reverseStep } from './stepActions';

/** Undo and Redo. Holding either opens History. */
export function UndoButtons() {
  const format = useFormat();
  const shown = useLiveQuery(loadNextSteps).data ?? {};
  // Read again, since a step may be on its way.
  async function reverse(which) {
    const step = (await callService(loadNextSteps))[which];
    if (step) await reverseStep(step);
  }
  const button = (verb, which) => (
    <IconButton
      icon={`arrow-${verb}-outline`}
      label={format.t(`history.${verb}`)}
      accessibilityHint={shown[which] && describeStep(shown[which], format)}
      disabled={!shown[which]}
      onPress={() => reverse(which)}
      onLongPress={openHistory}
    />
  );
  return (
    <>
      {button('undo', 'toUndo')}
      {button('redo', 'toRedo')}
    </>
  );
}
