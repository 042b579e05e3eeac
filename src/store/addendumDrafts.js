import { create } from 'zustand';
import { useSession } from './session';

/** Addenda that are typed but not yet stored, by date: { text, error }. They outlast their page. */
export const useAddendumDrafts = create(() => ({}));

const revise = (date, fields) => useAddendumDrafts.setState((drafts) => ({ [date]: { ...drafts[date], ...fields } }));

export const setDraft = (date, text) => revise(date, { text });

export function failDraft(date, error) {
  if (useAddendumDrafts.getState()[date]) revise(date, { error });
}

/** Forgets a draft whose `savedText` is stored, unless more has been typed since. */
export function dropDraft(date, savedText) {
  const { [date]: draft, ...others } = useAddendumDrafts.getState();
  if (draft?.text === savedText) useAddendumDrafts.setState(others, true);
}

// A draft must not be saved into another ledger.
useSession.subscribe((session, before) => session.env !== before.env && useAddendumDrafts.setState({}, true));
