import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Refusal } from '../domain/refusal';
import { saveAddendum } from '../services/diary';
import { loadNextSteps } from '../services/history';
import { dropDraft, failDraft, setDraft, useAddendumDrafts } from '../store/addendumDrafts';
import { hideNotice } from '../store/notice';
import { showProblem } from '../store/problem';
import { callService, queryKeyOf } from './data';
import { loadShownDiary } from './diary';
import { queryClient } from './queryClient';
import { currentFormat } from './useFormat';

const PAUSE_MS = 600;

async function saveDraft(date, text) {
  try {
    const { addendum, stepId } = await callService(saveAddendum, date, text);
    // The page has to hold the text before the draft goes, or the field would fall back to the old one.
    queryClient.setQueriesData({ queryKey: queryKeyOf(loadShownDiary, date) }, (page) => page && { ...page, addendum });
    dropDraft(date, text);
    if (!stepId) return;
    // An earlier step's Undo would take these words back with it.
    hideNotice();
    queryClient.invalidateQueries({ queryKey: queryKeyOf(loadNextSteps) });
  } catch (error) {
    failDraft(date, error);
    throw new Refusal('diary.addendum.notSaved', { calendarDate: date, cause: currentFormat().error(error) });
  }
}

/** Saves what is typed and not yet stored, for whichever days. A text that fails stays in its field. */
export const saveAddenda = () =>
  Promise.all(Object.entries(useAddendumDrafts.getState()).map(([date, { text }]) => saveDraft(date, text)));

// While the keeper types, the line under the field is warning enough.
const saveQuietly = () => saveAddenda().catch(() => {});
const saveOnLeaving = () => void saveAddenda().catch(showProblem);

/** The props of a page's addendum field. It saves on a pause, on blur, on leaving the day and on leaving the app. */
export function useAddendum({ date, addendum }) {
  const draft = useAddendumDrafts((drafts) => drafts[date]);
  const typed = draft?.text;

  useEffect(() => {
    if (typed === undefined) return undefined;
    const timer = setTimeout(saveQuietly, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', saveQuietly);
    return () => {
      listener.remove();
      if (useAddendumDrafts.getState()[date]) saveOnLeaving();
    };
  }, [date]);

  return {
    value: typed ?? addendum,
    error: draft?.error,
    onChange: (text) => setDraft(date, text),
    onBlur: saveOnLeaving,
  };
}
