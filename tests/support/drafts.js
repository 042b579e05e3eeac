import { draftKey } from '../../src/domain/drafts';
import { saveDrafts } from '../../src/services/drafts';

/** Stores a draft as an earlier run of the app would have, and resolves to its key. */
export async function storeDraft({ env }, draft) {
  const { key = draftKey(draft.subject), savedSec = env.clock.nowSec() } = draft;
  await saveDrafts(env, [key], { [key]: { ...draft, key, savedSec } });
  return key;
}

/** The `values` of each stored draft. */
export const storedDrafts = ({ handle }) =>
  handle.raw
    .prepare('SELECT draft_json FROM drafts ORDER BY key')
    .pluck()
    .all()
    .map((json) => JSON.parse(json).values);
