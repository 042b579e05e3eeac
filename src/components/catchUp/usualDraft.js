// The draft of Fill as usual: { span, sources, blocks, earlier }, where `earlier` holds its blocks before each correction.
// It is kept with the forms' drafts, so it outlives the app as they do.
import { draftKey, makeDraft } from '../../domain/drafts';
import { changeDraft } from '../../domain/edits/usualDraft';
import { Refusal } from '../../domain/refusal';
import { isLive } from '../../domain/spans';
import { runAction } from '../../hooks/actions';
import { useCategories } from '../../hooks/categories';
import { callService, queryKeyOf } from '../../hooks/data';
import { endDraft, keepDraft, whileSaving } from '../../hooks/drafts';
import { queryClient } from '../../hooks/queryClient';
import { loadCategories } from '../../services/categories';
import { momentOf } from '../../services/environment';
import { loadUsualDraft, saveUsualDraft } from '../../services/usualDraft';
import { useDrafts } from '../../store/drafts';
import { hideNotice } from '../../store/notice';
import { offerReminders } from '../reminder/offerReminders';
import { chooseDay } from '../../store/selectedDay';
import { useTicker } from '../../store/ticker';

const SUBJECT = { kind: 'usual' };
export const USUAL_DRAFT_KEY = draftKey(SUBJECT);

const draftIn = ({ byKey }) => byKey[USUAL_DRAFT_KEY]?.values;
const keep = (draft) => keepDraft(makeDraft(SUBJECT, {}, draft));

/** A category can be merged away, or its making undone, while the draft waits. */
const withKnownCategories = (draft, categories = []) =>
  draft && {
    ...draft,
    blocks: draft.blocks.filter(({ categoryId }) => categories.some(({ id }) => id === categoryId)),
  };

export const currentUsualDraft = () =>
  withKnownCategories(draftIn(useDrafts.getState()), queryClient.getQueryData(queryKeyOf(loadCategories)));

export const useUsualDraft = () => withKnownCategories(useDrafts(draftIn), useCategories().all);

export const discardUsualDraft = () => endDraft(USUAL_DRAFT_KEY);

/** Drafts the gaps of a span, in place of any draft that there was. See `loadUsualDraft`. */
export async function draftAsUsual(span, sources) {
  const draft = await callService(loadUsualDraft, span, sources);
  if (!draft.blocks.length) throw new Refusal(sources ? 'usual.errors.nothingThatDay' : 'usual.errors.nothingLike');
  // A notice's Undo is about the ledger, and would be taken to be about the draft.
  hideNotice();
  keep({ ...draft, earlier: [] });
}

/** Applies `plan(moment)`, which is any of the ledger's, to the draft. */
export function correctDraft(plan) {
  const draft = currentUsualDraft();
  const blocks = changeDraft(draft.blocks, plan(callService(momentOf)));
  keep({ ...draft, blocks, earlier: [...draft.earlier, draft.blocks] });
  return true;
}

export function undoCorrection() {
  const draft = currentUsualDraft();
  keep({ ...draft, blocks: draft.earlier.at(-1), earlier: draft.earlier.slice(0, -1) });
}

export async function storeUsualDraft() {
  await whileSaving(USUAL_DRAFT_KEY, async () => {
    const { blocks } = currentUsualDraft();
    await runAction(saveUsualDraft, blocks);
    discardUsualDraft();
    const { today, nowSec } = useTicker.getState();
    if (isLive(blocks.at(-1))) chooseDay(today, nowSec);
  });
  await offerReminders();
}
