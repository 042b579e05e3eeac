import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { describeStep } from '../../i18n/steps';
import { loadNextSteps } from '../../services/history';
import { IconButton } from '../common/IconButton';
import { openHistory, reverseStep } from './stepActions';

/** Undo and Redo. Holding either opens History. */
export function UndoButtons() {
  const format = useFormat();
  const { toUndo, toRedo } = useLiveQuery(loadNextSteps).data ?? {};
  const button = (verb, step) => (
    <IconButton
      icon={`arrow-${verb}-outline`}
      label={format.t(`history.${verb}`)}
      accessibilityHint={step && describeStep(step, format)}
      disabled={!step}
      onPress={() => reverseStep(step)}
      onLongPress={openHistory}
    />
  );
  return (
    <>
      {button('undo', toUndo)}
      {button('redo', toRedo)}
    </>
  );
}
