// How screens call a service that writes, and how they take its step back.
import { placeOfStep } from '../domain/steps';
import { describeStep } from '../i18n/steps';
import { redoSteps, undoSteps } from '../services/history';
import { useDrafts } from '../store/drafts';
import { hideNotice, showNotice, useNotice } from '../store/notice';
import { chooseDay } from '../store/selectedDay';
import { callService } from './data';
import { refreshQueries } from './queryClient';
import { syncTicker } from './ticking';
import { currentFormat } from './useFormat';

/** Says what a step did, with Undo and any `further` action ({ label, onPress }). */
export function announceStep(step, further) {
  const format = currentFormat();
  showNotice(describeStep(step, format), further, { label: format.t('history.undo'), onPress: () => undo(step) });
}

/** Resolves to what the service does, once the screens show the change. A step is announced. */
export async function runAction(service, ...args) {
  const savedDraftKey = useDrafts.getState().savingKey;
  const result = await callService((env) => service(savedDraftKey ? { ...env, savedDraftKey } : env, ...args));
  await refreshQueries(() => {
    syncTicker({ coarse: true });
    if (result?.stepId) announceStep(result);
  });
  return result;
}

/** Turns to the day that the step changed, and names it. `key` is 'undone' or 'redone'. */
function showOutcome(key, { step, stepIds }, wayBack) {
  const format = currentFormat();
  const place = placeOfStep(step, format.zone);
  if (place) chooseDay(place.date, place.sec);
  const words = { step: describeStep(step, format), count: stepIds.length };
  showNotice(format.t(stepIds.length > 1 ? `history.${key}Many` : `history.${key}`, words), wayBack);
}

const LONG_REPLAY_MS = 1000;

/** Undoing years of imported blocks takes seconds, so a long wait is explained for as long as it lasts. */
async function runReplay(service, stepId, message) {
  const isShown = () => useNotice.getState().notice?.message === message;
  const timer = setInterval(() => isShown() || showNotice(message), LONG_REPLAY_MS);
  try {
    return await runAction(service, stepId);
  } finally {
    clearInterval(timer);
    if (isShown()) hideNotice();
  }
}

/** Takes back a step and all later ones. */
export async function undo({ stepId }) {
  const outcome = await runReplay(undoSteps, stepId, currentFormat().t('history.undoing'));
  const last = { stepId: Math.max(stepId, ...outcome.stepIds) };
  showOutcome('undone', outcome, { label: currentFormat().t('history.redo'), onPress: () => redo(last) });
}

/** Takes an undone step again, after all earlier ones. */
export async function redo({ stepId }) {
  const outcome = await runReplay(redoSteps, stepId, currentFormat().t('history.redoing'));
  const first = { stepId: Math.min(stepId, ...outcome.stepIds) };
  showOutcome('redone', outcome, { label: currentFormat().t('history.undo'), onPress: () => undo(first) });
}
