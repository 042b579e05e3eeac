import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { checkAddendum } from '../domain/diary';
import { draftKey, makeDraft } from '../domain/drafts';
import { Refusal, refusalOf } from '../domain/refusal';
import { saveAddendum } from '../services/diary';
import { loadNextSteps } from '../services/history';
import { markOpen, useDrafts } from '../store/drafts';
import { hideNotice } from '../store/notice';
import { showProblem } from '../store/problem';
import { useSession } from '../store/session';
import { callService, queryKeyOf } from './data';
import { loadShownDiary } from './diary';
import { endDraft, keepDraft } from './drafts';
import { queryClient } from './queryClient';
import { currentFormat } from './useFormat';

const PAUSE_MS = 600;

const subjectOf = (date) => ({ kind: 'addendum', date });
const typedOn = (date, { byKey }) => byKey[draftKey(subjectOf(date))]?.values.addendum;

/** Saves a day's draft, if it has one. A text that fails stays a draft. */
async function saveTyped(date) {
  const text = typedOn(date, useDrafts.getState());
  if (text === undefined || !useSession.getState().env) return;
  const { addendum, stepId } = await callService(saveAddendum, date, text);
  // The page has to hold the text before the draft goes, or the field would fall back to the old one.
  queryClient.setQueriesData({ queryKey: queryKeyOf(loadShownDiary, date) }, (page) => page && { ...page, addendum });
  if (typedOn(date, useDrafts.getState()) === text) endDraft(draftKey(subjectOf(date)));
  if (!stepId) return;
  // An earlier step's Undo would take these words back with it.
  hideNotice();
  queryClient.invalidateQueries({ queryKey: queryKeyOf(loadNextSteps) });
}

const unsaved = (date, error) =>
  new Refusal('diary.addendum.notSaved', { calendarDate: date, cause: currentFormat().error(error) });

/** Saves what is typed and not yet stored, for whichever days, so that an export or a backup holds it. */
export async function saveAddenda() {
  let failure;
  for (const { subject } of Object.values(useDrafts.getState().byKey)) {
    if (subject.kind !== 'addendum') continue;
    // One that is too long fails each time, and must not hold up the others.
    await saveTyped(subject.date).catch((error) => (failure ??= unsaved(subject.date, error)));
  }
  if (failure) throw failure;
}

/**
 * A page's addendum. It saves on a pause, on `save`, on leaving the day and on leaving the app. A text with a
 * `refusal` stays a draft, as does one whose saving met an `error`.
 */
export function useAddendum({ date, addendum }) {
  const typed = useDrafts((drafts) => typedOn(date, drafts));
  const [error, setError] = useState(null);
  const refusal = useMemo(() => (typed ? refusalOf(() => checkAddendum(typed, addendum)) : null), [typed, addendum]);

  // While the keeper types, the line under the field is warning enough.
  const saveQuietly = useEffectEvent(() => {
    if (!refusal) saveTyped(date).then(() => setError(null), setError);
  });

  useEffect(() => {
    if (typed === undefined) return undefined;
    const timer = setTimeout(saveQuietly, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  useEffect(() => {
    const unmark = markOpen(draftKey(subjectOf(date)));
    const listener = AppState.addEventListener('change', saveQuietly);
    return () => {
      listener.remove();
      saveTyped(date)
        .catch((failure) => showProblem(unsaved(date, failure)))
        .finally(unmark);
    };
  }, [date]);

  return {
    value: typed ?? addendum,
    isUnsaved: typed !== undefined,
    refusal,
    error,
    onChange: (text) => keepDraft(makeDraft(subjectOf(date), { addendum }, { addendum: text })),
    save: () =>
      saveTyped(date).then(
        () => setError(null),
        (failure) => {
          if (!refusal) setError(failure);
          showProblem(unsaved(date, failure));
        },
      ),
  };
}
