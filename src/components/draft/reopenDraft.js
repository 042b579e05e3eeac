import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { HOUR_SEC } from '../../domain/dates';
import { DRAFT_FORMAT } from '../../domain/drafts';
import { isLaunchedByReminder } from '../../hooks/reminders';
import { useDrafts, waitingDrafts } from '../../store/drafts';
import { showProblem } from '../../store/problem';
import { useTicker } from '../../store/ticker';
import { DRAFT_FORMS, DRAFT_SHEETS } from './draftForms';
import { showDraftWords } from './DraftWordsSheet';

/** Opens the draft's form. Where there is none to open any more, it shows the words instead. */
export async function reopenDraft(draft) {
  const { kind, ...rest } = draft.subject;
  if (draft.format !== DRAFT_FORMAT || !DRAFT_FORMS[kind]) return showDraftWords(draft, 'draft.otherRelease');
  try {
    return await DRAFT_FORMS[kind](rest);
  } catch (error) {
    if (error.code !== 'errors.gone') throw error;
    return showDraftWords(draft, 'draft.recordGone');
  }
}

/** A launch goes back to a form that was in use within the hour. Someone who comes later has come for something else. */
export function useReturnToDraft() {
  const pathname = usePathname();
  const goBackToIt = useEffectEvent(() => {
    if (isLaunchedByReminder()) return;
    const [draft] = waitingDrafts(useDrafts.getState());
    const isRecent = draft && useTicker.getState().nowSec - draft.savedSec < HOUR_SEC;
    // A page that was asked for, by a link or a reload, stays. If it is the form, it finds its draft by itself.
    if (isRecent && (pathname === '/' || DRAFT_SHEETS[draft.subject.kind])) reopenDraft(draft).catch(showProblem);
  });
  useEffect(() => goBackToIt(), []);
}
