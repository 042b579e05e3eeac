import { i18n } from '../i18n';
import { redoStep, undoStep } from '../services/ledgerEdits';
import { recordStep, useHistory } from '../store/history';
import { hideNotice, showNotice } from '../store/notice';
import { writeAction } from './data';

// Steps are taken one at a time, so that two quick taps never reach for the same one.
let turn = Promise.resolve();
function inTurn(work) {
  const outcome = turn.then(work);
  turn = outcome.catch(() => {});
  return outcome;
}

const offer = (message, key, onPress) => showNotice(message, { label: i18n.t(key), onPress });

/** Makes an action of a service that resolves to a step, or null for no change. The step is offered to Undo. */
export const undoableAction = (service) =>
  writeAction((env, ...args) =>
    inTurn(async () => {
      const step = await service(env, ...args);
      if (!step) return null;
      recordStep(step);
      offer(i18n.t(`steps.${step.kind}`), 'history.undo', undo);
      return step;
    }),
  );

const travel = (from, to, service, onDone) =>
  writeAction((env) =>
    inTurn(async () => {
      const step = useHistory.getState()[from].at(-1);
      if (!step) return;
      const drop = (history) => ({ [from]: history[from].slice(0, -1) });
      try {
        await service(env, step);
      } catch (error) {
        // A step that can never apply again must not block those behind it.
        if (error.isStale) useHistory.setState(drop);
        hideNotice();
        throw error;
      }
      useHistory.setState((history) => ({ ...drop(history), [to]: [...history[to], step] }));
      onDone({ step: i18n.t(`steps.${step.kind}`) });
    }),
  );

export const undo = travel('done', 'undone', undoStep, (words) =>
  offer(i18n.t('history.undone', words), 'history.redo', redo),
);

export const redo = travel('undone', 'done', redoStep, (words) =>
  offer(i18n.t('history.redone', words), 'history.undo', undo),
);
