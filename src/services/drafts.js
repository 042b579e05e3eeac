import { deleteDraft, selectDrafts, upsertDraft } from '../db/drafts';
import { selectRecord } from '../db/rows';
import { isDraft } from '../domain/drafts';

/** Every draft (see `domain/drafts.js`) by its key, each with that `key` and its `savedSec`. */
export async function loadDrafts(env) {
  const rows = (await env.db.read(selectDrafts)).filter(({ draft }) => isDraft(draft));
  return Object.fromEntries(rows.map(({ key, savedSec, draft }) => [key, { ...draft, key, savedSec }]));
}

/** Makes the stored drafts with these `keys` what they are in `byKey`, which lacks those that have ended. */
export const saveDrafts = (env, keys, byKey) =>
  env.db.write(async (sql) => {
    for (const key of keys) await (byKey[key] ? upsertDraft(sql, byKey[key]) : deleteDraft(sql, key));
  });

/** A row that a draft is about, or null if it is gone. */
export const loadDraftedRecord = (env, table, id) => env.db.read((sql) => selectRecord(sql, table, id));
