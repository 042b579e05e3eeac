import { dequal } from 'dequal/lite';
import { useEffect, useState } from 'react';
import { draftKey, makeDraft, resumeDraft } from '../domain/drafts';
import { markOpen, useDrafts } from '../store/drafts';
import { endDraft, keepDraft, whileSaving } from './drafts';

const NO_DRAFT = { resumed: null, keep() {}, end() {}, whileSaving: (save) => save(), open() {} };

function beginDraft(subject, start) {
  const key = draftKey(subject);
  const { byKey, openKeys } = useDrafts.getState();
  // What is typed in another copy of this form, further down the stack, would be saved twice.
  const found = !openKeys.includes(key) && byKey[key];
  const resumed = found && { ...resumeDraft(found, start), savedSec: found.savedSec };
  const isSpent = resumed && dequal(resumed.values, start);
  let hasEnded = false;
  return {
    resumed: (!isSpent && resumed) || null,
    keep(values) {
      if (hasEnded) return;
      if (dequal(values, start)) endDraft(key);
      else keepDraft(makeDraft(subject, start, values));
    },
    end() {
      hasEnded = true;
      endDraft(key);
    },
    whileSaving: (save) => whileSaving(key, save),
    open() {
      if (isSpent) endDraft(key);
      return markOpen(key);
    },
  };
}

/** The half of `useForm` that outlives the app. `resumed` is { values, savedSec, hasClash } if a draft was waiting. */
export function useFormDraft(subject, start) {
  const [draft] = useState(() => (subject ? beginDraft(subject, start) : NO_DRAFT));
  useEffect(() => draft.open(), [draft]);
  return draft;
}
