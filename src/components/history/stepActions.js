import { router } from 'expo-router';
import { isOldStep } from '../../domain/steps';
import { redo, undo } from '../../hooks/actions';
import { currentFormat } from '../../hooks/useFormat';
import { describeFields, describeStep } from '../../i18n/steps';
import { useTicker } from '../../store/ticker';
import { ask } from '../common/Dialog';

export const openHistory = () => router.navigate('/settings/history');

/** Undoes a step, or redoes one that is undone. `others` is how many steps go with it. */
export async function reverseStep(step, { others = 0, alwaysAsks = false } = {}) {
  const format = currentFormat();
  const { t } = format;
  const verb = step.isUndone ? 'redo' : 'undo';
  if (alwaysAsks || isOldStep(step, useTicker.getState().nowSec)) {
    const lines = [
      describeStep(step, format),
      describeFields(step, format),
      t('history.taken', { when: format.when(step.takenSec) }),
      others > 0 && t(`history.${verb}Others`, { count: others }),
    ];
    const isSure = await ask({
      icon: `arrow-${verb}-outline`,
      title: t(`history.${verb}Title`),
      message: lines.filter(Boolean).join('\n'),
      actions: [{ title: t(`history.${verb}`) }],
    });
    if (!isSure) return;
  }
  await (step.isUndone ? redo(step) : undo(step));
}
