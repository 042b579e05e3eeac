// Keeps the drafts in memory and in the database alike. Forms reach it through `useForm`.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { draftKey, withPhotos } from '../domain/drafts';
import { loadDrafts, saveDrafts } from '../services/drafts';
import { resumePicking } from '../services/photos';
import { useDrafts } from '../store/drafts';
import { showProblem } from '../store/problem';
import { useTicker } from '../store/ticker';
import { callService } from './data';

// A first change is stored at once, and those that follow it together.
const REST_MS = 500;

const unstoredKeys = new Set();
let resting = null;

/** A failure is quiet: the form still holds the text, its Save says what is wrong, and the next change tries again. */
export async function storeDrafts() {
  const keys = [...unstoredKeys];
  unstoredKeys.clear();
  try {
    if (keys.length) await callService(saveDrafts, keys, useDrafts.getState().byKey);
  } catch {
    for (const key of keys) unstoredKeys.add(key);
  }
}

function storeSoon() {
  if (resting || !unstoredKeys.size) return;
  resting = setTimeout(() => {
    resting = null;
    if (unstoredKeys.size) storeDrafts();
  }, REST_MS);
  storeDrafts();
}

function hold(draft) {
  const key = draftKey(draft.subject);
  const savedSec = useTicker.getState().nowSec;
  useDrafts.setState(({ byKey }) => ({ byKey: { ...byKey, [key]: { ...draft, key, savedSec } } }));
  unstoredKeys.add(key);
}

export function keepDraft(draft) {
  hold(draft);
  storeSoon();
}

export function endDraft(key) {
  const { [key]: ended, ...byKey } = useDrafts.getState().byKey;
  if (!ended) return;
  useDrafts.setState({ byKey });
  unstoredKeys.add(key);
  storeDrafts();
}

/** Runs `save`, whose step takes the stored draft with it, so that no kill leaves both a record and its draft. */
export async function whileSaving(key, save) {
  storeDrafts();
  useDrafts.setState({ savingKey: key });
  try {
    await save();
  } finally {
    useDrafts.setState({ savingKey: null });
  }
}

/** Android may close the app behind the camera or the library. What was picked there joins its form's draft. */
async function recoverPhotos(env) {
  const { owner, photos = [], problems = [] } = (await resumePicking(env)) ?? {};
  if (photos.length) {
    hold(withPhotos(useDrafts.getState().byKey[draftKey(owner.subject)], owner, photos));
    await saveDrafts(env, [...unstoredKeys], useDrafts.getState().byKey);
  }
  if (problems.length) throw problems[0];
}

/** Reads a ledger's drafts before any form can open. Unreadable drafts must not keep the ledger shut. */
export async function openDrafts(env) {
  clearTimeout(resting);
  resting = null;
  unstoredKeys.clear();
  useDrafts.setState({ byKey: await loadDrafts(env).catch(() => ({})) });
  await recoverPhotos(env).catch(showProblem);
}

/** The system may kill an app that is not in front. In a browser, that is a hidden page. */
export function useDraftKeeping() {
  useEffect(() => {
    const listener = AppState.addEventListener('change', storeDrafts);
    return () => listener.remove();
  }, []);
}
